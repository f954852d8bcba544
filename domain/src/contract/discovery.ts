import { z } from 'zod';
import { SOLD_BY } from '../catalogue';
import { MAX_DESIGN_GRAMS } from '../weights';
import {
  allergens,
  byId,
  drawing,
  instant,
  listOf,
  picture,
  pointQuery,
  queryNumber,
  shape,
  tiers,
  weightGrams,
} from './fields';
import type { Routes } from './route';

export const productCard = z.object({
  id: z.string(),
  name: z.string(),
  category: z.string(),
  picture,
  /** Null for goods sold by weight. */
  unit: z.string().nullable(),
  fromMinor: z.number(),
  earliestSlot: instant,
});
export type ProductCard = z.output<typeof productCard>;

export const product = z.object({
  id: z.string(),
  name: z.string(),
  description: z.string(),
  soldBy: z.enum(SOLD_BY),
  unit: z.string().nullable(),
  flavours: z.array(z.string()),
  shapes: z.array(shape),
  egglessPossible: z.boolean(),
  allergens,
  drawing,
  photoIds: z.array(z.string()),
});
export type Product = z.output<typeof product>;

export const offer = z.object({
  bakerId: z.string(),
  listingId: z.string(),
  kitchenName: z.string(),
  ratingAvg: z.number().nullable(),
  ratingCount: z.number(),
  distanceKm: z.number(),
  pricePerKgMinor: z.number().nullable(),
  pricePerUnitMinor: z.number().nullable(),
  priceMinor: z.number(),
  minGrams: z.number(),
  maxGrams: z.number(),
  earliestSlot: instant,
});
export type Offer = z.output<typeof offer>;

export const discoveryRoutes = {
  'GET /home': {
    summary: 'What can be ordered to a place, by category',
    access: 'public',
    query: pointQuery,
    response: z.object({
      timeZone: z.string().nullable(),
      rows: z.array(z.object({ category: z.string(), name: z.string(), items: z.array(productCard) })),
    }),
  },
  'GET /products/:id': { summary: 'One product', access: 'public', params: byId, response: product },
  'GET /products/:id/offers': {
    summary: 'The bakers who can take the order, soonest first',
    access: 'public',
    params: byId,
    query: pointQuery.extend({
      weightGrams: queryNumber(weightGrams(MAX_DESIGN_GRAMS)).optional(),
      tiers: queryNumber(tiers).default(1),
    }),
    response: listOf(offer).extend({ timeZone: z.string().nullable() }),
  },
} as const satisfies Routes;
