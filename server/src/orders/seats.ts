import { ORDERS_PER_SLOT, slotState, type SlotWindow } from '@homebaker/domain';
import { loadDiary, type Kitchen } from '../kitchens';
import type { Db } from '../platform/database';
import { conflict } from '../platform/errors';

/**
 * Gives a free place in the slot. The caller holds the kitchen's lock, which is what guards the daily cap;
 * the unique index on seats guards the slot as well.
 */
export async function findSeat(
  trx: Db,
  kitchen: Kitchen,
  window: SlotWindow,
  slotStart: Date,
): Promise<number> {
  const startMs = slotStart.getTime();
  const { schedule, bookings } = await loadDiary(trx, kitchen, { fromMs: startMs, untilMs: startMs });
  const state = slotState(schedule, bookings, window, startMs);
  if (state === 'closed') {
    throw conflict('slot_unavailable', 'That time is no longer available. Please choose another.');
  }
  const taken = bookings.bySlot.has(startMs)
    ? await trx
        .selectFrom('orders')
        .select('seat')
        .where(eb => eb.and({ bakerId: kitchen.id, slotStart }))
        .where('seat', 'is not', null)
        .execute()
    : [];
  const seat = Array.from({ length: ORDERS_PER_SLOT }, (_, index) => index + 1).find(place =>
    taken.every(order => order.seat !== place),
  );
  if (state === 'full' || seat === undefined) {
    throw conflict('slot_full', 'That time has just filled up. Please choose another.');
  }
  return seat;
}
