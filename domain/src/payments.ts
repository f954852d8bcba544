import type { PaymentMethod } from './market';

export const PAYMENT_METHOD_LABELS: Record<PaymentMethod, string> = {
  card: 'Card',
  bank_transfer: 'Bank transfer',
  ussd: 'USSD',
  mobile_money: 'Mobile money',
  eft: 'Instant EFT',
  qr: 'Scan to pay',
};

/** How the attempts to pay for an order stand while none has succeeded. */
export const PAYMENT_PROGRESS = ['not_started', 'in_progress', 'declined'] as const;
export type PaymentProgress = (typeof PAYMENT_PROGRESS)[number];

export const SURPRISE_NEEDS_PHONE = 'Add your number, so that the baker can call you first.';
