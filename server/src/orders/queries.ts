import type { Side } from '@homebaker/domain';
import { sql, type RawBuilder, type Updateable } from 'kysely';
import type { PaymentRow } from '../payments';
import type { Viewer } from '../platform/api';
import type { Db, Tables } from '../platform/database';
import { notFound } from '../platform/errors';
import type { OrderRow } from './tables';

/** An id, narrowed to its buyer or baker when they are the one asking. */
export interface OrderKey {
  id: string;
  buyerId?: string;
  bakerId?: string;
}

const select = (db: Db, key: OrderKey) =>
  db
    .selectFrom('orders')
    .selectAll()
    .where(eb => eb.and(key))
    // A baker never hears of an order that was not paid for.
    .$if(key.bakerId !== undefined, query => query.where('paymentId', 'is not', null));

export const findOrder = (db: Db, key: OrderKey): Promise<OrderRow> =>
  select(db, key).executeTakeFirstOrThrow(() => notFound('order'));

/** Take this lock before a payment's or a refund's, and after a kitchen's. */
export const lockOrder = (trx: Db, key: OrderKey): Promise<OrderRow> =>
  select(trx, key)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => notFound('order'));

/** For routes that serve both sides. Anyone else finds nothing. */
export async function findAsParty(
  db: Db,
  viewer: Viewer,
  id: string,
): Promise<{ order: OrderRow; side: Side }> {
  const order = await findOrder(db, { id });
  if (order.buyerId === viewer.id) {
    return { order, side: 'buyer' };
  }
  if (order.bakerId === viewer.kitchenId && order.paymentId) {
    return { order, side: 'baker' };
  }
  throw notFound('order');
}

/** For everything but the status, which only `transition` changes. */
export const updateOrder = (
  trx: Db,
  { id }: Pick<OrderRow, 'id'>,
  changes: Omit<Updateable<Tables['orders']>, 'status'>,
): Promise<OrderRow> =>
  trx.updateTable('orders').set(changes).where('id', '=', id).returningAll().executeTakeFirstOrThrow();

/** The one that placed it. */
export const paymentOf = (db: Db, order: OrderRow): Promise<PaymentRow | undefined> =>
  db.selectFrom('payments').selectAll().where('id', '=', order.paymentId).executeTakeFirst();

/** The id of the kitchen's account. */
export const ownerOf = (order: Pick<OrderRow, 'bakerId'>): RawBuilder<string> =>
  sql`(select user_id from bakers where id = ${order.bakerId})`;

export async function bakerUserIdOf(db: Db, order: Pick<OrderRow, 'bakerId'>): Promise<string> {
  const { userId } = await db.selectNoFrom(ownerOf(order).as('userId')).executeTakeFirstOrThrow();
  return userId;
}
