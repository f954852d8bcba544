import { changedPriceMinor, plural, readPriceChange } from '@homebaker/domain';
import type { RequestOf } from '@homebaker/domain/contract';
import { useState } from 'react';
import { isListed, unitOf, type Listed } from '../../helpers/listingWords';
import { useAction } from '../../hooks/useAction';
import { useGoBack } from '../../hooks/useAppNavigation';
import { useMoney } from '../../hooks/useMoney';
import { showAlert } from '../../services/alerts';
import { useChangePricesMutation, useShelfQuery } from '../../stores/kitchenApi';
import { Awaiting } from '../kitchen/WithKitchen';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Chips } from '../ui/Chips';
import { Row, Stack } from '../ui/Layout';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';

const TITLE = 'Change all prices';
const COMMON = ['+5', '+10', '+20', '-5', '-10'].map(value => ({
  value,
  label: `${value.replace('-', '−')}%`,
}));

function Prices({ current }: { current: Listed[] }) {
  const money = useMoney();
  const goBack = useGoBack();
  const [changePrices] = useChangePricesMutation();
  const [typed, setTyped] = useState('+10');
  // After a lost reply the prices may already have moved. Pressing again must start from the same ones.
  const [sentFrom, setSentFrom] = useState<Listed[]>();
  const items = sentFrom ?? current;
  const change = readPriceChange(typed);
  const save = useAction(
    async (body: RequestOf<'POST /kitchen/prices'>['body']) => {
      setSentFrom(items);
      await changePrices({ body }).unwrap();
      showAlert({ tone: 'good', title: `${plural(body.seen.length, 'price')} changed` });
      goBack();
    },
    ({ kind }) => {
      setSentFrom(kind === 'price_changed' ? undefined : items);
      return false;
    },
  );
  const seen = items.map(({ id, listing }) => ({ productId: id, priceMinor: listing.priceMinor }));
  return (
    <Screen
      title={TITLE}
      footer={
        <Button
          label={`Change ${plural(items.length, 'price')}`}
          busy={save.busy}
          disabled={!change.ok || items.length === 0}
          onPress={() => change.ok && save.run({ basisPoints: change.value, seen })}
        />
      }
    >
      <Chips scroll label="Common changes" options={COMMON} selected={typed} onPress={setTyped} />
      <TextField
        label="Change, in per cent"
        keyboardType="numbers-and-punctuation"
        hint="Orders already placed keep their prices."
        value={typed}
        error={change.ok ? undefined : change.message}
        onChangeText={setTyped}
      />
      <Card>
        {items.map(item => (
          <Row key={item.id} gap="md">
            <Stack grow gap="none">
              <Text variant="label">{item.name}</Text>
              <Text
                variant="small"
                colour="quiet"
              >{`Now ${money.price(item.listing.priceMinor)} / ${unitOf(item)}`}</Text>
            </Stack>
            {change.ok && (
              <Text variant="strong">
                {money.price(changedPriceMinor(item.listing.priceMinor, change.value))}
              </Text>
            )}
          </Row>
        ))}
      </Card>
    </Screen>
  );
}

export default function PricesScreen() {
  const shelf = useShelfQuery();
  return shelf.data ? (
    <Prices current={shelf.data.items.filter(isListed)} />
  ) : (
    <Awaiting title={TITLE} query={shelf} />
  );
}
