import { liveCities } from '../../places';
import type { Context } from '../../platform/context';
import { readCatalogue } from './catalogue';
import { Market } from './market';
import { readKitchens } from './rows';

/** The triggers' channel. A message is `all`, `catalogue` or a baker's id. */
const CHANNEL = 'market';
const GATHER_MS = 50;

export interface MarketFollower {
  current(): Promise<Market>;
  stop(): Promise<void>;
}

async function readMarket({ db, clock }: Context): Promise<Market> {
  const [kitchens, cities, catalogue] = await Promise.all([
    readKitchens(db, clock.now()),
    liveCities(db),
    readCatalogue(db),
  ]);
  const market = new Market(cities, catalogue);
  kitchens.forEach(kitchen => market.add(kitchen));
  return market;
}

async function refresh({ db, clock }: Context, market: Market, changes: Set<string>): Promise<Market> {
  const bakerIds = [...changes].filter(change => change !== 'catalogue');
  const kitchens = bakerIds.length > 0 ? await readKitchens(db, clock.now(), bakerIds) : [];
  if (changes.has('catalogue')) {
    market.catalogue = await readCatalogue(db);
  }
  bakerIds.forEach(bakerId => market.remove(bakerId));
  kitchens.forEach(kitchen => market.add(kitchen));
  return market;
}

/** Keeps a `Market` in step with the database. It starts loading at once, without holding up the server's start. */
export async function followMarket(ctx: Context): Promise<MarketFollower> {
  let market: Market | undefined;
  let pending = new Set<string>();
  let lastTurn: Promise<unknown> = Promise.resolve();
  let timer: NodeJS.Timeout | undefined;
  let isChecking = false;
  let isStopped = false;

  async function applyPending(): Promise<Market> {
    const changes = pending;
    pending = new Set();
    try {
      market = await (market && !changes.has('all') ? refresh(ctx, market, changes) : readMarket(ctx));
      return market;
    } catch (error) {
      changes.forEach(change => pending.add(change));
      throw error;
    }
  }

  /** One at a time, so that an older reading never lands on a newer one. */
  function takeTurn(): Promise<Market> {
    const turn = lastTurn.then(applyPending);
    lastTurn = turn.catch((err: unknown) => ctx.log.warn({ err }, 'could not refresh the market'));
    return turn;
  }

  function note(change: string): void {
    pending.add(change);
    timer ??= setTimeout(() => {
      timer = undefined;
      if (!isStopped) {
        void takeTurn();
      }
    }, GATHER_MS).unref();
  }

  await ctx.bus.listen(CHANNEL, note, () => note('all'));
  void takeTurn();

  return {
    // A request on its own sees every earlier commit. In a crowd one request checks for all and the rest do
    // not wait, so the database is asked once at a time and they are at most one check behind.
    async current() {
      if (market && isChecking) {
        return market;
      }
      isChecking = true;
      try {
        await ctx.bus.caughtUp();
        return await takeTurn();
      } catch (error) {
        if (market) {
          return market;
        }
        throw error;
      } finally {
        isChecking = false;
      }
    },
    async stop() {
      isStopped = true;
      await lastTurn;
    },
  };
}
