import { after, DAY_MS, localDate } from '@homebaker/domain';
import { sql } from 'kysely';
import type { CityRow } from '../places';
import { perServer, type Context } from '../platform/context';
import type { Sweep } from '../platform/feature';

const MAX_WAITING = 1000;
const KEPT_DAYS = 365;

const waitingIn = perServer(() => new Map<string, { text: string; city: CityRow; count: number }>());

/** Counted in memory and saved by the sweep, so that a search never waits for a write. */
export function noteEmptySearch(ctx: Context, city: CityRow, typed: string): void {
  const waiting = waitingIn(ctx);
  const text = typed.toLowerCase().replace(/\s+/g, ' ');
  const key = city.id + text;
  const count = (waiting.get(key)?.count ?? 0) + 1;
  if (count > 1 || waiting.size < MAX_WAITING) {
    waiting.set(key, { text, city, count });
  }
}

export const saveEmptySearches: Sweep = {
  name: 'empty searches',
  async run(ctx) {
    const waiting = waitingIn(ctx);
    if (waiting.size === 0) {
      return;
    }
    const now = ctx.clock.now();
    // In one order, so that two servers saving the same texts cannot deadlock.
    const rows = [...waiting]
      .sort(([a], [b]) => (a < b ? -1 : 1))
      .map(([, { text, city, count }]) => ({
        text,
        count,
        cityId: city.id,
        day: localDate(now, city.timeZone),
      }));
    waiting.clear();
    await ctx.db
      .insertInto('emptySearches')
      .values(rows)
      .onConflict(conflict =>
        conflict
          .columns(['day', 'cityId', 'text'])
          .doUpdateSet({ count: sql`empty_searches.count + excluded.count` }),
      )
      .execute();
    await ctx.db
      .deleteFrom('emptySearches')
      .where('day', '<', localDate(after(now, -KEPT_DAYS * DAY_MS), 'UTC'))
      .execute();
  },
};
