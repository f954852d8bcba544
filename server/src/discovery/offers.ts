import {
  bySoonestThenBestRated,
  distanceKm,
  earliestSlotMs,
  leadTimeHoursFor,
  orderingWindow,
  servesDestination,
  type Point,
  type Rankable,
} from '@homebaker/domain';
import { loadDiary, type Kitchen, type ListingRow } from '../kitchens';
import type { CityRow } from '../places';
import type { Context } from '../platform/context';

export interface Candidate extends Rankable {
  kitchen: Kitchen;
  listing: ListingRow;
}

/** Every listing that can be ordered to the destination, soonest first. */
export async function candidatesNear(ctx: Context, city: CityRow, destination: Point): Promise<Candidate[]> {
  const nowMs = ctx.clock.now().getTime();
  const bakers = await ctx.db.selectFrom('bakers').selectAll().where('cityId', '=', city.id).execute();
  const candidates: Candidate[] = [];
  for (const baker of bakers.filter(row => servesDestination(row, destination))) {
    const kitchen = { ...city, ...baker, cityIsLive: city.isLive };
    const { schedule, bookings } = await loadDiary(ctx.db, kitchen, orderingWindow(nowMs, 0));
    for (const listing of await ctx.db
      .selectFrom('listings')
      .selectAll()
      .where(eb => eb.and({ bakerId: baker.id, active: true }))
      .execute()) {
      const slotMs = earliestSlotMs(
        schedule,
        bookings,
        orderingWindow(nowMs, leadTimeHoursFor(baker, [listing])),
      );
      if (slotMs !== null) {
        candidates.push({
          kitchen,
          listing,
          earliestSlotMs: slotMs,
          ratingAvg: baker.ratingAvg,
          distanceKm: distanceKm(baker, destination),
        });
      }
    }
  }
  return candidates.sort(bySoonestThenBestRated);
}
