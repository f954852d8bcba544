import { plural } from '@homebaker/domain';
import type { ManagedCity } from '@homebaker/domain/contract';
import MapPin from 'lucide-react-native/icons/map-pin';
import { formatCommission } from '../../helpers/operatorWords';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useMoney } from '../../hooks/useMoney';
import { operatorMarketApi } from '../../stores/operatorMarketApi';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Row } from '../ui/Layout';
import { Loaded } from '../ui/Loaded';
import { ConsoleScreen } from './ConsoleScreen';
import { Decision } from './Decision';
import { Table, TwoLines } from './Table';

function CityButtons({ city: { id, name, isLive, bakerCount } }: { city: ManagedCity }) {
  const { navigate } = useAppNavigation();
  const [setLive] = operatorMarketApi.useSetCityLiveMutation();
  const words = isLive
    ? {
        label: 'Pause',
        question: `Pause ${name}?`,
        effect: 'Buyers there can no longer browse or order. Orders already placed go ahead.',
        confirm: `Pause ${name}`,
        done: `${name} is paused`,
      }
    : {
        label: 'Go live',
        question: `Open ${name} to buyers?`,
        effect:
          bakerCount === 0
            ? 'No baker is approved there yet, so buyers will find nothing to order.'
            : `Buyers can order from ${plural(bakerCount, 'approved baker')} at once.`,
        confirm: `Open ${name}`,
        done: `${name} is live`,
      };
  return (
    <Row wrap>
      <Button
        compact
        variant="secondary"
        label="Edit"
        spokenLabel={`Edit ${name}`}
        onPress={() => navigate('OperatorCity', { id })}
      />
      <Decision
        compact
        {...words}
        spokenLabel={`${words.label}: ${name}`}
        act={() => setLive({ params: { id }, body: { isLive: !isLive } }).unwrap()}
      />
    </Row>
  );
}

export default function CitiesScreen() {
  const { navigate } = useAppNavigation();
  const money = useMoney();
  const cities = operatorMarketApi.useManagedCitiesQuery();
  return (
    <ConsoleScreen
      section="OperatorCities"
      title="Cities"
      isRoot
      actions={<Button compact label="Add a city" onPress={() => navigate('OperatorCity')} />}
    >
      <Loaded query={cities}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState icon={MapPin} title="No city yet" body="Add one, and bakers there can apply." />
          ) : (
            <Table
              items={items}
              columns={[
                {
                  title: 'City',
                  share: 1.4,
                  render: city => (
                    <TwoLines main={city.name} detail={`${city.radiusKm} km around its centre`} />
                  ),
                },
                {
                  title: 'Status',
                  render: city => (
                    <Badge
                      label={city.isLive ? 'Live' : 'Not live'}
                      tone={city.isLive ? 'good' : 'neutral'}
                    />
                  ),
                },
                {
                  title: 'Delivery',
                  share: 1.5,
                  render: city =>
                    `${money.price(city.baseFeeMinor)} + ${money.price(city.perKmFeeMinor)} a km`,
                },
                { title: 'Commission', render: city => formatCommission(city.commissionBasisPoints) },
                { title: 'Bakers', share: 0.6, render: city => String(city.bakerCount) },
                { title: '', share: 1.3, numeric: true, render: city => <CityButtons city={city} /> },
              ]}
            />
          )
        }
      </Loaded>
    </ConsoleScreen>
  );
}
