import { FINAL_STATUSES, formatMoney } from '@homebaker/domain';
import type { Api } from '../platform/api';
import type { Context } from '../platform/context';
import { conflict } from '../platform/errors';
import { pageOf } from '../platform/pages';
import { findOrder, lockOrder } from './queries';
import { transition } from './transition';
import { actionsFor, buyerView, cancelRefundMinor } from './views';

export function buyerRoutes(api: Api, ctx: Context): void {
  api.route('GET /orders', async ({ viewer, query: { when, cursor, limit } }) => {
    const now = ctx.clock.now();
    const orders = await ctx.db
      .selectFrom('orders')
      .selectAll()
      .where('buyerId', '=', viewer.id)
      .$if(when !== undefined, query =>
        query.where('status', when === 'past' ? 'in' : 'not in', FINAL_STATUSES),
      )
      .$if(cursor !== undefined, query =>
        query.where('position', '<', eb =>
          eb
            .selectFrom('orders')
            .select('position')
            .where('id', '=', cursor ?? null),
        ),
      )
      .orderBy('position', 'desc')
      .limit(limit + 1)
      .execute();
    return pageOf(
      orders.map(order => ({ ...order, actions: actionsFor(order, 'buyer', now) })),
      limit,
    );
  });

  api.route('GET /orders/:id', async ({ viewer, params }) =>
    buyerView(ctx, await findOrder(ctx.db, { id: params.id, buyerId: viewer.id })),
  );

  api.route('POST /orders/:id/cancel', async ({ viewer, params, body }) => {
    const cancelled = await ctx.db.transaction().execute(async trx => {
      const order = await lockOrder(trx, { id: params.id, buyerId: viewer.id });
      const refundMinor = cancelRefundMinor(order, ctx.clock.now());
      if (refundMinor !== null && refundMinor !== body.expectedRefundMinor) {
        throw conflict(
          'refund_changed',
          `The order has moved on, and the refund is now ${formatMoney(refundMinor, order.currency)}.`,
        );
      }
      return transition(ctx, trx, order, { action: 'cancel', actor: 'buyer' });
    });
    return buyerView(ctx, cancelled);
  });
}
