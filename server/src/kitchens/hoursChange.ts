import {
  bookingsOf,
  formatDateTime,
  plural,
  scheduleOf,
  slotState,
  type Availability,
} from '@homebaker/domain';
import type { Db } from '../platform/database';
import { conflict } from '../platform/errors';
import type { Kitchen } from './kitchen';

const NAMED_ORDERS = 3;
const ANY_TIME = { fromMs: 0, untilMs: Infinity };

function isOpenFor(availability: Availability): (slotStart: Date) => boolean {
  const schedule = scheduleOf(availability);
  const empty = bookingsOf(schedule, []);
  return slotStart => slotState(schedule, empty, ANY_TIME, slotStart.getTime()) !== 'closed';
}

/** Names the coming orders that new hours or days off would leave outside them. */
export async function refuseStrandedOrders(
  db: Db,
  before: Kitchen,
  wanted: Availability,
  now: Date,
): Promise<void> {
  const coming = await db
    .selectFrom('orders')
    .select(['number', 'slotStart'])
    .where('bakerId', '=', before.id)
    .where('slotStart', '>', now)
    .where('seat', 'is not', null)
    .where('status', '!=', 'completed')
    .orderBy('slotStart')
    .execute();
  const [wasOpen, willBeOpen] = [isOpenFor(before), isOpenFor(wanted)];
  const stranded = coming.filter(({ slotStart }) => wasOpen(slotStart) && !willBeOpen(slotStart));
  if (stranded.length > 0) {
    const times = stranded
      .slice(0, NAMED_ORDERS)
      .map(order => formatDateTime(order.slotStart, before.timeZone));
    const more = stranded.length > NAMED_ORDERS ? ' and later' : '';
    throw conflict(
      'orders_affected',
      `You have ${plural(stranded.length, 'order')} in the time you are closing: ${times.join('; ')}${more}. Orders already taken stay, and you still need to make them.`,
    );
  }
}
