import type { BuyerDesign } from '@homebaker/domain/contract';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { handoverWords } from '../../helpers/catalogueWords';
import { bestAt, type QuotedBaker } from '../../helpers/designWords';
import { dotted, formatRating } from '../../helpers/format';
import { useAction } from '../../hooks/useAction';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAcceptQuoteMutation } from '../../stores/designsApi';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Stack } from '../ui/Layout';
import { Section } from '../ui/Section';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { makeStyles, radius, space } from '../ui/theme';
import { QuoteTerms } from './QuoteTerms';

const standingOf = (baker: QuotedBaker): string =>
  dotted(formatRating(baker.ratingAvg, baker.ratingCount), `${baker.distanceKm} km`);

/** `offer` is as it stood when the sheet opened, so that a revision in between is refused, not accepted unseen. */
function AcceptSheet({
  design,
  offer,
  onClose,
}: {
  design: BuyerDesign;
  offer: QuotedBaker;
  onClose(): void;
}) {
  const navigation = useAppNavigation();
  const [acceptQuote] = useAcceptQuoteMutation();
  const { id, revision } = offer.quote;
  const accept = useAction(
    async () => {
      await acceptQuote({ params: { id }, body: { revision } }).unwrap();
      onClose();
      navigation.navigate('Checkout', { quoteId: id });
    },
    ({ kind }) => {
      if (kind === 'quote_changed') {
        onClose();
      }
      return false;
    },
  );
  return (
    <Sheet title={offer.kitchenName} onClose={onClose}>
      <Text variant="small" colour="quiet">
        {dotted(standingOf(offer), handoverWords(offer))}
      </Text>
      <QuoteTerms quote={offer.quote} design={design} />
      <Text variant="small" colour="quiet">
        The price covers everything but delivery. Home kitchens may carry traces of other allergens. Accepting
        turns down your other quotes.
      </Text>
      <Button label="Accept and check out" busy={accept.busy} onPress={accept.run} />
    </Sheet>
  );
}

export function QuoteComparison({ design, offers }: { design: BuyerDesign; offers: QuotedBaker[] }) {
  const styles = useStyles();
  const [reading, setReading] = useState<QuotedBaker>();
  return (
    <Section title={offers.length > 1 ? 'Compare quotes' : 'Your first quote'}>
      <ScrollView horizontal style={styles.bleed} contentContainerStyle={styles.columns}>
        {offers.map(offer => {
          const best = bestAt(offer, offers);
          return (
            <View key={offer.bakerId} testID="quote" style={styles.column}>
              <Stack gap="none">
                {offers.length > 1 && <View style={styles.award}>{best && <Badge label={best} />}</View>}
                <Text variant="strong" numberOfLines={1}>
                  {offer.kitchenName}
                </Text>
                <Text variant="small" colour="quiet">
                  {`${standingOf(offer)}\n${handoverWords(offer)}`}
                </Text>
              </Stack>
              <View style={styles.terms}>
                <QuoteTerms quote={offer.quote} design={design} narrow />
              </View>
              <Button
                compact
                label="Choose"
                spokenLabel={`Choose ${offer.kitchenName}`}
                onPress={() => setReading(offer)}
              />
            </View>
          );
        })}
      </ScrollView>
      {reading && <AcceptSheet design={design} offer={reading} onClose={() => setReading(undefined)} />}
    </Section>
  );
}

const useStyles = makeStyles(theme => ({
  bleed: { marginHorizontal: -space.lg },
  columns: { flexGrow: 1, gap: space.sm, paddingHorizontal: space.lg },
  column: {
    width: 162,
    flexGrow: 1,
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: theme.line,
    backgroundColor: theme.card,
  },
  award: { minHeight: 28 },
  terms: { flexGrow: 1, paddingBottom: space.xs },
}));
