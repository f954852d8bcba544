import { after, lastPayoutRunAt, MIN_PAYOUT_MINOR } from '@homebaker/domain';
import { sql } from 'kysely';
import { loadKitchen } from '../kitchens';
import { owedMinor, post } from '../ledger';
import type { Context } from '../platform/context';
import type { Db } from '../platform/database';
import type { Sweep } from '../platform/feature';
import type { Job } from '../platform/jobs';
import { announce } from '../platform/live';
import { CHECK_EVERY_MS, sendPayout } from './delivery';
import { destinationOf, holdOn } from './holds';
import type { PayoutRow } from './tables';

/** Takes all that is payable out of her balance and queues its transfer. The kitchen's lock keeps two runs apart. */
export async function startPayout(ctx: Context, trx: Db, bakerId: string): Promise<PayoutRow | null> {
  const now = ctx.clock.now();
  const kitchen = await loadKitchen(trx, bakerId, { lock: true });
  const amountMinor = await owedMinor(trx, 'baker_payable', { bakerId });
  if (amountMinor < MIN_PAYOUT_MINOR || holdOn(kitchen, now)) {
    return null;
  }
  const payout = await trx
    .insertInto('payouts')
    .values({
      bakerId,
      amountMinor,
      status: 'pending',
      destination: destinationOf(kitchen),
      nextCheckAt: after(now, CHECK_EVERY_MS),
      createdAt: now,
      updatedAt: now,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  const lines = { baker_payable: amountMinor, payouts_in_transit: -amountMinor };
  await post(trx, { kind: 'payout', reference: payout.id, at: now, bakerId, lines });
  await ctx.jobs.enqueue(trx, sendPayout, { payoutId: payout.id });
  await announce(trx, [kitchen.userId], ['Earnings']);
  return payout;
}

/** Pays every baker who can be paid. Call it outside a transaction. */
export async function runPayouts(ctx: Context): Promise<{ count: number; totalMinor: number }> {
  const kitchens = await ctx.db
    .selectFrom('bakers')
    .innerJoin('cities', 'cities.id', 'cityId')
    .select(['bakers.id', 'status', 'payoutRef', 'payoutsHeldUntil', 'timeZone'])
    .execute();
  const unheldIds = kitchens.filter(kitchen => !holdOn(kitchen, ctx.clock.now())).map(({ id }) => id);
  const owed = await ctx.db
    .selectFrom('kitchenTotals')
    .select('bakerId')
    .where('account', '=', 'baker_payable')
    .where(sql<boolean>`baker_id = any(${unheldIds}::uuid[])`)
    .groupBy('bakerId')
    .having(eb => eb.fn.sum('amountMinor'), '<=', -MIN_PAYOUT_MINOR)
    .execute();
  const run = { count: 0, totalMinor: 0 };
  for (const { bakerId } of owed) {
    const payout = await ctx.db.transaction().execute(trx => startPayout(ctx, trx, bakerId));
    run.count += payout ? 1 : 0;
    run.totalMinor += payout?.amountMinor ?? 0;
  }
  return run;
}

export const payEveryone: Job<null> = {
  name: 'pay everyone',
  run: async ctx => void (await runPayouts(ctx)),
};

export const startDailyRun: Sweep = {
  name: 'start the daily payouts',
  run: ctx =>
    ctx.db.transaction().execute(async trx => {
      const claimed = await trx
        .insertInto('payoutRuns')
        .values({ dueAt: lastPayoutRunAt(ctx.clock.now()) })
        .onConflict(clash => clash.doNothing())
        .returning('dueAt')
        .executeTakeFirst();
      if (claimed) {
        await ctx.jobs.enqueue(trx, payEveryone, null);
      }
    }),
};
