import { inZone } from '@homebaker/domain';
import type { Review } from '@homebaker/domain/contract';
import { dotted } from '../../helpers/format';
import { PhotoStrip } from '../photos/PhotoStrip';
import { Card } from '../ui/Card';
import { Row, Stack } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { makeStyles, radius, space } from '../ui/theme';
import { ReplyForm } from './ReplyForm';
import { Stars } from './Stars';

export function ReviewCard({ review, canReply }: { review: Review; canReply?: boolean }) {
  const styles = useStyles();
  return (
    <Card>
      <Stack gap="none">
        <Row spread>
          <Text variant="strong">{review.author}</Text>
          <Stars stars={review.stars} />
        </Row>
        <Text variant="small" colour="quiet">
          {dotted(review.itemName, inZone(review.createdAt, review.timeZone).format('D MMM YYYY'))}
        </Text>
      </Stack>
      {review.text ? <Text>{review.text}</Text> : null}
      <PhotoStrip photos={review.photos} />
      {review.isHidden && (
        <Notice tone="warning">Homebaker has hidden this review, so only you can see it.</Notice>
      )}
      {review.reply ? (
        <Stack gap="xs" style={styles.reply}>
          <Text variant="label">{`${review.kitchenName} replied`}</Text>
          <Text variant="small">{review.reply}</Text>
        </Stack>
      ) : null}
      {canReply && review.awaitsReply && <ReplyForm review={review} />}
    </Card>
  );
}

const useStyles = makeStyles(theme => ({
  reply: { padding: space.md, borderRadius: radius.control, backgroundColor: theme.neutralSoft },
}));
