import { z } from 'zod';
import { LIMITS, TEXT_LIMITS } from '../limits';
import { PAYMENT_METHODS } from '../market';
import { MAX_CATALOGUE_GRAMS } from '../weights';
import { byId, id, instant, instantInput, minor, shape, text, tiers, weightGrams } from './fields';
import { buyerOrder, orderItem } from './orders';
import type { Routes } from './route';

export const cartLine = z.object({
  listingId: id,
  weightGrams: weightGrams(MAX_CATALOGUE_GRAMS).nullable().default(null),
  quantity: z.int().min(1).max(LIMITS.quantity).default(1),
  flavour: text(TEXT_LIMITS.name).nullable().default(null),
  shape: shape.nullable().default(null),
  tiers: tiers.default(1),
  eggless: z.boolean().default(false),
  message: text(TEXT_LIMITS.cakeMessage).default(''),
});
export type CartLine = z.output<typeof cartLine>;

export const cartLines = z
  .array(cartLine)
  .min(1)
  .max(LIMITS.cartLines, `A cart holds up to ${LIMITS.cartLines} lines.`);

const basket = z.object({
  lines: cartLines,
  idempotencyKey: text(TEXT_LIMITS.name).refine(key => key.length >= 16),
});

export const checkoutPreview = z.object({
  kitchenName: z.string(),
  pickupArea: z.string(),
  pickupCode: z.string(),
  timeZone: z.string(),
  kitchenIsOpen: z.boolean(),
  items: z.array(orderItem),
  subtotalMinor: z.number(),
  deliveryFeeMinor: z.number(),
  totalMinor: z.number(),
  slots: z.array(z.object({ start: instant, full: z.boolean() })),
});
export type CheckoutPreview = z.output<typeof checkoutPreview>;

const paymentMethod = z.enum(PAYMENT_METHODS);
const paymentPage = z.object({ orderId: z.string(), authorizationUrl: z.string().nullable() });

export const checkoutRoutes = {
  'POST /checkout/preview': {
    summary: 'Prices a basket and lists its slots',
    access: 'user',
    body: basket,
    response: checkoutPreview,
  },
  'POST /orders': {
    summary: 'Creates an order, holds its slot and starts its payment. The same key gives the same order',
    access: 'user',
    body: basket.extend({
      slotStart: instantInput,
      expectedTotalMinor: minor,
      allergyNote: text(TEXT_LIMITS.note).default(''),
      paymentMethod,
    }),
    response: paymentPage,
  },
  'POST /orders/:id/payments': {
    summary: 'Gives the payment page of an unpaid order',
    access: 'user',
    params: byId,
    body: z.object({ paymentMethod: paymentMethod.optional() }),
    response: paymentPage,
  },
  'POST /orders/:id/verify': {
    summary: 'Asks Paystack whether the order has been paid',
    access: 'user',
    params: byId,
    response: buyerOrder,
  },
  'POST /webhooks/paystack': {
    summary: 'Paystack’s signed events',
    access: 'public',
    response: z.object({ received: z.boolean() }),
  },
} as const satisfies Routes;
