import {
  findTransition,
  openTransitions,
  refundMinorFor,
  type Actor,
  type OrderAction,
  type OrderFacts,
  type OrderStatus,
} from '@homebaker/domain';
import type { Photo, ResultOf } from '@homebaker/domain/contract';
import { photosOf } from '../media';
import type { PaymentRow } from '../payments';
import type { Context } from '../platform/context';
import type { Db } from '../platform/database';
import { paymentOf } from './queries';
import type { OrderRow } from './tables';

export interface HistoryEntry {
  orderId: string;
  status: OrderStatus;
  action: OrderAction | null;
  reason: string;
  at: Date;
}

export const historyOf = async (db: Db, orderIds: string[]): Promise<HistoryEntry[]> =>
  orderIds.length === 0
    ? []
    : db
        .selectFrom('orderEvents')
        .select(['orderId', 'status', 'action', 'reason', 'at'])
        .where('orderId', 'in', orderIds)
        .orderBy('id')
        .execute();

export const actionsFor = (order: OrderFacts, actor: Actor, now: Date): OrderAction[] =>
  openTransitions(order, actor, now).map(row => row.action);

/** Exact addresses and phone numbers are shared from acceptance until the order closes. */
export const sharesContact = (order: OrderRow, history: HistoryEntry[]): boolean =>
  !order.closedAt && history.some(entry => entry.status === 'accepted');

export const readyPhotoOf = (ctx: Context, { readyPhotoId }: OrderRow): Photo | null =>
  photosOf(ctx, readyPhotoId ? [readyPhotoId] : [])[0] ?? null;

/** What a chargeback has returned for good. */
const lostMinorOf = (payment: PaymentRow | undefined): number =>
  payment?.isFrozen === false ? payment.chargedBackMinor : 0;

function cancelRefundOf(order: OrderRow, payment: PaymentRow | undefined, now: Date): number | null {
  const cancellation = findTransition(order, 'cancel', 'buyer', now);
  return cancellation
    ? Math.max(0, refundMinorFor(cancellation, order.totalMinor) - lostMinorOf(payment))
    : null;
}

export const cancelRefundMinor = async (db: Db, order: OrderRow, now: Date): Promise<number | null> =>
  cancelRefundOf(order, await paymentOf(db, order), now);

export async function buyerView(ctx: Context, order: OrderRow): Promise<ResultOf<'GET /orders/:id'>> {
  const { db } = ctx;
  const now = ctx.clock.now();
  const history = await historyOf(db, [order.id]);
  const refunds = await db
    .selectFrom('refunds')
    .selectAll()
    .where('orderId', '=', order.id)
    .orderBy('createdAt')
    .execute();
  const payment = await paymentOf(db, order);
  const shared = sharesContact(order, history);
  const baker = shared
    ? await db.selectFrom('bakers').select('phone').where('id', '=', order.bakerId).executeTakeFirst()
    : undefined;
  return {
    ...order,
    history,
    refunds,
    refundedMinor: Math.min(
      order.totalMinor,
      refunds
        .filter(refund => refund.paymentId === order.paymentId)
        .reduce((sum, refund) => sum + refund.amountMinor, lostMinorOf(payment)),
    ),
    readyPhoto: readyPhotoOf(ctx, order),
    actions: actionsFor(order, 'buyer', now),
    address: shared || order.fulfilment === 'delivery' ? order.address : null,
    contactPhone: baker?.phone || null,
    pickupCode: order.fulfilment === 'pickup' ? order.pickupCode : null,
    cancelRefundMinor: cancelRefundOf(order, payment, now),
    paidBy: payment?.method ?? null,
  };
}
