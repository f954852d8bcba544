import { TEXT_LIMITS } from '@homebaker/domain';
import type { Photo } from '@homebaker/domain/contract';
import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { number, object } from 'yup';
import { showFieldErrors, textField } from '../../helpers/forms';
import { useAction } from '../../hooks/useAction';
import { useOrderReviewQuery, useWriteReviewMutation } from '../../stores/reviewsApi';
import { PhotoField } from '../photos/PhotoField';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { FormField } from '../ui/FormField';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { ReviewCard } from './ReviewCard';
import { StarPicker } from './Stars';

const MOST_PHOTOS = 5;
const schema = object({ stars: number().required(), text: textField(TEXT_LIMITS.note) });

/** The form once the order is completed, then the review itself. Before that, nothing. */
export function OrderReview({ orderId }: { orderId: string }) {
  const { currentData } = useOrderReviewQuery({ params: { id: orderId } });
  if (currentData?.review) {
    return (
      <Section title="Your review">
        <ReviewCard review={currentData.review} />
      </Section>
    );
  }
  return currentData?.canReview ? (
    <ReviewForm orderId={orderId} kitchenName={currentData.kitchenName} />
  ) : null;
}

function ReviewForm({ orderId, kitchenName }: { orderId: string; kitchenName: string }) {
  const form = useForm({ resolver: yupResolver(schema), defaultValues: { stars: 0, text: '' } });
  const { field: stars } = useController({ control: form.control, name: 'stars' });
  const [photos, setPhotos] = useState<Photo[]>([]);
  const [isUploading, setIsUploading] = useState(false);
  const [post, { isSuccess }] = useWriteReviewMutation();
  const submit = useAction(
    (values: { stars: number; text: string }) =>
      post({
        params: { id: orderId },
        body: { ...values, photoIds: photos.map(photo => photo.id) },
      }).unwrap(),
    // After a lost reply the review is already there, and the refetch shows it.
    failure => failure.kind === 'already_reviewed' || showFieldErrors(form, failure),
  );
  return (
    <Card>
      <Text variant="heading">{`How was ${kitchenName}?`}</Text>
      <StarPicker value={stars.value} onChange={stars.onChange} />
      {stars.value > 0 && (
        <>
          <FormField
            control={form.control}
            name="text"
            label="Tell others about it (optional)"
            hint="Your review and photos are public, under your first name."
            multiline
            maxCharacters={TEXT_LIMITS.note}
          />
          <PhotoField
            label="Photos (optional)"
            value={photos}
            onChange={setPhotos}
            max={MOST_PHOTOS}
            onBusyChange={setIsUploading}
          />
          <Button
            label="Post review"
            busy={submit.busy || isSuccess}
            disabled={isUploading}
            onPress={form.handleSubmit(submit.run)}
          />
        </>
      )}
    </Card>
  );
}
