import { formatDateTime } from '@homebaker/domain';
import type { Kitchen } from '../kitchens';

/** Why nothing may be sent to this kitchen now, or null. */
export function holdOn(
  kitchen: Pick<Kitchen, 'status' | 'payoutRef' | 'payoutsHeldUntil' | 'timeZone'>,
  now: Date,
): string | null {
  if (kitchen.status === 'suspended') {
    return 'Payouts are held while the kitchen is suspended.';
  }
  if (!kitchen.payoutRef) {
    return 'Payouts start once the kitchen has a bank account.';
  }
  return kitchen.payoutsHeldUntil && kitchen.payoutsHeldUntil > now
    ? `The bank account changed, so payouts are held until ${formatDateTime(kitchen.payoutsHeldUntil, kitchen.timeZone)}.`
    : null;
}

export const destinationOf = ({ bankAccount }: Kitchen): string =>
  bankAccount ? `${bankAccount.bankName} ••${bankAccount.lastDigits}` : 'your bank';
