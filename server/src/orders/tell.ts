import type { Side } from '@homebaker/domain';
import { notify, type Notice } from '../notifications';
import type { Context } from '../platform/context';
import type { Db } from '../platform/database';
import { announce } from '../platform/live';
import { bakerUserIdOf } from './queries';
import type { OrderRow } from './tables';

export type Words = Pick<Notice, 'title' | 'body' | 'byEmail'> & Partial<Pick<Notice, 'kind'>>;

/** Notifies one side, with a link to their own view. A baker never hears of an order that was not paid for. */
export async function tell(ctx: Context, trx: Db, order: OrderRow, side: Side, words: Words): Promise<void> {
  if (side === 'buyer') {
    await notify(ctx, trx, { kind: 'orders', ...words, userId: order.buyerId, link: `/orders/${order.id}` });
  } else if (order.paymentId) {
    const userId = await bakerUserIdOf(trx, order);
    await notify(ctx, trx, { ...words, kind: 'kitchen', userId, link: `/kitchen/orders/${order.id}` });
  }
}

/** Refreshes the order in both sides' open apps. */
export const announceOrder = async (trx: Db, order: OrderRow): Promise<void> =>
  announce(trx, [order.buyerId, await bakerUserIdOf(trx, order)], ['Order', 'Earnings']);
