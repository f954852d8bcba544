import { randomInt } from 'node:crypto';
import { after, HOLD_MS, HOUR_MS } from '@homebaker/domain';
import type { Context } from '../platform/context';
import type { Db } from '../platform/database';
import type { NewOrder, OrderRow } from './tables';

// Without vowels or look-alikes, so that a number spells no word and survives a phone call.
const NUMBER_ALPHABET = '23456789BCDFGHJKMNPQRSTVWXZ';

const newNumber = (): string =>
  Array.from({ length: 6 }, () => NUMBER_ALPHABET[randomInt(NUMBER_ALPHABET.length)]).join('');

export type OrderDraft = Omit<
  NewOrder,
  'number' | 'status' | 'slotEnd' | 'holdUntil' | 'currency' | 'createdAt'
>;

/** An unpaid order that holds its seat. */
export async function createOrder(ctx: Context, trx: Db, draft: OrderDraft): Promise<OrderRow> {
  const now = ctx.clock.now();
  const order = await trx
    .insertInto('orders')
    .values({
      ...draft,
      number: newNumber(),
      status: 'pending_payment',
      slotEnd: after(draft.slotStart, HOUR_MS),
      holdUntil: after(now, HOLD_MS),
      currency: ctx.config.CURRENCY,
      createdAt: now,
    })
    .onConflict(clash => clash.column('number').doNothing())
    .returningAll()
    .executeTakeFirst();
  if (!order) {
    return createOrder(ctx, trx, draft);
  }
  await trx
    .insertInto('orderEvents')
    .values({ orderId: order.id, status: order.status, actor: 'buyer', at: now })
    .execute();
  return order;
}
