import { DISPUTE_PHOTOS, PROBLEM_LABELS, PROBLEMS, TEXT_LIMITS, type Side } from '@homebaker/domain';
import type { DisputeStatement } from '../../hooks/useDisputeStatement';
import { PhotoField } from '../photos/PhotoField';
import { Button } from '../ui/Button';
import { Chips } from '../ui/Chips';
import { FormField } from '../ui/FormField';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';

const WORDS = {
  buyer: { title: 'Report a problem', hint: 'The baker and our team will read this.', send: 'Send report' },
  baker: { title: 'Give your side', hint: 'The buyer and our team will read this.', send: 'Send answer' },
};

const TOPICS = PROBLEMS.map(value => ({ value, label: PROBLEM_LABELS[value] }));

export function StatementSheet({ statement, side }: { statement: DisputeStatement; side: Side }) {
  const words = WORDS[side];
  if (!statement.isOpen) {
    return null;
  }
  return (
    <Sheet title={words.title} onClose={() => statement.setOpen(false)}>
      {side === 'buyer' && (
        <Chips
          label="What went wrong"
          options={TOPICS}
          selected={statement.topic}
          onPress={statement.setTopic}
        />
      )}
      {statement.topic === 'unsafe' && (
        <Notice tone="danger">
          If anyone is unwell, get medical help first. Keep what is left of the order.
        </Notice>
      )}
      <FormField
        control={statement.control}
        name="text"
        label="What happened?"
        hint={words.hint}
        multiline
        maxCharacters={TEXT_LIMITS.message}
      />
      <PhotoField
        label="Photos (optional)"
        max={DISPUTE_PHOTOS}
        value={statement.photos}
        onChange={statement.setPhotos}
        onBusyChange={statement.setUploading}
      />
      <Button
        label={words.send}
        busy={statement.send.busy}
        disabled={statement.isUploading}
        onPress={statement.send.run}
      />
    </Sheet>
  );
}
