import type { Routes } from './route';

export const designRoutes = {} as const satisfies Routes;
