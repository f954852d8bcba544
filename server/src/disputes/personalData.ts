import { sql } from 'kysely';
import { kitchenIdOf } from '../kitchens';
import { ordersOfParty } from '../orders';
import type { Db } from '../platform/database';
import type { PersonalData } from '../platform/feature';

const selectDisputes = (db: Db) =>
  db.selectFrom('disputes').innerJoin('orders', 'orders.id', 'disputes.orderId').select('orders.number');

export const personalData: PersonalData = {
  async blockers(db, userId) {
    // From the open disputes, which are few, rather than from all her orders.
    const open = await selectDisputes(db)
      .distinct()
      .where('disputes.status', '=', sql.lit('open'))
      .where(eb => eb('buyerId', '=', userId).or('bakerId', 'in', kitchenIdOf(db, userId)))
      .execute();
    return open.map(({ number }) => `A dispute about order ${number} is still open.`);
  },

  download: async ({ db }, userId) => ({
    disputes: await selectDisputes(db)
      .where('orderId', 'in', ordersOfParty(db, userId))
      .select([
        'kind',
        'topic',
        'text',
        'answer',
        'outcome',
        'resolution',
        'refundedMinor',
        'disputes.createdAt',
      ])
      .orderBy('disputes.position')
      .execute(),
  }),

  // Each side's words are about the other, so all of them go.
  async erase(_ctx, trx, userId) {
    await trx
      .updateTable('disputes')
      .set({ text: '', photoIds: [], answer: '', answerPhotoIds: [], resolution: '' })
      .where('orderId', 'in', ordersOfParty(trx, userId))
      .execute();
  },
};
