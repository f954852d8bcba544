import type { Feature } from '../platform/feature';
import { sendNudges } from './nudges';
import { routes } from './routes';

export const reminders: Feature = {
  routes,
  sweeps: [sendNudges],
  personalData: {
    download: async ({ db }, userId) => ({
      reminders: await db
        .selectFrom('reminders')
        .select(['name', 'occasion', 'month', 'day'])
        .where('userId', '=', userId)
        .execute(),
    }),
    async erase(_ctx, trx, userId) {
      await trx.deleteFrom('reminders').where('userId', '=', userId).execute();
    },
  },
};
