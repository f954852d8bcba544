import { DAY_MS } from '@homebaker/domain';
import type { Dashboard } from '@homebaker/domain/contract';
import { sql } from 'kysely';
import type { Api } from '../platform/api';
import type { Context } from '../platform/context';
import type { Db } from '../platform/database';
import { addDays, marketZone, spanOf, within, type Span } from './days';

const TOP_SEARCHES = 20;

/** One short index scan a day, whatever the tables hold outside it. */
async function tradeByDay(db: Db, from: string, to: string, timeZone: string): Promise<Dashboard['days']> {
  const days = Array.from({ length: (Date.parse(to) - Date.parse(from)) / DAY_MS + 1 }, (_, index) =>
    addDays(from, index),
  );
  const spans = days.map(day => spanOf(day, day, timeZone));
  const { rows } = await sql<Dashboard['days'][number]>`
    select day, paid.*, booked.*
    from unnest(${days}::text[], ${spans.map(span => span.start)}::timestamptz[], ${spans.map(span => span.end)}::timestamptz[])
      as days (day, starts_at, ends_at),
    lateral (
      select count(*) as orders, coalesce(sum(total_minor), 0) as takings_minor
      from orders where created_at >= starts_at and created_at < ends_at and payment_id is not null
    ) paid,
    lateral (
      select coalesce(-sum(amount_minor) filter (where account = 'commission'), 0) as commission_minor,
        coalesce(-sum(amount_minor) filter (where account = 'refunds_due' and kind = 'refund'), 0) as refunds_minor
      from ledger_entries where at >= starts_at and at < ends_at and account in ('commission', 'refunds_due')
    ) booked
    order by day`.execute(db);
  return rows;
}

type Rates = Pick<Dashboard, 'acceptanceRate' | 'onTimeRate'>;

async function serviceRates(db: Db, span: Span): Promise<Rates | undefined> {
  const { rows } = await sql<Rates>`
    select (
      select avg((action = 'accept')::int) from order_events
      where ${within('at', span)} and status in ('accepted', 'declined')
    ) as acceptance_rate, (
      select avg((at <= case action when 'deliver' then slot_end else slot_start end)::int)
      from order_events e join orders o on o.id = e.order_id
      where ${within('at', span)} and e.status in ('ready', 'completed')
        and (action = 'deliver' or action = 'mark_ready' and fulfilment = 'pickup')
    ) as on_time_rate`.execute(db);
  return rows[0];
}

const emptySearches = (db: Db, from: string, to: string): Promise<Dashboard['emptySearches']> =>
  db
    .selectFrom('emptySearches')
    .innerJoin('cities', 'cities.id', 'cityId')
    .select(eb => ['text', 'name as cityName', eb.fn.sum<number>('count').as('count')])
    .where(eb => eb.between('day', from, to))
    .groupBy(['text', 'name'])
    .orderBy('count', 'desc')
    .orderBy('text')
    .limit(TOP_SEARCHES)
    .execute();

export function dashboardRoutes(api: Api, { db }: Context): void {
  api.route('GET /operator/dashboard', async ({ query: { from, to } }) => {
    const timeZone = await marketZone(db);
    const rates = await serviceRates(db, spanOf(from, to, timeZone));
    return {
      days: await tradeByDay(db, from, to, timeZone),
      acceptanceRate: rates?.acceptanceRate ?? null,
      onTimeRate: rates?.onTimeRate ?? null,
      emptySearches: await emptySearches(db, from, to),
    };
  });
}
