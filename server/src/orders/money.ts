import { cancelledSplit, completedSplit } from '@homebaker/domain';
import { owedMinor, post } from '../ledger';
import { startRefund } from '../payments';
import type { Context } from '../platform/context';
import type { Db } from '../platform/database';
import type { OrderRow } from './tables';

/** Empties the order's escrow when it ends: back to the buyer, or to the baker and the platform. */
export async function moveMoney(ctx: Context, trx: Db, order: OrderRow, refundMinor: number): Promise<void> {
  if (!order.paymentId) {
    return;
  }
  if (refundMinor > 0) {
    await startRefund(ctx, trx, {
      paymentId: order.paymentId,
      amountMinor: refundMinor,
      cause: 'order',
      from: 'escrow',
    });
  }
  if (order.status === 'completed' || order.status === 'cancelled') {
    const keptMinor = order.totalMinor - refundMinor;
    const split = order.status === 'completed' ? completedSplit(order) : cancelledSplit(order, keptMinor);
    await post(trx, {
      kind: 'earnings',
      reference: order.id,
      at: ctx.clock.now(),
      orderId: order.id,
      bakerId: order.bakerId,
      lines: { escrow: keptMinor, commission: -split.commissionMinor, baker_held: -split.earningsMinor },
    });
  }
}

/** Makes the baker's earnings payable. The caller holds the order's lock. */
export async function closeOrder(ctx: Context, trx: Db, order: OrderRow): Promise<void> {
  const now = ctx.clock.now();
  const heldMinor = await owedMinor(trx, 'baker_held', { orderId: order.id });
  await trx.updateTable('orders').set({ closedAt: now }).where('id', '=', order.id).execute();
  await post(trx, {
    kind: 'release',
    reference: order.id,
    at: now,
    orderId: order.id,
    bakerId: order.bakerId,
    lines: { baker_held: heldMinor, baker_payable: -heldMinor },
  });
}
