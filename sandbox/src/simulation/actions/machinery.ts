import { MINUTE_MS } from '@homebaker/domain';
import { action, once, type Action } from './action';

const JUMPS_MINUTES = [1, 2, 3, 5, 6, 10, 11, 15, 16, 29, 31, 61, 125, 300, 540, 1500];

export const MACHINERY_ACTIONS: Action[] = [
  action('time passes', 7, once, async ({ site, dice }) => {
    site.sandbox.time.advance(dice.pick(JUMPS_MINUTES) * MINUTE_MS);
    // Otherwise the next requests arrive before the sweeps have caught up.
    if (dice.chance(0.85)) {
      await site.runSweepsAndJobs();
    }
  }),
  action(
    'workers run',
    5,
    ({ books }) => (books.jobs.some(({ queue }) => queue === 'work') ? once() : []),
    ({ site }) => site.runJobs(),
  ),
  action(
    'server restarts',
    1,
    ({ dice }) => (dice.chance(0.25) ? once() : []),
    ({ site }) => site.restart(),
  ),
];
