import { after, FINAL_STATUSES, formatMoney, MINUTE_MS } from '@homebaker/domain';
import type { Api } from '../platform/api';
import type { Context } from '../platform/context';
import { conflict, tooMany } from '../platform/errors';
import { pageOf } from '../platform/pages';
import { findOrder, lockOrder, updateOrder } from './queries';
import { mailReceipt } from './receipt';
import { transition } from './transition';
import { actionsFor, buyerView, cancelRefundMinor } from './views';

const RECEIPT_EVERY_MINUTES = 10;

// prettier-ignore
const SUMMARY_COLUMNS = [
  'id', 'number', 'status', 'fulfilment', 'bakerId', 'kitchenName', 'area', 'items', 'slotStart', 'slotEnd',
  'timeZone', 'leadTimeHours', 'totalMinor', 'currency', 'acceptBy', 'lateMinutes', 'proposedBy', 'createdAt',
] as const;

export function buyerRoutes(api: Api, ctx: Context): void {
  api.route('GET /orders', async ({ viewer, query: { when, cursor, limit } }) => {
    const now = ctx.clock.now();
    const orders = await ctx.db
      .selectFrom('orders')
      .select(SUMMARY_COLUMNS)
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

  api.route('POST /orders/:id/receipt', ({ viewer, params }) =>
    ctx.db.transaction().execute(async trx => {
      const now = ctx.clock.now();
      const order = await lockOrder(trx, { id: params.id, buyerId: viewer.id });
      if (!order.paymentId) {
        throw conflict('not_paid', 'This order has not been paid for, so it has no receipt.');
      }
      if (order.receiptResentAt && now < after(order.receiptResentAt, RECEIPT_EVERY_MINUTES * MINUTE_MS)) {
        throw tooMany(`We sent it in the last ${RECEIPT_EVERY_MINUTES} minutes. Check your spam folder too.`);
      }
      await mailReceipt(ctx, trx, await updateOrder(trx, order, { receiptResentAt: now }));
    }),
  );
}
