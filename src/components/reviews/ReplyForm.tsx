import { TEXT_LIMITS } from '@homebaker/domain';
import type { Review } from '@homebaker/domain/contract';
import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { object } from 'yup';
import { showFieldErrors, textField } from '../../helpers/forms';
import { useAction } from '../../hooks/useAction';
import { useReplyToReviewMutation } from '../../stores/reviewsApi';
import { Button } from '../ui/Button';
import { FormField } from '../ui/FormField';
import { Sheet } from '../ui/Sheet';

const schema = object({ text: textField(TEXT_LIMITS.note, 'Write your reply.') });

/** The form outlives its sheet, so that closing it loses nothing. */
export function ReplyForm({ review }: { review: Review }) {
  const [isOpen, setIsOpen] = useState(false);
  const form = useForm({ resolver: yupResolver(schema), defaultValues: { text: '' } });
  const [post] = useReplyToReviewMutation();
  const reply = useAction(
    async (body: { text: string }) => {
      await post({ params: { id: review.id }, body }).unwrap();
      setIsOpen(false);
    },
    failure => showFieldErrors(form, failure),
  );
  const title = `Reply to ${review.author}`;
  return (
    <>
      <Button variant="secondary" compact label="Reply" spokenLabel={title} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          <FormField
            control={form.control}
            name="text"
            label="Your reply"
            hint="Everyone can read it, and you can reply only once."
            multiline
            maxCharacters={TEXT_LIMITS.note}
          />
          <Button label="Post reply" busy={reply.busy} onPress={form.handleSubmit(reply.run)} />
        </Sheet>
      )}
    </>
  );
}
