import { z } from 'zod';
import { id, picture } from './fields';
import type { Routes } from './route';

const favourite = z.object({ kind: z.enum(['products', 'bakers']), id });

export const favouriteRoutes = {
  'GET /favourites': {
    summary: 'Saved products and bakers that are still on offer, newest first. An account keeps up to 100',
    access: 'user',
    response: z.object({
      products: z.array(z.object({ id: z.string(), name: z.string(), description: z.string(), picture })),
      bakers: z.array(
        z.object({
          id: z.string(),
          kitchenName: z.string(),
          pickupArea: z.string(),
          ratingAvg: z.number().nullable(),
          ratingCount: z.number(),
        }),
      ),
    }),
  },
  'PUT /favourites/:kind/:id': { summary: 'Saves a product or baker', access: 'user', params: favourite },
  'DELETE /favourites/:kind/:id': { summary: 'Forgets a favourite', access: 'user', params: favourite },
} as const satisfies Routes;
