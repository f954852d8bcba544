import type { Feature } from '../platform/feature';
import { paystackSettings } from '../providers/paystack/client';
import { onRefundEvent, sendRefund } from './refundDelivery';
import { webhookRoutes } from './webhook';

export { refundableMinor, startRefund } from './refunds';
export type { PaymentRow, RefundRow } from './tables';

export const payments: Feature = {
  settings: [paystackSettings],
  routes: webhookRoutes,
  jobs: [sendRefund],
  paystackEvents: {
    'refund.processed': onRefundEvent,
    'refund.failed': onRefundEvent,
    'refund.needs-attention': onRefundEvent,
  },
};
