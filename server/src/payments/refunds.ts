import { formatMoney } from '@homebaker/domain';
import { post, type LedgerAccount } from '../ledger';
import type { Context } from '../platform/context';
import type { Db } from '../platform/database';
import { conflict } from '../platform/errors';
import { sendRefund } from './refundDelivery';
import type { RefundCause } from './tables';

/** What has been paid and is not yet returned or on its way back. A failed refund is still owed, so it counts. */
export async function refundableMinor(db: Db, paymentId: string): Promise<number> {
  const payment = await db
    .selectFrom('payments')
    .selectAll()
    .where('id', '=', paymentId)
    .executeTakeFirstOrThrow();
  const refunds = await db
    .selectFrom('refunds')
    .select('amountMinor')
    .where('paymentId', '=', paymentId)
    .execute();
  return refunds.reduce(
    (left, refund) => left - refund.amountMinor,
    payment.paidMinor - payment.chargedBackMinor,
  );
}

export interface RefundOrder {
  paymentId: string;
  amountMinor: number;
  cause: RefundCause;
  /** Whose money it is. */
  from: LedgerAccount;
  bakerId?: string;
}

/** Records the refund and queues its sending. The caller holds the order's lock. */
export async function startRefund(
  ctx: Context,
  trx: Db,
  { paymentId, amountMinor, cause, from, bakerId }: RefundOrder,
): Promise<string> {
  const now = ctx.clock.now();
  const { orderId } = await trx
    .selectFrom('payments')
    .select('orderId')
    .where('id', '=', paymentId)
    .forUpdate()
    .executeTakeFirstOrThrow();
  const leftMinor = await refundableMinor(trx, paymentId);
  if (amountMinor > leftMinor) {
    throw conflict(
      'refund_too_large',
      `Only ${formatMoney(leftMinor, ctx.config.CURRENCY)} is left to refund.`,
    );
  }
  const { id } = await trx
    .insertInto('refunds')
    .values({ paymentId, orderId, amountMinor, cause, status: 'pending', createdAt: now, updatedAt: now })
    .returning('id')
    .executeTakeFirstOrThrow();
  if (amountMinor === leftMinor) {
    await trx
      .updateTable('payments')
      .set({ status: 'refunded', updatedAt: now })
      .where('id', '=', paymentId)
      .execute();
  }
  await post(trx, {
    kind: 'refund',
    reference: id,
    at: now,
    orderId,
    bakerId,
    lines: { [from]: amountMinor, refunds_due: -amountMinor },
  });
  await ctx.jobs.enqueue(trx, sendRefund, { refundId: id });
  return id;
}
