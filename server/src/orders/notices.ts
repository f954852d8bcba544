import { formatDateTime, formatMoney, type Actor, type OrderAction } from '@homebaker/domain';
import { notify } from '../notifications';
import type { Context } from '../platform/context';
import type { Db } from '../platform/database';
import type { OrderRow } from './tables';

interface News {
  order: OrderRow;
  action: OrderAction;
  actor: Actor;
  refundMinor: number;
  bakerUserId: string;
}

type Words = Partial<Record<OrderAction, [title: string, body: string]>>;

function wordsFor({ order, refundMinor }: News): { buyer: Words; baker: Words } {
  const { kitchenName: kitchen, number } = order;
  const slot = formatDateTime(order.slotStart, order.timeZone);
  const refund = `${formatMoney(refundMinor, order.currency)} is on its way back to you.`;
  const enjoy = `How was it? Leave ${kitchen} a review.`;
  return {
    buyer: {
      pay: ['Order placed', `${kitchen} has 30 minutes to accept.`],
      lapse: ['Order not paid', `Order ${number} was cancelled and its time released.`],
      accept: ['Order accepted', `${kitchen} will have it ready for ${slot}.`],
      decline: [`${kitchen} cannot take your order`, refund],
      time_out: [`${kitchen} did not answer in time`, refund],
      start_baking: ['In the oven', `${kitchen} has started on your order.`],
      mark_ready: [
        'Your order is ready',
        order.fulfilment === 'pickup'
          ? `Collect it in ${order.area}, ${slot}.`
          : 'It will be on its way soon.',
      ],
      send_out: ['On its way', `${kitchen} has set off with your order.`],
      deliver: ['Delivered', enjoy],
      hand_over: ['Picked up', enjoy],
      call_off: [`Order ${number} was called off`, refund],
      close_unclaimed: [
        `Order ${number} was closed`,
        'Nobody came for it. Report a problem if that is wrong.',
      ],
    },
    baker: {
      pay: ['New order', `For ${slot}. Answer within 30 minutes.`],
      cancel: [`Order ${number} was cancelled`, `The buyer cancelled the order for ${slot}.`],
      time_out: [
        `Order ${number} was missed`,
        'It was not answered in 30 minutes, so the buyer has been refunded.',
      ],
      call_off: [`Order ${number} was called off`, `Do not make the order for ${slot}.`],
      close_unclaimed: [`Order ${number} was closed`, 'Nobody came for it, and you will be paid in full.'],
    },
  };
}

/** Nobody is told of what they did themselves. */
export async function tellParties(ctx: Context, trx: Db, news: News): Promise<void> {
  const { order, action, actor, bakerUserId } = news;
  const words = wordsFor(news);
  const [toBuyer, toBaker] = [words.buyer[action], words.baker[action]];
  if (toBuyer && actor !== 'buyer') {
    await notify(ctx, trx, {
      userId: order.buyerId,
      kind: 'orders',
      title: toBuyer[0],
      body: toBuyer[1],
      link: `/orders/${order.id}`,
    });
  }
  if (toBaker && actor !== 'baker' && order.paymentId) {
    await notify(ctx, trx, {
      userId: bakerUserId,
      kind: 'kitchen',
      title: toBaker[0],
      body: toBaker[1],
      link: `/kitchen/orders/${order.id}`,
    });
  }
}
