import type { Routes } from './route';

export const disputeRoutes = {} as const satisfies Routes;
