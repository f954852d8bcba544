import type { Routes } from './route';

export const payoutRoutes = {} as const satisfies Routes;
