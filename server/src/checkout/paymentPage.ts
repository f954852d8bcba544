import { after, MARKETS, MINUTE_MS, type PaymentMethod } from '@homebaker/domain';
import type { OrderRow } from '../orders';
import type { Context } from '../platform/context';
import { invalid } from '../platform/errors';
import { initializeCharge } from '../providers/paystack/charges';

export function checkPaymentMethod(ctx: Context, method: PaymentMethod | undefined): void {
  if (method && !MARKETS[ctx.config.CURRENCY].paymentMethods.includes(method)) {
    throw invalid('paymentMethod', 'That way of paying is not offered here.');
  }
}

/** Reopens the saved page where there is one, since a reference can be initialised only once. Null when nothing is owed. */
export async function paymentPageFor(
  ctx: Context,
  order: OrderRow,
  email: string,
  chosen?: PaymentMethod,
): Promise<string | null> {
  if (order.status !== 'pending_payment') {
    return null;
  }
  const saved = await ctx.db
    .selectFrom('payments')
    .select('authorizationUrl')
    .where(eb => eb.and({ orderId: order.id, status: 'initiated', ...(chosen && { method: chosen }) }))
    .where('authorizationUrl', 'is not', null)
    .orderBy('createdAt', 'desc')
    .executeTakeFirst();
  if (saved) {
    return saved.authorizationUrl;
  }
  const now = ctx.clock.now();
  const method = chosen ?? 'card';
  const { id } = await ctx.db
    .insertInto('payments')
    .values({
      orderId: order.id,
      method,
      amountMinor: order.totalMinor,
      status: 'initiated',
      nextPollAt: after(now, MINUTE_MS),
      createdAt: now,
      updatedAt: now,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  const orderUrl = `${ctx.config.PUBLIC_URL}/orders/${order.id}`;
  const authorizationUrl = await initializeCharge(ctx, {
    reference: id,
    email,
    method,
    amountMinor: order.totalMinor,
    currency: order.currency,
    callbackUrl: orderUrl,
    cancelUrl: orderUrl,
  });
  await ctx.db.updateTable('payments').set({ authorizationUrl }).where('id', '=', id).execute();
  return authorizationUrl;
}
