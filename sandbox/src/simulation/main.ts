import { parseArgs } from 'node:util';
import { sql } from 'kysely';
import { z } from 'zod';
import { openScratchDatabase } from '../scratchDatabase';
import { MOVES } from './reckoning';
import { ACTIONS, Breach, settle, wander, type Step } from './run';
import { openWorld } from './world';

/** The checker reads everything after every step, so many short worlds are far quicker than a long one. */
const STEPS_A_SEED = 500;

const USAGE = `Usage: npm run simulate -- [--seed N] [--steps N] [--trace]

Each seed is a new market that runs for up to ${STEPS_A_SEED} steps and then settles. More steps go on to the next seeds.
It runs in memory, or in a new database on the PostgreSQL at TEST_DATABASE_URL.`;

const options = z.object({
  seed: z.coerce.number().int().min(0).default(1),
  steps: z.coerce.number().int().min(1).default(STEPS_A_SEED),
  trace: z.boolean().default(false),
});

function readOptions(): z.output<typeof options> {
  try {
    const flags = {
      seed: { type: 'string' },
      steps: { type: 'string' },
      trace: { type: 'boolean' },
    } as const;
    return options.parse(parseArgs({ options: flags }).values);
  } catch (error) {
    console.error(`${error instanceof z.ZodError ? z.prettifyError(error) : String(error)}\n\n${USAGE}`);
    process.exit(2);
  }
}

const lineOf = ({ action, target, outcome, detail }: Step, index: number): string =>
  `${index + 1}. ${action}${target && ` (${target})`}: ${outcome}; ${detail}`;

const { seed: firstSeed, steps: allSteps, trace: showsTrace } = readOptions();
const scratch = await openScratchDatabase(process.env.TEST_DATABASE_URL);
const outcomes = new Map(ACTIONS.map(({ name }) => [name, new Map<string, number>()]));
const unseenMoves = new Set(MOVES);
const totals = { seeds: 0, failures: 0, checked: 0, orders: 0 };

async function runSeed(seed: number, steps: number): Promise<void> {
  await scratch.reset();
  await sql`vacuum`.execute(scratch.database.db);
  const world = await openWorld(scratch.database, seed);
  const trace: Step[] = [];
  let verdict = `${steps} steps, settled`;
  try {
    await wander(world, steps, trace);
    await settle(world, trace);
  } catch (error) {
    totals.failures++;
    const cause = error instanceof Error ? error[error instanceof Breach ? 'message' : 'stack'] : error;
    verdict = `FAILED after step ${trace.length}\n${cause}\nReplay: npm run simulate -- --seed ${seed} --steps ${steps} --trace`;
  }
  await world.site.close();
  console.log([...(showsTrace ? trace.map(lineOf) : []), `Seed ${seed}: ${verdict}`].join('\n'));

  for (const { action, outcome } of trace) {
    const counts = outcomes.get(action);
    counts?.set(outcome, (counts.get(outcome) ?? 0) + 1);
  }
  world.books.orders.flatMap(order => order.moves).forEach(move => unseenMoves.delete(move));
  totals.checked += trace.length;
  totals.orders += world.books.orders.length;
}

// Ctrl-C lets the seed finish, so that the totals are printed and the database is dropped.
let isStopping = false;
process.on('SIGINT', () => (isStopping = true));

try {
  for (; !isStopping && totals.seeds * STEPS_A_SEED < allSteps; totals.seeds++) {
    await runSeed(firstSeed + totals.seeds, Math.min(STEPS_A_SEED, allSteps - totals.seeds * STEPS_A_SEED));
  }
} finally {
  await scratch.discard();
}

console.log();
for (const [name, counts] of outcomes) {
  console.log(
    `${name}: ${[...counts].map(([outcome, count]) => `${count} ${outcome}`).join(', ') || 'never'}`,
  );
}
console.log(`
Lifecycle moves not reached: ${[...unseenMoves].join(', ') || 'none'}
${totals.seeds - totals.failures} of ${totals.seeds} seeds passed: ${totals.orders} orders, and ${totals.checked} steps checked with those of settling.`);
process.exitCode = totals.failures > 0 ? 1 : 0;
