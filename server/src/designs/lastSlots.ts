import {
  after,
  bookingsOf,
  DAY_MS,
  latestInTimeFirst,
  listSlots,
  quoteWindow,
  scheduleOf,
} from '@homebaker/domain';
import { sql } from 'kysely';
import type { Context } from '../platform/context';
import type { DesignRow } from './tables';

/** By the id of each quote that can be accepted, the slot that Checkout would suggest, or null if none is left. */
export async function lastSlotsOf(
  ctx: Context,
  { id, requiredAt }: DesignRow,
): Promise<Map<string, number | null>> {
  const now = ctx.clock.now();
  // A day beyond each end, because the daily cap counts whole days.
  const takenMs = sql<number[]>`(
    select coalesce(json_agg(extract(epoch from slot_start)::bigint * 1000), '[]') from orders
    where orders.baker_id = bakers.id and seat is not null
      and slot_start between earliest_at - interval '24 hours' and ${after(requiredAt, DAY_MS)})`;
  const quotes = await ctx.db
    .selectFrom('quotes')
    .innerJoin('bakers', 'bakers.id', 'quotes.bakerId')
    .innerJoin('cities', 'cities.id', 'bakers.cityId')
    .select(['quotes.id', 'earliestAt', 'hours', 'daysOff', 'dailyCap', 'leadTimeHours', 'timeZone'])
    .select(takenMs.as('takenMs'))
    .where('designId', '=', id)
    .where('quotes.status', '=', 'sent')
    .execute();
  return new Map(
    quotes.map(quote => {
      const schedule = scheduleOf(quote);
      const window = quoteWindow({ ...quote, requiredAt }, now);
      const slots = listSlots(schedule, bookingsOf(schedule, quote.takenMs), window);
      return [quote.id, latestInTimeFirst(slots, window.untilMs).find(slot => !slot.full)?.startMs ?? null];
    }),
  );
}
