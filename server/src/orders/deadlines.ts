import type { Context } from '../platform/context';
import type { Db } from '../platform/database';
import type { Sweep } from '../platform/feature';
import { forEachDue } from '../platform/workers';
import { closeOrder } from './money';
import { lockOrder } from './queries';
import type { OrderRow } from './tables';
import { transition } from './transition';

const BATCH = 200;

/** Each in its own transaction. The order may have moved on since it was found, so `act` looks again. */
const withEachLocked = (
  ctx: Context,
  keys: { id: string }[],
  act: (trx: Db, order: OrderRow) => Promise<void>,
): Promise<void> =>
  forEachDue(ctx, keys, key =>
    ctx.db.transaction().execute(async trx => act(trx, await lockOrder(trx, key))),
  );

export const declineUnanswered: Sweep = {
  name: 'decline unanswered orders',
  async run(ctx) {
    const due = await ctx.db
      .selectFrom('orders')
      .select('id')
      .where('status', '=', 'placed')
      .where('acceptBy', '<=', ctx.clock.now())
      .limit(BATCH)
      .execute();
    await withEachLocked(ctx, due, async (trx, order) => {
      if (order.status === 'placed') {
        await transition(ctx, trx, order, { action: 'time_out', actor: 'system' });
      }
    });
  },
};

export const closeFinished: Sweep = {
  name: 'close finished orders',
  async run(ctx) {
    const due = await ctx.db
      .selectFrom('orders')
      .select('id')
      .where('closedAt', 'is', null)
      .where('closesAt', '<=', ctx.clock.now())
      .where('isDisputed', '=', false)
      .limit(BATCH)
      .execute();
    await withEachLocked(ctx, due, async (trx, order) => {
      if (!order.closedAt && !order.isDisputed) {
        await closeOrder(ctx, trx, order);
      }
    });
  },
};
