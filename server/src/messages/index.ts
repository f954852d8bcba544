import type { Feature, PersonalData } from '../platform/feature';
import { linkTo } from './conversation';
import { routes } from './routes';

export { setMessageHidden } from './writing';

const personalData: PersonalData = {
  download: async ({ db }, userId) => ({
    messages: await db
      .selectFrom('messages')
      .innerJoin('orders', 'orders.id', 'messages.orderId')
      .select(eb => [
        'orders.number as order',
        eb('senderId', '=', userId).as('isMine'),
        'messages.text',
        'messages.createdAt',
      ])
      .where(eb =>
        eb('senderId', '=', userId).or(eb('recipientId', '=', userId).and('messages.hiddenAt', 'is', null)),
      )
      .orderBy('messages.position')
      .execute(),
  }),
  /** Both halves of each conversation go, since replies repeat names and addresses. */
  async erase(_ctx, trx, userId) {
    const erased = await trx
      .deleteFrom('messages')
      .where(eb => eb.or({ senderId: userId, recipientId: userId }))
      .returning(['orderId', 'recipientId'])
      .execute();
    if (erased.length > 0) {
      await trx
        .deleteFrom('notifications')
        .where('userId', 'in', [...new Set(erased.map(message => message.recipientId))])
        .where('link', 'in', [...new Set(erased.map(message => linkTo(message.orderId)))])
        .execute();
    }
  },
};

export const messages: Feature = { routes, personalData };
