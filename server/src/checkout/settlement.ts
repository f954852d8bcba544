import { after, DAY_MS, MINUTE_MS } from '@homebaker/domain';
import { id } from '@homebaker/domain/contract';
import { post } from '../ledger';
import { startRefund, type PaymentRow } from '../payments';
import type { Context } from '../platform/context';
import type { Sweep } from '../platform/feature';
import { forEachDue } from '../platform/workers';
import { verifyCharge, type Charge } from '../providers/paystack/charges';
import { paystackMode } from '../providers/paystack/client';
import { lockOrder, transition } from '../orders';

const isWhatWeAskedFor = (charge: Charge, payment: PaymentRow): boolean =>
  (charge.requested_amount ?? charge.amount) === payment.amountMinor && charge.amount >= payment.amountMinor;

/** Where webhook, verify and poll all end. The first good success places the order; any other goes back in full. */
export async function settleCharge(ctx: Context, charge: Charge): Promise<void> {
  if (
    charge.status !== 'success' ||
    charge.domain !== paystackMode(ctx) ||
    !id.safeParse(charge.reference).success
  ) {
    return;
  }
  await ctx.db.transaction().execute(async trx => {
    const attempt = await trx
      .selectFrom('payments')
      .select('orderId')
      .where('id', '=', charge.reference)
      .executeTakeFirst();
    if (!attempt) {
      return;
    }
    const now = ctx.clock.now();
    const order = await lockOrder(trx, { id: attempt.orderId });
    const payment = await trx
      .updateTable('payments')
      .set({
        status: 'success',
        providerRef: charge.id,
        method: charge.channel ?? undefined,
        paidMinor: charge.amount,
        nextPollAt: null,
        updatedAt: now,
      })
      .where('id', '=', charge.reference)
      .where('status', 'in', ['initiated', 'failed'])
      .returningAll()
      .executeTakeFirst();
    if (!payment) {
      return;
    }
    const places =
      order.status === 'pending_payment' &&
      charge.currency === order.currency &&
      isWhatWeAskedFor(charge, payment);
    const feesMinor = charge.fees ?? 0;
    // Anything above the total is Paystack's fee, passed on to the buyer.
    const escrowMinor = places ? payment.amountMinor : charge.amount;
    const lines = {
      paystack: charge.amount - feesMinor,
      provider_fees: feesMinor - (charge.amount - escrowMinor),
      escrow: -escrowMinor,
    };
    await post(trx, { kind: 'charge', reference: payment.id, at: now, orderId: order.id, lines });
    if (places) {
      await transition(ctx, trx, order, { action: 'pay', actor: 'system', paymentId: payment.id });
    } else {
      await startRefund(ctx, trx, {
        paymentId: payment.id,
        amountMinor: charge.amount,
        cause: 'surplus',
        from: 'escrow',
      });
    }
  });
}

async function verifyPayment(ctx: Context, paymentId: string): Promise<void> {
  const charge = await verifyCharge(ctx, paymentId);
  if (charge) {
    await settleCharge(ctx, charge);
  }
}

/** Asks Paystack about each of the order's unsettled attempts. */
export async function verifyPayments(ctx: Context, orderId: string): Promise<void> {
  const attempts = await ctx.db
    .selectFrom('payments')
    .select('id')
    .where('orderId', '=', orderId)
    .where('status', 'in', ['initiated', 'failed'])
    .execute();
  for (const attempt of attempts) {
    await verifyPayment(ctx, attempt.id);
  }
}

/** Finds payments whose webhook was lost. */
export const pollPayments: Sweep = {
  name: 'poll payments',
  async run(ctx) {
    const now = ctx.clock.now();
    const due = await ctx.db
      .updateTable('payments')
      .set(eb => ({
        nextPollAt: eb
          .case()
          .when('createdAt', '>', after(now, -DAY_MS))
          .then(eb.cast<Date>(eb.val(after(now, MINUTE_MS)), 'timestamptz'))
          .end(),
      }))
      .where('nextPollAt', '<=', now)
      .returning('id')
      .execute();
    await forEachDue(ctx, due, payment => verifyPayment(ctx, payment.id));
  },
};
