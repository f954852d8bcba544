import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { IconButton } from './IconButton';
import { Row, Stack } from './Layout';

interface Props {
  /** What is counted, as in "More weight". */
  noun: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  onChange(value: number): void;
  /** Shows the value. */
  children: ReactNode;
}

export function Stepper({ noun, value, min, max, step = 1, onChange, children }: Props) {
  return (
    <Row>
      <Stack grow gap="none" aria-live="polite">
        {children}
      </Stack>
      <IconButton
        variant="soft"
        icon={Minus}
        label={`Less ${noun}`}
        disabled={value <= min}
        onPress={() => onChange(value - step)}
      />
      <IconButton
        variant="soft"
        icon={Plus}
        label={`More ${noun}`}
        disabled={value >= max}
        onPress={() => onChange(value + step)}
      />
    </Row>
  );
}
