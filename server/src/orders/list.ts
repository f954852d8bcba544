import { FINAL_STATUSES } from '@homebaker/domain';
import type { ParsedRequestOf, ResultOf } from '@homebaker/domain/contract';
import { sql } from 'kysely';
import type { Context } from '../platform/context';
import { pageOf } from '../platform/pages';
import { actionsFor } from './views';

// prettier-ignore
const SUMMARY_COLUMNS = [
  'id', 'number', 'status', 'fulfilment', 'bakerId', 'kitchenName', 'area', 'items', 'slotStart', 'slotEnd',
  'timeZone', 'leadTimeHours', 'totalMinor', 'currency', 'acceptBy', 'lateMinutes', 'proposedBy', 'createdAt',
] as const;

/** Written as the index `buyer_orders_active_first` has it. */
const IS_ACTIVE = sql<boolean>`(status not in (${sql.join(FINAL_STATUSES.map(status => sql.lit(status)))}))`;

/** Active orders first, so that one booked months ago is never buried under later ones. */
export async function listOrders(
  ctx: Context,
  buyerId: string,
  { when, cursor, limit }: ParsedRequestOf<'GET /orders'>['query'],
): Promise<ResultOf<'GET /orders'>> {
  const now = ctx.clock.now();
  const orders = await ctx.db
    .selectFrom('orders')
    .select(SUMMARY_COLUMNS)
    .where('buyerId', '=', buyerId)
    .$if(when !== undefined, query => query.where(IS_ACTIVE, '=', when === 'active'))
    .$if(cursor !== undefined, query =>
      query.where(
        sql`(${IS_ACTIVE}, position)`,
        '<',
        sql`(select ${IS_ACTIVE}, position from orders where id = ${cursor})`,
      ),
    )
    .orderBy(IS_ACTIVE, 'desc')
    .orderBy('position', 'desc')
    .limit(limit + 1)
    .execute();
  return pageOf(
    orders.map(order => ({ ...order, actions: actionsFor(order, 'buyer', now) })),
    limit,
  );
}
