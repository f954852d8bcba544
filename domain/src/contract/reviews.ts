import type { Routes } from './route';

export const reviewRoutes = {} as const satisfies Routes;
