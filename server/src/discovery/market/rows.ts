import { after, DAY_MS } from '@homebaker/domain';
import { sql } from 'kysely';
import type { ListingRow } from '../../kitchens';
import { isAmong, type Db } from '../../platform/database';

export type Listing = Omit<ListingRow, 'bakerId' | 'active'>;

// As JSON, which is read several times faster than a row for each listing.
const activeListings = sql<Listing[]>`(
  select coalesce(json_agg(listing), '[]') from (
    select id, product_id as "productId", price_per_kg_minor as "pricePerKgMinor",
      price_per_unit_minor as "pricePerUnitMinor", min_grams as "minGrams", max_grams as "maxGrams",
      allergens, photo_ids as "photoIds", lead_time_hours as "leadTimeHours"
    from listings where baker_id = bakers.id and active
  ) listing)`;

// From a day ago, because the daily cap counts the whole of today.
const takenSlots = (now: Date) => sql<number[]>`(
  select coalesce(json_agg(extract(epoch from slot_start)::bigint * 1000), '[]') from orders
  where baker_id = bakers.id and seat is not null and slot_start >= ${after(now, -DAY_MS)})`;

/** Approved kitchens, with nothing that is private: all of them, or those among `ids`. */
export const readKitchens = (db: Db, now: Date, ids?: string[]) =>
  db
    .selectFrom('bakers')
    .select(['id', 'cityId', 'kitchenName', 'story', 'photoIds', 'lat', 'lng', 'radiusKm', 'pickupArea'])
    .select(['offersDelivery', 'offersPickup', 'hours', 'leadTimeHours', 'dailyCap', 'daysOff'])
    .select(['status', 'paused', 'ratingAvg', 'ratingCount'])
    .select([activeListings.as('listings'), takenSlots(now).as('takenSlotsMs')])
    .where('status', '=', 'approved')
    .$if(ids !== undefined, query => query.where(isAmong('id', ids ?? [])))
    .execute();

export type KitchenRow = Awaited<ReturnType<typeof readKitchens>>[number];
