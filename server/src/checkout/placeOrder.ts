import { createHmac } from 'node:crypto';
import { formatMoney } from '@homebaker/domain';
import type { ParsedRequestOf } from '@homebaker/domain/contract';
import { sql } from 'kysely';
import { createOrder, findSeat, type OrderRow } from '../orders';
import type { Context } from '../platform/context';
import { conflict } from '../platform/errors';
import { priceBasket } from './basket';

/** Derived, so that Checkout can show it before the order exists. */
export function pickupCodeFor(ctx: Context, buyerId: string, idempotencyKey: string): string {
  const digest = createHmac('sha256', ctx.config.SESSION_SECRET)
    .update(`pickup:${buyerId}:${idempotencyKey}`)
    .digest();
  return String(digest.readUIntBE(0, 6) % 1_000_000).padStart(6, '0');
}

/** Gives the order already made with this key, or makes one. */
export function findOrCreateOrder(
  ctx: Context,
  buyerId: string,
  request: ParsedRequestOf<'POST /orders'>['body'],
): Promise<OrderRow> {
  const { idempotencyKey, slotStart } = request;
  return ctx.db.transaction().execute(async trx => {
    // A retry may arrive while the first request is still running.
    await sql`select pg_advisory_xact_lock(hashtext(${buyerId}))`.execute(trx);
    const existing = await trx
      .selectFrom('orders')
      .selectAll()
      .where(eb => eb.and({ buyerId, idempotencyKey }))
      .executeTakeFirst();
    if (existing) {
      return existing;
    }
    const { kitchen, items, subtotalMinor, leadTimeHours, window } = await priceBasket(
      trx,
      buyerId,
      request.lines,
      ctx.clock.now(),
      { lock: true },
    );
    if (!kitchen.offersPickup) {
      throw conflict('fulfilment_unavailable', `${kitchen.kitchenName} does not offer pick-up.`);
    }
    if (subtotalMinor !== request.expectedTotalMinor) {
      throw conflict('price_changed', `The total is now ${formatMoney(subtotalMinor, ctx.config.CURRENCY)}.`);
    }
    return createOrder(ctx, trx, {
      buyerId,
      idempotencyKey,
      bakerId: kitchen.id,
      cityId: kitchen.cityId,
      listingId: items[0]?.listingId,
      items: JSON.stringify(items),
      kitchenName: kitchen.kitchenName,
      fulfilment: 'pickup',
      address: JSON.stringify(kitchen.exactAddress),
      area: kitchen.pickupArea,
      timeZone: kitchen.timeZone,
      slotStart,
      seat: await findSeat(trx, kitchen, window, slotStart),
      leadTimeHours,
      allergyNote: request.allergyNote,
      subtotalMinor,
      deliveryFeeMinor: 0,
      totalMinor: subtotalMinor,
      commissionBasisPoints: kitchen.commissionBasisPoints,
      pickupCode: pickupCodeFor(ctx, buyerId, idempotencyKey),
    });
  });
}
