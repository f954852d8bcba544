import type { Feature } from '../platform/feature';
import { charge } from '../providers/paystack/charges';
import { endHolds } from './holds';
import { routes } from './routes';
import { pollPayments, settleCharge } from './settlement';

export const checkout: Feature = {
  routes,
  sweeps: [pollPayments, endHolds],
  paystackEvents: { 'charge.success': (ctx, data) => settleCharge(ctx, charge.parse(data)) },
};
