import { openBakery } from '@homebaker/sandbox/testing';
import { expect, test } from 'vitest';
import { runPayouts } from '.';
import { post } from '../ledger';

test('racing runs pay each of more kitchens than a batch holds her own balance, once', async () => {
  const bakery = await openBakery();
  const payoutRef = bakery.sandbox.transfers.addRecipient('0123456789');
  const owed = {};
  for (let index = 0; index < 110; index++) {
    const isHeld = index % 50 === 0;
    const { kitchenId: bakerId } = await bakery.baker(isHeld ? {} : { payoutRef });
    const minor = 1_000_000 + index;
    const lines = { escrow: minor, baker_payable: -minor };
    await post(bakery.db, { kind: 'earnings', reference: bakerId, at: new Date(), bakerId, lines });
    Object.assign(owed, !isHeld && { [bakerId]: minor });
  }
  const runs = await Promise.all([runPayouts(bakery.ctx), runPayouts(bakery.ctx)]);
  const payouts = await bakery.rows('payouts');
  expect([runs[0].count + runs[1].count, payouts.length]).toEqual([107, 107]);
  expect(Object.fromEntries(payouts.map(payout => [payout.bakerId, payout.amountMinor]))).toEqual(owed);
  const queued = await bakery.db.selectFrom('pgboss.job').select('data').execute();
  expect(queued.map(job => job.data.payload.payoutId).sort()).toEqual(payouts.map(({ id }) => id).sort());
});
