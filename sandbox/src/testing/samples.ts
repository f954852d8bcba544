import { ALL_DAY, everyDay } from '@homebaker/domain';
import type { RequestOf } from '@homebaker/domain/contract';
import { drawingFromCode } from '@homebaker/domain/drawing';

// Valid requests, for the tests and the benchmark.

export const BANK = { bankCode: '044', accountNumber: '0123456789' };

export const KITCHEN = {
  kitchenName: 'New Oven',
  photoIds: [],
  phone: '0802 000 1111',
  addressLine: '1 Open Road',
  pickupArea: 'Yaba',
  radiusKm: 8,
  offersDelivery: true,
  offersPickup: true,
  hours: everyDay(ALL_DAY),
  leadTimeHours: 6,
} satisfies RequestOf<'PATCH /kitchen'>['body'];

export const WEDDING_CAKE = {
  occasion: 'wedding',
  weightGrams: 6000,
  shape: 'round',
  tiers: 3,
  tierFlavours: ['Vanilla', 'Red velvet', 'Lemon'],
  frosting: 'fondant',
  colours: ['blush', 'ivory', 'gold'],
  decorations: ['beads', 'flowers'],
  message: 'Tolu & Kemi',
  notes: 'Garden theme',
  budgetMinor: 16_000_000,
} satisfies Partial<RequestOf<'POST /designs'>['body']>;

export const CITY = {
  name: 'Ibadan',
  lat: 7.38,
  lng: 3.95,
  radiusKm: 20,
  timeZone: 'Africa/Lagos',
  baseFeeMinor: 50_000,
  perKmFeeMinor: 10_000,
} satisfies RequestOf<'POST /operator/cities'>['body'];

export const PRODUCT = {
  category: 'cake',
  name: 'Lemon drizzle',
  description: 'Sharp and sweet.',
  occasions: ['birthday'],
  flavours: ['Lemon'],
  shapes: ['round'],
  egglessPossible: false,
  unit: null,
  allergens: ['eggs'],
  drawing: drawingFromCode('cake_round_1_drip_chocolate'),
  photoIds: [],
  active: true,
} satisfies RequestOf<'POST /operator/products'>['body'];
