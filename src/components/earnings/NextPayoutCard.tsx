import { formatDay } from '@homebaker/domain';
import type { Earnings } from '@homebaker/domain/contract';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useMoney } from '../../hooks/useMoney';
import { useNow } from '../../hooks/useNow';
import { useEarningsQuery } from '../../stores/kitchenApi';
import { Card } from '../ui/Card';
import { Row, Stack } from '../ui/Layout';
import { Text } from '../ui/Text';
import { SmallChart } from './WeeklyChart';

export const payableLabel = ({ nextPayoutAt, timeZone }: Earnings, now: number): string =>
  nextPayoutAt
    ? `Next payout, ${formatDay(nextPayoutAt, timeZone, now).replace(/^To/, 'to')}`
    : 'Ready to pay out';

export function NextPayoutCard() {
  const navigation = useAppNavigation();
  const money = useMoney();
  const now = useNow();
  const { data: earnings } = useEarningsQuery();
  return earnings ? (
    <Card onPress={() => navigation.navigate('Kitchen', { screen: 'Earnings' })}>
      <Row>
        <Stack grow gap="none">
          <Text variant="small" colour="quiet">
            {earnings.nextPayoutAt ? payableLabel(earnings, now) : 'Earned and not yet paid'}
          </Text>
          <Text variant="figure">
            {money.price(earnings.payableMinor + (earnings.nextPayoutAt ? 0 : earnings.heldMinor))}
          </Text>
        </Stack>
        <SmallChart weeks={earnings.weeks} />
      </Row>
    </Card>
  ) : null;
}
