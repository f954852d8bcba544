import { randomUUID } from 'node:crypto';
import { after, MARKETS, type PaymentMethod } from '@homebaker/domain';
import type { PaymentPage } from '@homebaker/domain/contract';
import { sql } from 'kysely';
import type { OrderRow } from '../orders';
import { API_PREFIX } from '../platform/api';
import type { Context } from '../platform/context';
import { invalid, tooMany } from '../platform/errors';
import { html } from '../platform/html';
import { initializeCharge } from '../providers/paystack/charges';
import { POLL_EVERY_MS } from './verification';

const MAX_ATTEMPTS = 10;

export function checkPaymentMethod(ctx: Context, method: PaymentMethod | undefined): void {
  if (method && !MARKETS[ctx.config.CURRENCY].paymentMethods.includes(method)) {
    throw invalid('paymentMethod', 'That way of paying is not offered here.');
  }
}

const returnUrlFor = (ctx: Context, order: OrderRow): string =>
  `${ctx.config.PUBLIC_URL}${API_PREFIX}/orders/${order.id}/return`;

/** Nobody can pay until we hand the page out, so the attempt is recorded only once Paystack has answered. */
async function startAttempt(
  ctx: Context,
  order: OrderRow,
  email: string,
  method: PaymentMethod,
): Promise<string | null> {
  const id = randomUUID();
  const { totalMinor: amountMinor, currency } = order;
  const returnUrl = returnUrlFor(ctx, order);
  const authorizationUrl = await initializeCharge(ctx, {
    reference: id,
    email,
    method,
    amountMinor,
    currency,
    returnUrl,
  });
  const now = ctx.clock.now();
  const saved = await ctx.db
    .insertInto('payments')
    .values({
      id,
      orderId: order.id,
      method,
      amountMinor,
      status: 'initiated',
      authorizationUrl,
      nextPollAt: after(now, POLL_EVERY_MS),
      createdAt: now,
      updatedAt: now,
    })
    // Two requests that race both get the page of the first.
    .onConflict(clash =>
      clash
        .columns(['orderId', 'method'])
        .where('status', '=', sql.lit('initiated'))
        .doUpdateSet({ updatedAt: now }),
    )
    .returning('authorizationUrl')
    .executeTakeFirstOrThrow();
  return saved.authorizationUrl;
}

/** Reopens the saved page while it is usable, since a reference can be initialised only once. */
async function openAttempt(
  ctx: Context,
  order: OrderRow,
  email: string,
  chosen?: PaymentMethod,
): Promise<string | null> {
  const attempts = await ctx.db
    .selectFrom('payments')
    .select(['method', 'status', 'authorizationUrl'])
    .where('orderId', '=', order.id)
    .orderBy('createdAt', 'desc')
    .execute();
  const method =
    chosen ?? MARKETS[order.currency].paymentMethods.find(each => each === attempts[0]?.method) ?? 'card';
  const usable = attempts.find(attempt => attempt.status === 'initiated' && attempt.method === method);
  if (!usable && attempts.length >= MAX_ATTEMPTS) {
    throw tooMany(`An order allows ${MAX_ATTEMPTS} tries at paying. Please cancel it and order again.`);
  }
  return usable?.authorizationUrl ?? startAttempt(ctx, order, email, method);
}

export const paymentPageFor = async (
  ctx: Context,
  order: OrderRow,
  email: string,
  method?: PaymentMethod,
): Promise<PaymentPage> => ({
  orderId: order.id,
  status: order.status,
  returnUrl: returnUrlFor(ctx, order),
  authorizationUrl: order.status === 'pending_payment' ? await openAttempt(ctx, order, email, method) : null,
});

/** A browser goes on to the order. The app closes its WebView at this address, though Android may show it first. */
export function returnPage(orderId: string): string {
  // prettier-ignore
  return html`<!doctype html>
<html lang="en"><meta charset="utf-8"><meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark"><meta http-equiv="refresh" content="0; url=/orders/${orderId}">
<title>Back to your order</title><link rel="icon" href="data:,">
<main><p><a href="/orders/${orderId}">Back to your order</a></p></main></html>`.markup;
}
