import {
  bookingsOf,
  DAY_MS,
  scheduleOf,
  type Bookings,
  type Schedule,
  type SlotWindow,
} from '@homebaker/domain';
import type { Db } from '../platform/database';
import { notFound } from '../platform/errors';
import type { CityRow } from '../places';
import type { BakerRow, ListingRow } from './tables';

export type Kitchen = BakerRow &
  Pick<CityRow, 'timeZone' | 'baseFeeMinor' | 'perKmFeeMinor' | 'commissionBasisPoints'> & {
    cityIsLive: boolean;
  };

/** With `lock`, changes to the kitchen and other buyers' bookings wait for this transaction. */
export function loadKitchen(db: Db, bakerId: string, { lock = false } = {}): Promise<Kitchen> {
  return db
    .selectFrom('bakers')
    .innerJoin('cities', 'cities.id', 'bakers.cityId')
    .selectAll('bakers')
    .select(['timeZone', 'baseFeeMinor', 'perKmFeeMinor', 'commissionBasisPoints', 'isLive as cityIsLive'])
    .where('bakers.id', '=', bakerId)
    .$if(lock, query => query.forNoKeyUpdate('bakers'))
    .executeTakeFirstOrThrow(() => notFound('baker'));
}

export interface Diary {
  schedule: Schedule;
  bookings: Bookings;
}

/** Reads a day beyond each end of the window, because the daily cap counts whole days. */
export async function loadDiary(db: Db, kitchen: Kitchen, window: SlotWindow): Promise<Diary> {
  const taken = await db
    .selectFrom('orders')
    .select('slotStart')
    .where('bakerId', '=', kitchen.id)
    .where('seat', 'is not', null)
    .where('slotStart', '>=', new Date(window.fromMs - DAY_MS))
    .where('slotStart', '<=', new Date(window.untilMs + DAY_MS))
    .execute();
  const schedule = scheduleOf(kitchen);
  return {
    schedule,
    bookings: bookingsOf(
      schedule,
      taken.map(order => order.slotStart.getTime()),
    ),
  };
}

/** For a kilogram or a unit. */
export const rateMinorOf = (listing: Pick<ListingRow, 'pricePerKgMinor' | 'pricePerUnitMinor'>): number =>
  listing.pricePerKgMinor ?? listing.pricePerUnitMinor ?? 0;
