import { z } from 'zod';
import { TEXT_LIMITS } from '../limits';
import { byId, text } from './fields';
import type { Routes } from './route';

export type AuditAction = 'baker_approved' | 'baker_refused' | 'baker_suspended' | 'baker_reinstated';

export const operatorRoutes = {
  'POST /operator/bakers/:id/status': {
    summary: 'Approves, refuses, suspends or reinstates a kitchen',
    access: 'operator',
    params: byId,
    body: z.object({
      status: z.enum(['approved', 'refused', 'suspended']),
      reason: text(TEXT_LIMITS.note).default(''),
    }),
  },
} as const satisfies Routes;
