import { sql } from 'kysely';
import type { Db } from '../platform/database';
import type { PersonalData } from '../platform/feature';

const ordersOf = (db: Db, userId: string) =>
  db.selectFrom('orders').select('id').where('buyerId', '=', userId);

export const personalData: PersonalData = {
  async blockers(db, userId) {
    const open = await db
      .selectFrom('refunds')
      .select('id')
      .where('orderId', 'in', ordersOf(db, userId))
      .where('status', '!=', sql.lit('processed'))
      .limit(1)
      .execute();
    return open.map(() => 'A refund has not reached you yet.');
  },
  async download({ db }, userId) {
    const hers = ordersOf(db, userId);
    return {
      payments: await db
        .selectFrom('payments')
        .select(['orderId', 'method', 'amountMinor', 'status', 'createdAt'])
        .where('orderId', 'in', hers)
        .orderBy('createdAt')
        .execute(),
      refunds: await db
        .selectFrom('refunds')
        .select(['orderId', 'amountMinor', 'status', 'createdAt'])
        .where('orderId', 'in', hers)
        .orderBy('createdAt')
        .execute(),
    };
  },
  // Paystack's page shows her e-mail address.
  async erase(_ctx, trx, userId) {
    await trx
      .updateTable('payments')
      .set({ authorizationUrl: null })
      .where('orderId', 'in', ordersOf(trx, userId))
      .execute();
  },
};
