import { skipToken } from '@reduxjs/toolkit/query';
import { ScrollView, StyleSheet } from 'react-native';
import { formatWhen } from '../../helpers/format';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDestination } from '../../hooks/useDestination';
import { useMoney } from '../../hooks/useMoney';
import { useNow } from '../../hooks/useNow';
import { useAppDispatch } from '../../hooks/useStore';
import { useHomeQuery } from '../../stores/discoveryApi';
import { destinationChosen } from '../../stores/place';
import { Button } from '../ui/Button';
import { Loaded } from '../ui/Loaded';
import { PictureTile } from '../ui/PictureTile';
import { Screen } from '../ui/Screen';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { space } from '../ui/theme';
import { Touchable } from '../ui/Touchable';

export default function HomeScreen() {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const destination = useDestination();
  const money = useMoney();
  const now = useNow();
  const home = useHomeQuery(
    destination ? { query: { lat: destination.lat, lng: destination.lng } } : skipToken,
  );
  return (
    <Screen wide title="What are we celebrating?">
      {destination ? (
        <Loaded query={home}>
          {({ rows, timeZone }) =>
            rows.map(row => (
              <Section key={row.category} title={row.name}>
                <ScrollView horizontal contentContainerStyle={styles.row}>
                  {row.items.map(card => (
                    <Touchable key={card.id} onPress={() => navigation.navigate('Product', { id: card.id })}>
                      <PictureTile picture={card.picture} width={156} aspectRatio={1.2} />
                      <Text variant="label">{card.name}</Text>
                      <Text
                        variant="small"
                        colour="quiet"
                      >{`from ${money.price(card.fromMinor)} / ${card.unit ?? 'kg'}`}</Text>
                      <Text variant="label" colour="good">
                        {timeZone && formatWhen(card.earliestSlot, timeZone, now)}
                      </Text>
                    </Touchable>
                  ))}
                </ScrollView>
              </Section>
            ))
          }
        </Loaded>
      ) : (
        <Button
          label="Use Yaba, Lagos"
          onPress={() => dispatch(destinationChosen({ label: 'Yaba, Lagos', lat: 6.5095, lng: 3.3711 }))}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ row: { gap: space.md } });
