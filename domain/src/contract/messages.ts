import type { Routes } from './route';

export const messageRoutes = {} as const satisfies Routes;
