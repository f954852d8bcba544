import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { dotted, formatSlot } from '../../helpers/format';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useNow } from '../../hooks/useNow';
import { useOrdersInfiniteQuery } from '../../stores/ordersApi';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { PagedList } from '../ui/PagedList';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { OrderItemRow } from './OrderItemRow';
import { OrderStatusBadge } from './OrderStatusBadge';

export default function OrdersScreen() {
  const navigation = useAppNavigation();
  const now = useNow();
  const orders = useOrdersInfiniteQuery({ query: {} });
  return (
    <Screen title="Orders" scroll={false}>
      <PagedList
        query={orders}
        empty={
          <EmptyState
            icon={ReceiptText}
            title="Your orders will appear here"
            action={{ label: 'Find a cake', run: () => navigation.navigate('Buyer', { screen: 'Home' }) }}
          />
        }
        renderItem={order => (
          <Card onPress={() => navigation.navigate('Order', { id: order.id })}>
            <OrderStatusBadge status={order.status} />
            {order.items.map((item, index) => (
              <OrderItemRow key={index} item={item} />
            ))}
            <Text variant="small" colour="quiet">
              {dotted(order.kitchenName, formatSlot(order, now))}
            </Text>
          </Card>
        )}
      />
    </Screen>
  );
}
