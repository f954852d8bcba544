import { formatDateTime } from '@homebaker/domain';
import type { BuyerDesign } from '@homebaker/domain/contract';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useState } from 'react';
import { buyerStanding, quotedBakers, takesQuotes } from '../../helpers/designWords';
import type { ScreenProps } from '../../helpers/routes';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCancelDesignMutation, useDesignQuery, useReopenDesignMutation } from '../../stores/designsApi';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Columns } from '../ui/Columns';
import { Loaded } from '../ui/Loaded';
import { Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { Section } from '../ui/Section';
import { AskedBakerRow } from './AskedBakerRow';
import { ConfirmSheet } from './ConfirmSheet';
import { DesignBriefView } from './DesignBriefView';
import { DesignHeader } from './DesignHeader';
import { QuoteComparison } from './QuoteComparison';
import { QuoteTerms } from './QuoteTerms';

function NextStep({ design }: { design: BuyerDesign }) {
  const navigation = useAppNavigation();
  const { orderId } = design;
  const quoteId = quotedBakers(design, 'accepted')[0]?.quote.id;
  if (orderId) {
    return <Button label="See the order" onPress={() => navigation.navigate('Order', { id: orderId })} />;
  }
  return design.payBy && quoteId ? (
    <Button label="Continue to checkout" onPress={() => navigation.navigate('Checkout', { quoteId })} />
  ) : (
    <Button
      label="Use this design again"
      onPress={() => navigation.navigate('Studio', { designId: design.id })}
    />
  );
}

function Request({ design }: { design: BuyerDesign }) {
  const navigation = useAppNavigation();
  const [asking, setAsking] = useState<'cancel' | 'reopen'>();
  const [cancel] = useCancelDesignMutation();
  const [reopen] = useReopenDesignMutation();
  const params = { id: design.id };
  const offers = quotedBakers(design, 'sent');
  const [chosen] = quotedBakers(design, 'accepted');
  const payBy = design.orderId ? null : design.payBy;
  return (
    <>
      <Columns
        first={
          <>
            <DesignHeader design={design} standing={buyerStanding(design, offers.length)} showsPicture />
            {design.status === 'open' && (
              <Notice icon={Hourglass}>
                {design.bakers.some(baker => !baker.declined)
                  ? 'Your design is with the bakers. We will tell you as each quote comes in.'
                  : 'No baker near you can make this one. Cancel it, and try another date or design.'}
              </Notice>
            )}
            {design.status === 'expired' && (
              <Notice action={{ label: 'Browse', run: () => navigation.popTo('Buyer', { screen: 'Home' }) }}>
                Quotes close 24 hours before a cake is needed. Send it again with a later date, or browse the
                catalogue for a cake that can be ready sooner.
              </Notice>
            )}
            {offers.length > 0 && <QuoteComparison design={design} offers={offers} />}
            {chosen && (
              <Section title={`You chose ${chosen.kitchenName}`}>
                <Card highlighted>
                  <QuoteTerms quote={chosen.quote} design={design} />
                </Card>
                {payBy && (
                  <Notice tone="warning">{`Pay by ${formatDateTime(payBy, design.timeZone)} to keep this quote.`}</Notice>
                )}
                {payBy && (
                  <Button
                    variant="secondary"
                    label="Choose another quote"
                    onPress={() => setAsking('reopen')}
                  />
                )}
              </Section>
            )}
          </>
        }
        second={
          <>
            <Section title="Bakers asked">
              <Card>
                {design.bakers.map(baker => (
                  <AskedBakerRow key={baker.bakerId} design={design} baker={baker} />
                ))}
              </Card>
            </Section>
            <Section title="Your design">
              <DesignBriefView design={design} />
            </Section>
            {(takesQuotes(design) || payBy) && (
              <Button variant="danger" label="Cancel request" onPress={() => setAsking('cancel')} />
            )}
          </>
        }
      />
      {asking === 'cancel' && (
        <ConfirmSheet
          title="Cancel this request?"
          body="The bakers will be told, and their quotes will end."
          label="Yes, cancel it"
          onConfirm={() => cancel({ params }).unwrap()}
          onClose={() => setAsking(undefined)}
        />
      )}
      {asking === 'reopen' && (
        <ConfirmSheet
          title="Choose another quote?"
          body="We will ask the other bakers to renew their quotes. If your cake is needed within a day, the request expires instead."
          label="Reopen the request"
          onConfirm={() => reopen({ params }).unwrap()}
          onClose={() => setAsking(undefined)}
        />
      )}
    </>
  );
}

export default function DesignRequestScreen({ route }: ScreenProps<'DesignRequest'>) {
  const query = useDesignQuery({ params: { id: route.params.id } });
  const design = query.currentData;
  return (
    <Screen
      split
      title="Design request"
      onRefresh={query.refetch}
      footer={design && !takesQuotes(design) && <NextStep design={design} />}
    >
      <Loaded query={{ ...query, data: design }}>{loaded => <Request design={loaded} />}</Loaded>
    </Screen>
  );
}
