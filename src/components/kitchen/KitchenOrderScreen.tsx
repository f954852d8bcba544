import { canRunLate, isFinal } from '@homebaker/domain';
import type { KitchenOrder } from '@homebaker/domain/contract';
import { formatSlot, formatWhen } from '../../helpers/format';
import type { ScreenProps } from '../../helpers/routes';
import { useKitchenOrder } from '../../hooks/useKitchen';
import { useMoney } from '../../hooks/useMoney';
import { useNow } from '../../hooks/useNow';
import { OrderDesign } from '../designs/OrderDesign';
import { DisputePanel } from '../disputes/DisputePanel';
import { OrderStatusBadge } from '../orders/OrderStatusBadge';
import { SlotChange } from '../orders/SlotChange';
import { Timeline } from '../orders/Timeline';
import { Card } from '../ui/Card';
import { Fact } from '../ui/Fact';
import { Row, Stack } from '../ui/Layout';
import { Loaded } from '../ui/Loaded';
import { Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { HandoverCard } from './HandoverCard';
import { MakingNotes } from './MakingNotes';
import { NextStep, nextStepOf } from './NextStep';
import { AnswerCountdown } from './OrderFlags';
import { ReadyPhoto } from './ReadyPhoto';
import { RunningLate } from './RunningLate';
import { TurnDown } from './TurnDown';

function MoneyCard({ order }: { order: KitchenOrder }) {
  const money = useMoney();
  return (
    <Card>
      <Fact label="Your prices" value={money.exact(order.subtotalMinor)} />
      {order.deliveryFeeMinor > 0 && (
        <Fact label="Delivery fee" value={money.exact(order.deliveryFeeMinor)} />
      )}
      <Fact
        label={isFinal(order.status) ? 'Commission and refunds' : 'Commission'}
        value={money.exact(order.earningsMinor - order.totalMinor)}
      />
      <Fact
        strong
        label={isFinal(order.status) ? 'You earned' : 'You earn'}
        value={money.exact(order.earningsMinor)}
      />
    </Card>
  );
}

export default function KitchenOrderScreen({ route }: ScreenProps<'KitchenOrder'>) {
  const now = useNow();
  const query = useKitchenOrder(route.params.id);
  const loaded = query.data;
  return (
    <Screen
      title={loaded ? `Order ${loaded.number}` : 'Order'}
      onRefresh={query.refetch}
      footer={
        loaded &&
        nextStepOf(loaded) && (
          <Row>
            {loaded.actions.includes('decline') && <TurnDown order={loaded} action="decline" />}
            <NextStep order={loaded} />
          </Row>
        )
      }
    >
      <Loaded query={query}>
        {order => (
          <>
            <Stack gap="xs">
              <Row spread>
                <OrderStatusBadge status={order.status} />
                <AnswerCountdown order={order} />
              </Row>
              <Text variant="title">{formatSlot(order, now)}</Text>
            </Stack>
            {order.status === 'accepted' && !nextStepOf(order) && (
              <Notice>{`Baking opens ${formatWhen(order.bakingOpensAt, order.timeZone, now)}.`}</Notice>
            )}
            <DisputePanel orderId={order.id} side="baker" />
            <Card>
              <MakingNotes order={order} />
            </Card>
            <OrderDesign order={order} />
            <ReadyPhoto order={order} />
            <HandoverCard order={order} />
            <SlotChange orderId={order.id} />
            {canRunLate(order.status) && <RunningLate order={order} />}
            <MoneyCard order={order} />
            <Timeline order={order} />
            {order.status !== 'placed' && order.actions.includes('call_off') && (
              <TurnDown order={order} action="call_off" />
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
