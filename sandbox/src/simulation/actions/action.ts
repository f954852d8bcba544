import { HOUR_MS } from '@homebaker/domain';
import type { Order } from '../books';
import { holdsPlace } from '../reckoning';
import { LEAD_TIME_HOURS } from '../town';
import { nowMs, orderOf, type World } from '../world';

export interface Move {
  /** What it is done to. */
  target: string;
  /** Gives how it ended. */
  run(): Promise<string>;
}

export interface Action {
  name: string;
  /** How likely it is beside the others. */
  weight: number;
  /** What it could be done to now. */
  moves(world: World): Move[];
}

function nameOf(world: World, target: object, index: number): string {
  if ('name' in target) {
    return String(target.name);
  }
  return 'orderId' in target ? orderOf(world, { orderId: String(target.orderId) }).name : `#${index + 1}`;
}

export const action = <Target extends object>(
  name: string,
  weight: number,
  targets: (world: World) => Target[],
  run: (world: World, target: Target) => Promise<{ outcome: string } | void>,
): Action => ({
  name,
  weight,
  moves: world =>
    targets(world).map((target, index) => ({
      target: nameOf(world, target, index),
      run: async () => (await run(world, target))?.outcome ?? 'ok',
    })),
});

export const once = (): object[] => [{ name: '' }];

export const having = <Row extends { status: string }>(rows: Row[], ...statuses: string[]): Row[] =>
  rows.filter(({ status }) => statuses.includes(status));

/** Now and then it gives every order, as for someone who acts on a screen that is out of date. */
export const ordersIn =
  (...statuses: string[]) =>
  ({ books, dice }: World): Order[] =>
    dice.chance(0.06) ? books.orders : having(books.orders, ...statuses);

export const UNDERWAY = ['accepted', 'baking', 'ready', 'out_for_delivery'];

export const iso = (ms: number): string => new Date(ms).toISOString();

const POPULAR_EVERY_MS = 8 * HOUR_MS;

/** Everyone wants the same few hours, so that slots and days fill up. */
export function popularSlot(world: World, bakerId: string): string {
  const earliestMs = nowMs(world) + LEAD_TIME_HOURS * HOUR_MS;
  const booked = world.books.orders.filter(
    order => order.bakerId === bakerId && order.slotMs >= earliestMs && holdsPlace(order),
  );
  if (booked.length > 0 && world.dice.chance(0.7)) {
    return iso(world.dice.pick(booked).slotMs);
  }
  const first = Math.ceil(earliestMs / POPULAR_EVERY_MS);
  return iso((first + world.dice.pick([0, 0, 0, 0, 0, 1, 1, 2, 3, 4, 9])) * POPULAR_EVERY_MS);
}
