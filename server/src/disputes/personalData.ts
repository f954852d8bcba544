import { ordersOfParty } from '../orders';
import type { Db } from '../platform/database';
import type { PersonalData } from '../platform/feature';

const disputesOfParty = (db: Db, userId: string) =>
  db
    .selectFrom('disputes')
    .innerJoin('orders', 'orders.id', 'disputes.orderId')
    .where('orderId', 'in', ordersOfParty(db, userId))
    .select('orders.number');

export const personalData: PersonalData = {
  async blockers(db, userId) {
    const open = await disputesOfParty(db, userId).distinct().where('disputes.status', '=', 'open').execute();
    return open.map(({ number }) => `A dispute about order ${number} is still open.`);
  },

  download: async ({ db }, userId) => ({
    disputes: await disputesOfParty(db, userId)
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
