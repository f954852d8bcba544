import { z } from 'zod';
import { CURRENCIES } from '../market';
import type { Routes } from './route';

export const systemRoutes = {
  'GET /health': {
    summary: '200 when ready',
    access: 'public',
    response: z.object({ status: z.literal('ok') }),
  },
  'GET /settings': {
    summary: 'What the app needs to know about this deployment',
    access: 'public',
    response: z.object({ currency: z.enum(CURRENCIES), isDemo: z.boolean() }),
  },
  'GET /drawings/:code': {
    summary: 'A drawing as a card image',
    access: 'public',
    params: z.object({ code: z.string().max(200) }),
    produces: 'image/webp',
  },
} as const satisfies Routes;
