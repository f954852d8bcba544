import { formatCode, formatTime } from '@homebaker/domain';
import { dotted, formatSlot, ORDER_STATUS_LABELS } from '../../helpers/format';
import type { ScreenProps } from '../../helpers/routes';
import { useAction } from '../../hooks/useAction';
import { useNow } from '../../hooks/useNow';
import { openPaymentPage } from '../../services/paymentPage';
import { usePayOrderMutation } from '../../stores/checkoutApi';
import { useOrderQuery } from '../../stores/ordersApi';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Fact } from '../ui/Fact';
import { Loaded } from '../ui/Loaded';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { OrderItemRow } from './OrderItemRow';
import { OrderStatusBadge } from './OrderStatusBadge';

export default function OrderScreen({
  route: {
    params: { id },
  },
}: ScreenProps<'Order'>) {
  const now = useNow();
  const query = useOrderQuery({ params: { id } });
  const [payOrder] = usePayOrderMutation();
  const pay = useAction(async () => {
    const { authorizationUrl } = await payOrder({ params: { id }, body: {} }).unwrap();
    return authorizationUrl && openPaymentPage(authorizationUrl);
  });
  return (
    <Screen
      title={`Order ${query.data?.number ?? ''}`}
      onRefresh={query.refetch}
      footer={
        query.data?.status === 'pending_payment' && (
          <Button label="Pay now" busy={pay.busy} onPress={pay.run} />
        )
      }
    >
      <Loaded query={query}>
        {order => (
          <>
            <OrderStatusBadge status={order.status} />
            <Text colour="quiet">{dotted(formatSlot(order, now), order.area)}</Text>
            {order.items.map((item, index) => (
              <OrderItemRow key={index} item={item} />
            ))}
            {order.pickupCode && (
              <Text variant="figure" testID="pickup-code">
                {formatCode(order.pickupCode)}
              </Text>
            )}
            <Card>
              {order.history.map(({ status, at }) => (
                <Fact
                  key={status}
                  label={ORDER_STATUS_LABELS[status]}
                  value={formatTime(at, order.timeZone)}
                />
              ))}
            </Card>
          </>
        )}
      </Loaded>
    </Screen>
  );
}
