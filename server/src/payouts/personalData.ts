import { kitchenIdOf } from '../kitchens';
import type { PersonalData } from '../platform/feature';
import { balancesOf } from './earnings';

export const personalData: PersonalData = {
  async blockers(db, userId) {
    const kitchen = await kitchenIdOf(db, userId).executeTakeFirst();
    if (!kitchen) {
      return [];
    }
    const { heldMinor, payableMinor, inTransitMinor } = await balancesOf(db, kitchen.id);
    return [
      ...(heldMinor !== 0 || payableMinor !== 0 ? ['Your kitchen’s balance is not yet zero.'] : []),
      ...(inTransitMinor !== 0 ? ['A payout is still on its way to your bank.'] : []),
    ];
  },
  download: async ({ db }, userId) => ({
    payouts: await db
      .selectFrom('payouts')
      .select(['amountMinor', 'status', 'destination', 'createdAt'])
      .where('bakerId', 'in', kitchenIdOf(db, userId))
      .orderBy('position')
      .execute(),
  }),
  async erase(_ctx, trx, userId) {
    await trx
      .updateTable('payouts')
      .set({ destination: '', problem: '' })
      .where('bakerId', 'in', kitchenIdOf(trx, userId))
      .execute();
  },
};
