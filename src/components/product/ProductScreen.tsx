import {
  formatServings,
  formatWeight,
  linePriceMinor,
  MAX_CATALOGUE_GRAMS,
  plural,
  takesWeight,
  WEIGHT_STEP_GRAMS,
} from '@homebaker/domain';
import type { Offer } from '@homebaker/domain/contract';
import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { dotted, formatRating, formatWhen } from '../../helpers/format';
import type { ScreenProps } from '../../helpers/routes';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDestination } from '../../hooks/useDestination';
import { useMoney } from '../../hooks/useMoney';
import { useNow } from '../../hooks/useNow';
import { useAppDispatch } from '../../hooks/useStore';
import { cartStarted } from '../../stores/cart';
import { useOffersQuery, useProductQuery } from '../../stores/discoveryApi';
import { Avatar } from '../ui/Avatar';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Row, Stack } from '../ui/Layout';
import { LiveDrawing } from '../ui/LiveDrawing';
import { Loaded } from '../ui/Loaded';
import { Screen } from '../ui/Screen';
import { Section } from '../ui/Section';
import { Select } from '../ui/Select';
import { Stepper } from '../ui/Stepper';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';

export default function ProductScreen({ route: { params } }: ScreenProps<'Product'>) {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const destination = useDestination();
  const money = useMoney();
  const now = useNow();
  const product = useProductQuery({ params });
  const offers = useOffersQuery(
    destination ? { params, query: { lat: destination.lat, lng: destination.lng } } : skipToken,
  );
  const [grams, setGrams] = useState(1000);
  const [flavour, setFlavour] = useState<string | null>(null);
  const [message, setMessage] = useState('');
  const [bakerId, setBakerId] = useState<string>();

  const amount = { weightGrams: product.data?.soldBy === 'weight' ? grams : null, tiers: 1, quantity: 1 };
  const able = offers.data?.items.filter(offer => takesWeight(offer, grams)) ?? [];
  const chosen = able.find(offer => offer.bakerId === bakerId) ?? able[0];
  const priceOf = (offer: Offer): string =>
    money.price(linePriceMinor(offer.pricePerKgMinor ?? offer.priceMinor, amount));

  function add({ listingId }: Offer): void {
    dispatch(
      cartStarted({
        kitchen: null,
        listings: {},
        preselect: null,
        lines: [{ ...amount, listingId, flavour, shape: null, eggless: false, message }],
      }),
    );
    navigation.navigate('Checkout');
  }
  return (
    <Screen
      title=""
      footer={chosen && <Button label={`Add · ${priceOf(chosen)}`} onPress={() => add(chosen)} />}
    >
      <Loaded query={product}>
        {({ name, description, drawing, flavours }) => (
          <>
            <LiveDrawing drawing={drawing} message={message} label={name} height={230} />
            <Text variant="title">{name}</Text>
            <Text colour="quiet">{description}</Text>
            {amount.weightGrams && (
              <Card>
                <Stepper
                  noun="weight"
                  value={grams}
                  min={WEIGHT_STEP_GRAMS}
                  max={MAX_CATALOGUE_GRAMS}
                  step={WEIGHT_STEP_GRAMS}
                  onChange={setGrams}
                >
                  <Text variant="strong">{formatWeight(grams)}</Text>
                  <Text variant="small" colour="quiet">
                    Serves about {formatServings(grams)}
                  </Text>
                </Stepper>
                <Select
                  label="Flavour"
                  options={flavours.map(value => ({ value, label: value }))}
                  value={flavour ?? flavours[0]}
                  onChange={setFlavour}
                />
                <TextField
                  label="Message on the cake"
                  maxCharacters={40}
                  value={message}
                  onChangeText={setMessage}
                />
              </Card>
            )}
            <Loaded query={offers}>
              {({ timeZone }) => (
                <Section title={`${plural(able.length, 'baker')} near you`}>
                  {able.map(offer => (
                    <Card
                      key={offer.bakerId}
                      selected={offer === chosen}
                      onPress={() => setBakerId(offer.bakerId)}
                    >
                      <Row gap="md">
                        <Avatar name={offer.kitchenName} />
                        <Stack grow gap="none">
                          <Text variant="strong">{offer.kitchenName}</Text>
                          <Text variant="small" colour="quiet">
                            {dotted(
                              formatRating(offer.ratingAvg, offer.ratingCount),
                              `${offer.distanceKm} km`,
                            )}
                          </Text>
                          <Text variant="label" colour="good">
                            {timeZone && formatWhen(offer.earliestSlot, timeZone, now)}
                          </Text>
                        </Stack>
                        <Text variant="strong">{priceOf(offer)}</Text>
                      </Row>
                    </Card>
                  ))}
                </Section>
              )}
            </Loaded>
          </>
        )}
      </Loaded>
    </Screen>
  );
}
