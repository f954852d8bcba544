import type { BakerStep, KitchenOrder } from '@homebaker/domain/contract';
import { useState } from 'react';
import { useAction } from '../../hooks/useAction';
import { useTakeStepMutation } from '../../stores/kitchenOrdersApi';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { TextField } from '../ui/TextField';

const STEPS = [
  { action: 'accept', label: 'Accept' },
  { action: 'start_baking', label: 'Start baking' },
  { action: 'mark_ready', label: 'Mark ready' },
  { action: 'send_out', label: 'Out for delivery' },
  { action: 'deliver', label: 'Completed' },
  { action: 'hand_over', label: 'Picked up' },
] as const;

export function NextStep({ order }: { order: KitchenOrder }) {
  const [takeStep] = useTakeStepMutation();
  const [code, setCode] = useState<string>();
  const [error, setError] = useState<string>();
  const step = useAction(
    (body: BakerStep) => takeStep({ params: { id: order.id }, body }).unwrap(),
    failure => {
      setError(failure.fields?.code);
      return failure.fields?.code !== undefined;
    },
  );
  const next = STEPS.find(({ action }) => order.actions.includes(action));
  return next ? (
    <>
      <Button
        label={next.label}
        busy={step.busy}
        onPress={() => (next.action === 'hand_over' ? setCode('') : step.run({ action: next.action }))}
      />
      {code !== undefined && (
        <Sheet title="Ask for the pick-up code" onClose={() => setCode(undefined)}>
          <TextField
            label="Pick-up code"
            inputMode="numeric"
            value={code}
            error={error}
            onChangeText={setCode}
          />
          <Button
            label="Complete order"
            busy={step.busy}
            onPress={() => step.run({ action: 'hand_over', code })}
          />
        </Sheet>
      )}
    </>
  ) : null;
}
