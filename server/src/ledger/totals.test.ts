import { DRIFTED_TOTALS } from '@homebaker/sandbox/simulation/recounts';
import { onPostgres, openBakery } from '@homebaker/sandbox/testing';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { owedMinor, post } from '.';

const drifted = async db => (await sql.raw(DRIFTED_TOTALS).execute(db)).rows;

async function openBooks() {
  const bakery = await openBakery();
  const baker = await bakery.baker();
  const bakerId = baker.kitchenId;
  const earn = (db, reference, minor, at = bakery.ctx.clock.now()) =>
    post(db, {
      kind: 'earnings',
      reference,
      at,
      bakerId,
      lines: { escrow: minor + 10, commission: -10, baker_payable: -minor },
    });
  return { db: bakery.db, baker, earn, owed: db => owedMinor(db, 'baker_payable', { bakerId }) };
}

test('a balance shows its own transaction’s entries, and loses them with it', async () => {
  const { db, earn, owed } = await openBooks();
  await earn(db, 'kept', 100);
  const trx = await db.startTransaction().execute();
  await earn(trx, 'undone', 20);
  expect(await owed(trx)).toBe(120);
  await trx.rollback().execute();
  expect(await owed(db)).toBe(100);
  expect(await drifted(db)).toEqual([]);
});

test.runIf(onPostgres)('a posting does not wait for another that holds the same totals', async () => {
  const { db, earn, owed } = await openBooks();
  await earn(db, 'first', 100);
  const slow = await db.startTransaction().execute();
  await earn(slow, 'slow', 20);
  await earn(db, 'quick', 3);
  expect(await owed(db)).toBe(103);
  await slow.commit().execute();
  await Promise.all(Array.from({ length: 50 }, (_, index) => earn(db, `crowd ${index}`, 1000)));
  expect(await owed(db)).toBe(50_123);
  expect(await drifted(db)).toEqual([]);
});

test('a statement from a day, by the kitchen’s clock, carries on from the balance before it', async () => {
  const { db, baker, earn } = await openBooks();
  await earn(db, 'before', 10_000, new Date('2027-02-09T22:59Z'));
  await earn(db, 'after', 2500, new Date('2027-02-09T23:00Z'));
  const { body } = await baker.get('/kitchen/statement?from=2027-02-10');
  expect(String(body).trim().split('\n').slice(1)).toEqual([
    '2027-02-10 00:00,Earnings after commission,,,after,25.00,125.00,NGN',
  ]);
});
