import type { OrderStatus } from '@homebaker/domain';
import { ORDER_STATUS_LABELS } from '../../helpers/format';
import { Badge } from '../ui/Badge';
import type { Tone } from '../ui/theme';

const TONES: Partial<Record<OrderStatus, Tone>> = {
  pending_payment: 'warning',
  placed: 'warning',
  declined: 'neutral',
  cancelled: 'neutral',
  refunded: 'neutral',
};

export function OrderStatusBadge({ status }: { status: OrderStatus }) {
  return <Badge label={ORDER_STATUS_LABELS[status]} tone={TONES[status]} />;
}
