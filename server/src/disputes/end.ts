import { isFinal, SIDES, type DisputeOutcome } from '@homebaker/domain';
import { announceOrder, closeOrder, tell, updateOrder } from '../orders';
import type { Context } from '../platform/context';
import type { Db } from '../platform/database';
import { disputesOf } from './queries';
import type { DisputeRow } from './tables';

export interface Ending {
  outcome: DisputeOutcome;
  /** Sent to both sides. Without one it ends quietly. */
  resolution?: string;
  refundedMinor?: number;
  resolvedBy?: string;
}

/** An alert about a live order, which says nothing of whether the buyer was happy with it. */
export const isAlert = ({ kind }: DisputeRow): boolean => kind === 'overdue' || kind === 'baker_suspended';

/** The caller holds the order's lock. */
export async function endDispute(
  ctx: Context,
  trx: Db,
  open: DisputeRow,
  ending: Ending,
): Promise<DisputeRow> {
  const dispute = await trx
    .updateTable('disputes')
    .set({ ...ending, status: 'resolved', resolvedAt: ctx.clock.now() })
    .where('id', '=', open.id)
    .returningAll()
    .executeTakeFirstOrThrow();
  const isDisputed = (await disputesOf(trx, dispute.orderId)).some(other => other.status === 'open');
  const order = await updateOrder(trx, { id: dispute.orderId }, { isDisputed });
  // After an alert or a withdrawal nothing was judged, so the buyer keeps the rest of her time to report.
  const wasJudged = !isAlert(dispute) && dispute.outcome !== 'withdrawn';
  if (!isDisputed && isFinal(order.status) && (wasJudged || order.closedAt)) {
    await closeOrder(ctx, trx, order, dispute.id);
  }
  for (const side of dispute.resolution ? SIDES : []) {
    await tell(ctx, trx, order, side, {
      title: `Order ${order.number}: settled`,
      body: dispute.resolution,
      byEmail: true,
    });
  }
  await announceOrder(trx, order);
  return dispute;
}
