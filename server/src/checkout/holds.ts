import type { Sweep } from '../platform/feature';
import { forEachDue } from '../platform/workers';
import { lockOrder, transition } from '../orders';
import { verifyPayments } from './settlement';

export const endHolds: Sweep = {
  name: 'end holds',
  async run(ctx) {
    const due = await ctx.db
      .selectFrom('orders')
      .select('id')
      .where('status', '=', 'pending_payment')
      .where('holdUntil', '<=', ctx.clock.now())
      .limit(200)
      .execute();
    await forEachDue(ctx, due, async key => {
      await verifyPayments(ctx, key.id);
      await ctx.db.transaction().execute(async trx => {
        const order = await lockOrder(trx, key);
        if (order.status === 'pending_payment') {
          await transition(ctx, trx, order, { action: 'lapse', actor: 'system' });
        }
      });
    });
  },
};
