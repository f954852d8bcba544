import { BAKER_STATUSES, plural, type BakerStatus } from '@homebaker/domain';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import { useState } from 'react';
import { formatRating } from '../../helpers/format';
import { BAKER_STATUS_LABELS } from '../../helpers/operatorWords';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useMarketTime } from '../../hooks/useConsole';
import { useMoney } from '../../hooks/useMoney';
import { operatorPeopleApi } from '../../stores/operatorPeopleApi';
import { Chips, type Option } from '../ui/Chips';
import { EmptyState } from '../ui/EmptyState';
import { BakerStatusBadge } from './BakerDecisions';
import { ConsoleScreen } from './ConsoleScreen';
import { Decision } from './Decision';
import { SearchBox } from './SearchBox';
import { PagedTable, TwoLines } from './Table';

const FILTERS: Option<BakerStatus | ''>[] = [
  { value: '', label: 'All' },
  ...BAKER_STATUSES.map(value => ({ value, label: BAKER_STATUS_LABELS[value] })),
];

function PayNow() {
  const money = useMoney();
  const [runPayouts] = operatorPeopleApi.useRunPayoutsMutation();
  return (
    <Decision
      compact
      label="Pay now"
      spokenLabel="Pay now: every baker"
      question="Pay bakers now?"
      effect="Every payable balance goes out by Paystack, as it does once a day. Balances on hold stay where they are."
      confirm="Send payouts"
      act={() => runPayouts().unwrap()}
      done={({ count, totalMinor }) =>
        count === 0
          ? 'Nobody is due a payout'
          : `${money.exact(totalMinor)} is on its way to ${plural(count, 'baker')}`
      }
    />
  );
}

export default function BakersScreen() {
  const { navigate } = useAppNavigation();
  const { stamp } = useMarketTime();
  const [q, setQ] = useState('');
  const [status, setStatus] = useState<BakerStatus | ''>('');
  const bakers = operatorPeopleApi.useManagedBakersInfiniteQuery({
    query: { q, status: status || undefined },
  });
  return (
    <ConsoleScreen section="OperatorBakers" title="Bakers" isRoot actions={<PayNow />}>
      <SearchBox label="Kitchen, e-mail or phone" onSearch={setQ} />
      <Chips scroll label="Status" options={FILTERS} selected={status} onPress={setStatus} />
      <PagedTable
        query={bakers}
        onOpen={({ id }) => navigate('OperatorBaker', { id })}
        columns={[
          {
            title: 'Kitchen',
            share: 2,
            render: baker => <TwoLines main={baker.kitchenName} detail={baker.email} />,
          },
          { title: 'Status', share: 1.3, render: baker => <BakerStatusBadge status={baker.status} /> },
          { title: 'Area', share: 1.4, render: baker => `${baker.pickupArea}, ${baker.cityName}` },
          { title: 'Rating', render: baker => formatRating(baker.ratingAvg, baker.ratingCount) },
          { title: 'Applied', share: 1.3, render: baker => stamp(baker.createdAt) },
        ]}
        empty={
          <EmptyState
            icon={ChefHat}
            title={q || status ? 'No kitchen matches' : 'Nobody has applied yet'}
            body="Bakers apply from Account in the app, once their city has been added."
          />
        }
      />
    </ConsoleScreen>
  );
}
