import { plural, WEEKDAYS } from '@homebaker/domain';
import type { ManagedBaker } from '@homebaker/domain/contract';
import { capitalise, dotted, formatRating } from '../../helpers/format';
import type { ScreenProps } from '../../helpers/routes';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useMarketTime } from '../../hooks/useConsole';
import { useMoney } from '../../hooks/useMoney';
import { operatorPeopleApi } from '../../stores/operatorPeopleApi';
import { PhotoStrip } from '../photos/PhotoStrip';
import { PinMap } from '../places/PinMap';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Fact } from '../ui/Fact';
import { Row } from '../ui/Layout';
import { Loaded } from '../ui/Loaded';
import { Notice } from '../ui/Notice';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { BakerDecisions, BakerStatusBadge } from './BakerDecisions';
import { Columns } from './Columns';
import { ConsoleScreen } from './ConsoleScreen';
import { Decision, reasonField } from './Decision';

function Application({ baker }: { baker: ManagedBaker }) {
  const { stamp } = useMarketTime();
  const { exactAddress } = baker;
  return (
    <>
      <Section title="Her kitchen">
        <Card>
          <Text colour={baker.story ? 'text' : 'quiet'}>{baker.story || 'She wrote nothing about it.'}</Text>
          <PhotoStrip photos={baker.photos} size={120} />
          <Fact label="Name" value={baker.name || 'Not given'} />
          <Fact label="E-mail" value={baker.email ?? 'Account deleted'} />
          <Fact label="Phone" value={baker.phone} />
          <Fact label="Applied" value={stamp(baker.createdAt)} />
          <Fact label="Rating" value={formatRating(baker.ratingAvg, baker.ratingCount)} />
          <Fact label="Listings on" value={String(baker.listingCount)} />
        </Card>
      </Section>
      <Section title="Where">
        <Card>
          {exactAddress && <Fact label="Address" value={dotted(exactAddress.line, exactAddress.notes)} />}
          <Fact label="Buyers see" value={`${baker.pickupArea}, ${baker.cityName}`} />
          <Fact
            label="Offers"
            value={dotted(
              baker.offersDelivery && 'Delivery',
              baker.offersPickup && 'Pick-up',
              `within ${baker.radiusKm} km`,
            )}
          />
          {exactAddress && <PinMap value={exactAddress} radiusKm={baker.radiusKm} />}
        </Card>
      </Section>
    </>
  );
}

function Hours({ baker }: { baker: ManagedBaker }) {
  return (
    <Section title="When">
      <Card>
        {WEEKDAYS.map(day => (
          <Fact
            key={day}
            label={capitalise(day)}
            value={baker.hours[day].map(({ open, close }) => `${open}–${close}`).join(', ') || 'Closed'}
          />
        ))}
        <Fact label="Notice needed" value={plural(baker.leadTimeHours, 'hour')} />
        {baker.dailyCap !== null && <Fact label="Orders a day" value={`At most ${baker.dailyCap}`} />}
      </Card>
    </Section>
  );
}

function Balance({ baker: { id, bankAccount: bank, heldMinor, payableMinor } }: { baker: ManagedBaker }) {
  const money = useMoney();
  const [settle] = operatorPeopleApi.useSettleBakerBalanceMutation();
  const amount = money.exact(Math.abs(payableMinor));
  return (
    <Section title="Money">
      <Card>
        <Fact label="Bank account" value={bank ? `${bank.bankName} ••${bank.lastDigits}` : 'Not given'} />
        {bank && (
          <Fact
            label={bank.isConfirmed ? 'Holder, says her bank' : 'Holder, as she typed it'}
            value={bank.holderName}
          />
        )}
        <Fact label="Held until orders close" value={money.exact(heldMinor)} />
        <Fact strong label={payableMinor < 0 ? 'She owes' : 'Payable to her'} value={amount} />
        {payableMinor !== 0 && (
          <Decision
            compact
            label="Settle this balance"
            question={`Settle ${amount}?`}
            effect={`This sets her balance to zero and sends no money. Use it once ${payableMinor < 0 ? 'she has paid you, or to write the debt off' : 'you have paid her some other way'}.`}
            field={reasonField('How it was settled')}
            confirm="Record as settled"
            done="Balance settled"
            act={note => settle({ params: { id }, body: { expectedMinor: payableMinor, note } }).unwrap()}
          />
        )}
      </Card>
    </Section>
  );
}

export default function BakerScreen({ route: { params } }: ScreenProps<'OperatorBaker'>) {
  const { push } = useAppNavigation();
  const query = operatorPeopleApi.useManagedBakerQuery({ params });
  return (
    <ConsoleScreen
      section="OperatorBakers"
      title={query.data?.kitchenName ?? 'Baker'}
      footer={query.data && <BakerDecisions baker={query.data} />}
    >
      <Loaded query={query}>
        {baker => (
          <>
            <Row wrap spread>
              <BakerStatusBadge status={baker.status} />
              <Button
                variant="link"
                label="See her orders"
                onPress={() => push('OperatorOrders', { q: baker.email ?? baker.kitchenName })}
              />
            </Row>
            {baker.statusReason ? <Notice tone="warning">{baker.statusReason}</Notice> : null}
            {baker.paused && <Notice>She has paused new orders.</Notice>}
            <Columns
              first={<Application baker={baker} />}
              second={
                <>
                  <Balance baker={baker} />
                  <Hours baker={baker} />
                </>
              }
            />
          </>
        )}
      </Loaded>
    </ConsoleScreen>
  );
}
