import type { Routes } from './route';

export const operatorRoutes = {} as const satisfies Routes;
