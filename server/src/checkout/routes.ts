import { DAY_MS, isOpenAt, listSlots } from '@homebaker/domain';
import { loadDiary } from '../kitchens';
import { buyerView, findOrder } from '../orders';
import type { Api } from '../platform/api';
import type { Context } from '../platform/context';
import { priceBasket } from './basket';
import { checkPaymentMethod, paymentPageFor } from './paymentPage';
import { findOrCreateOrder, pickupCodeFor } from './placeOrder';
import { verifyPayments } from './settlement';

const PREVIEW_DAYS = 14;

export function routes(api: Api, ctx: Context): void {
  api.route('POST /checkout/preview', async ({ viewer, body }) => {
    const now = ctx.clock.now();
    const { kitchen, items, subtotalMinor, window } = await priceBasket(ctx.db, viewer.id, body.lines, now);
    const shown = { ...window, untilMs: Math.min(window.untilMs, window.fromMs + PREVIEW_DAYS * DAY_MS) };
    const { schedule, bookings } = await loadDiary(ctx.db, kitchen, shown);
    return {
      ...kitchen,
      items,
      subtotalMinor,
      deliveryFeeMinor: 0,
      totalMinor: subtotalMinor,
      pickupCode: pickupCodeFor(ctx, viewer.id, body.idempotencyKey),
      kitchenIsOpen: isOpenAt(kitchen, now.getTime()),
      slots: listSlots(schedule, bookings, shown).map(({ startMs, full }) => ({ start: startMs, full })),
    };
  });

  api.route('POST /orders', async ({ viewer, body }) => {
    checkPaymentMethod(ctx, body.paymentMethod);
    const order = await findOrCreateOrder(ctx, viewer.id, body);
    return {
      orderId: order.id,
      authorizationUrl: await paymentPageFor(ctx, order, viewer.email, body.paymentMethod),
    };
  });

  async function verified(key: { id: string; buyerId: string }) {
    await verifyPayments(ctx, (await findOrder(ctx.db, key)).id);
    return findOrder(ctx.db, key);
  }

  api.route('POST /orders/:id/payments', async ({ viewer, params, body }) => {
    checkPaymentMethod(ctx, body.paymentMethod);
    const order = await verified({ id: params.id, buyerId: viewer.id });
    return {
      orderId: order.id,
      authorizationUrl: await paymentPageFor(ctx, order, viewer.email, body.paymentMethod),
    };
  });

  api.route('POST /orders/:id/verify', async ({ viewer, params }) =>
    buyerView(ctx, await verified({ id: params.id, buyerId: viewer.id })),
  );
}
