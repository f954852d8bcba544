import { z } from 'zod';
import { listOf, point } from './fields';
import type { Routes } from './route';

export const city = point.extend({
  id: z.string(),
  name: z.string(),
  radiusKm: z.number(),
  timeZone: z.string(),
});
export type City = z.output<typeof city>;

export const placeRoutes = {
  'GET /cities': { summary: 'The cities being served', access: 'public', response: listOf(city) },
} as const satisfies Routes;
