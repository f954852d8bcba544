import type { Routes } from './route';

export const reminderRoutes = {} as const satisfies Routes;
