import { z } from 'zod';
import { byId, instant, listOf } from './fields';
import { bakerStep, orderDetail, orderListQuery } from './orders';
import type { Routes } from './route';

/** Never carries the pick-up code. */
export const kitchenOrder = orderDetail.extend({
  buyerName: z.string(),
  distanceKm: z.number().nullable(),
  earningsMinor: z.number(),
  bakingOpensAt: instant,
});
export type KitchenOrder = z.output<typeof kitchenOrder>;

export const kitchenOrderRoutes = {
  'GET /kitchen/orders': {
    summary: 'The kitchen’s paid orders: active ones soonest first, past ones latest first',
    access: 'baker',
    query: orderListQuery,
    response: listOf(kitchenOrder),
  },
  'GET /kitchen/orders/:id': {
    summary: 'One of the kitchen’s orders',
    access: 'baker',
    params: byId,
    response: kitchenOrder,
  },
  'POST /kitchen/orders/:id/steps': {
    summary: 'Moves an order on, declines it or calls it off',
    access: 'baker',
    params: byId,
    body: bakerStep,
    response: kitchenOrder,
  },
} as const satisfies Routes;
