import { after, DAY_MS, MINUTE_MS } from '@homebaker/domain';
import { z } from 'zod';
import { perServer, type Context } from '../platform/context';
import type { Sweep } from '../platform/feature';
import { forEachDue } from '../platform/workers';
import { listPaystack } from '../providers/paystack/client';
import { chargebackEvent, onChargeback } from './chargebacks';

const LOOK_EVERY_MS = 30 * MINUTE_MS;
const LOOK_BACK_MS = 60 * DAY_MS;

/** Null for one about a payment that was made elsewhere on the account. */
const listed = chargebackEvent.extend({ status: z.string() }).nullable().catch(null);

async function followPaystack(ctx: Context, from: Date): Promise<void> {
  const theirs: NonNullable<z.output<typeof listed>>[] = [];
  for await (const chargeback of listPaystack(ctx, '/dispute', listed, { from: from.toISOString() })) {
    theirs.push(...(chargeback ? [chargeback] : []));
  }
  const ours = await ctx.db
    .selectFrom('disputes')
    .select(['providerRef', 'status'])
    .where(eb => eb('providerRef', '=', eb.fn.any(eb.val(theirs.map(({ id }) => id)))))
    .execute();
  const statuses = new Map(ours.map(({ providerRef, status }) => [providerRef, status]));
  const news = theirs.filter(
    ({ id, status }) => !statuses.has(id) || (statuses.get(id) === 'open' && status === 'resolved'),
  );
  await forEachDue(ctx, news, each => onChargeback({ settles: each.status === 'resolved' })(ctx, each));
}

const nextLook = perServer(() => ({ at: new Date(0) }));

/** Finds chargebacks, and their endings, whose webhooks were lost. */
export const pollChargebacks: Sweep = {
  name: 'poll chargebacks',
  async run(ctx) {
    const now = ctx.clock.now();
    if (now < nextLook(ctx).at) {
      return;
    }
    nextLook(ctx).at = after(now, LOOK_EVERY_MS);
    if (await ctx.db.selectFrom('payments').select('id').limit(1).executeTakeFirst()) {
      await forEachDue(ctx, [after(now, -LOOK_BACK_MS)], from => followPaystack(ctx, from));
    }
  },
};
