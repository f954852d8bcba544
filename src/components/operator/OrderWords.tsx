import { plural } from '@homebaker/domain';
import type { ManagedOrder } from '@homebaker/domain/contract';
import { dotted } from '../../helpers/format';
import { useMarketTime } from '../../hooks/useConsole';
import { operatorOrdersApi } from '../../stores/operatorOrdersApi';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Loaded } from '../ui/Loaded';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { Decision, reasonField } from './Decision';
import { Quotation } from './Quotation';

const EFFECTS = {
  message: 'Neither side can read it any more. Operators still can. This cannot be undone.',
  review: 'It leaves the baker’s page and her rating. Operators can still read it. This cannot be undone.',
};

function Hide({
  what,
  item: { id, hiddenAt },
}: {
  what: keyof typeof EFFECTS;
  item: { id: string; hiddenAt: string | null };
}) {
  const [hideMessage] = operatorOrdersApi.useHideMessageMutation();
  const [hideReview] = operatorOrdersApi.useHideReviewMutation();
  const hide = what === 'review' ? hideReview : hideMessage;
  return hiddenAt ? (
    <Badge label="Hidden" tone="neutral" />
  ) : (
    <Decision
      variant="link"
      label="Hide"
      spokenLabel={`Hide this ${what}`}
      question={`Hide this ${what}?`}
      effect={EFFECTS[what]}
      field={reasonField('Reason, for the audit log')}
      confirm={`Hide ${what}`}
      done={`The ${what} is hidden`}
      act={reason => hide({ params: { id }, body: { reason } }).unwrap()}
    />
  );
}

export function OrderMessages({ orderId }: { orderId: string }) {
  const { stamp } = useMarketTime();
  const query = operatorOrdersApi.useManagedMessagesInfiniteQuery({ params: { id: orderId }, query: {} });
  return (
    <Section title="Messages">
      <Loaded query={query}>
        {({ pages }) => (
          <Card>
            {pages[0]?.items.length === 0 && <Text colour="quiet">They have not written to each other.</Text>}
            {pages
              .flatMap(page => page.items)
              .map(message => (
                <Quotation
                  key={message.id}
                  by={dotted(message.isFromBuyer ? 'The buyer' : 'The baker', stamp(message.createdAt))}
                  text={message.text}
                  photos={message.photos}
                  aside={<Hide what="message" item={message} />}
                />
              ))}
            {query.hasNextPage && (
              <Button
                compact
                variant="secondary"
                label="Show later messages"
                busy={query.isFetchingNextPage}
                onPress={query.fetchNextPage}
              />
            )}
          </Card>
        )}
      </Loaded>
    </Section>
  );
}

export function OrderReview({ review }: { review: NonNullable<ManagedOrder['review']> }) {
  return (
    <Section title="Review">
      <Card>
        <Quotation
          by={dotted('The buyer', plural(review.stars, 'star'))}
          text={review.text}
          photos={review.photos}
          aside={<Hide what="review" item={review} />}
        />
        <Quotation by="The baker’s reply" text={review.reply ?? ''} />
      </Card>
    </Section>
  );
}
