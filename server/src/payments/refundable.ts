import type { Db } from '../platform/database';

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
