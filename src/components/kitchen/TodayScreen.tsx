import ChefHat from 'lucide-react-native/icons/chef-hat';
import { formatSlot } from '../../helpers/format';
import { useMoney } from '../../hooks/useMoney';
import { useNow } from '../../hooks/useNow';
import { useKitchenOrdersInfiniteQuery } from '../../stores/kitchenOrdersApi';
import { OrderItemRow } from '../orders/OrderItemRow';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { Fact } from '../ui/Fact';
import { PagedList } from '../ui/PagedList';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { NextStep } from './NextStep';

export default function TodayScreen() {
  const money = useMoney();
  const now = useNow();
  const orders = useKitchenOrdersInfiniteQuery({ query: { when: 'active' } });
  return (
    <Screen title="Today" scroll={false}>
      <PagedList
        query={orders}
        empty={
          <EmptyState icon={ChefHat} title="Nothing to bake" body="New orders appear here as they arrive." />
        }
        renderItem={order => (
          <Card highlighted={order.status === 'placed'} testID={`order-${order.id}`}>
            <Text variant="strong">{formatSlot(order, now)}</Text>
            {order.items.map((item, index) => (
              <OrderItemRow key={index} item={item} />
            ))}
            <Fact label="You earn" value={money.price(order.earningsMinor)} />
            <NextStep order={order} />
          </Card>
        )}
      />
    </Screen>
  );
}
