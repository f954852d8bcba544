import type { OrderSummary, ParsedRequestOf, ResultOf } from '@homebaker/domain/contract';
import { CompiledQuery } from 'kysely';
import type { Context } from '../platform/context';
import { pageOf } from '../platform/pages';
import { IS_ACTIVE } from './active';
import { actionsFor } from './views';

type Listed = Omit<OrderSummary, 'actions'> & { leadTimeHours: number };

// Fixed text that gives one JSON value: building the query and parsing its columns cost more than running it.
const PAGE = `
  select coalesce(json_agg(page), '[]') as orders from (
    select id, number, status, fulfilment, area, items, currency, baker_id as "bakerId",
      kitchen_name as "kitchenName", slot_start as "slotStart", slot_end as "slotEnd", time_zone as "timeZone",
      lead_time_hours as "leadTimeHours", total_minor as "totalMinor", accept_by as "acceptBy",
      late_minutes as "lateMinutes", proposed_by as "proposedBy", created_at as "createdAt"
    from orders
    where buyer_id = $1
      and ($2::boolean is null or ${IS_ACTIVE} = $2)
      and ($3::uuid is null or (${IS_ACTIVE}, position) < (select ${IS_ACTIVE}, position from orders where id = $3))
    order by ${IS_ACTIVE} desc, position desc
    limit $4
  ) as page`;

function withActions(order: Listed, now: Date): OrderSummary {
  const facts = {
    status: order.status,
    fulfilment: order.fulfilment,
    leadTimeHours: order.leadTimeHours,
    slotStart: new Date(order.slotStart),
    slotEnd: new Date(order.slotEnd),
    acceptBy: order.acceptBy === null ? null : new Date(order.acceptBy),
  };
  return Object.assign(order, { actions: actionsFor(facts, 'buyer', now) });
}

/** Active orders first, so that one booked months ago is never buried under later ones. */
export async function listOrders(
  ctx: Context,
  buyerId: string,
  { when, cursor, limit }: ParsedRequestOf<'GET /orders'>['query'],
): Promise<ResultOf<'GET /orders'>> {
  const now = ctx.clock.now();
  const values = [buyerId, when ? when === 'active' : null, cursor ?? null, limit + 1];
  const { rows } = await ctx.db.executeQuery<{ orders: Listed[] }>(CompiledQuery.raw(PAGE, values));
  return pageOf(
    (rows[0]?.orders ?? []).map(order => withActions(order, now)),
    limit,
  );
}
