import type { Routes } from './route';

export const kitchenRoutes = {} as const satisfies Routes;
