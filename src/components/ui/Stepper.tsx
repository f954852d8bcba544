import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from './IconButton';
import { Row, Stack } from './Layout';
import { Text } from './Text';

interface Props {
  /** What is counted, as in "More weight". */
  noun: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  onChange(value: number): void;
  /** Puts the number between the buttons. Otherwise the children show the value. */
  showsCount?: boolean;
  children: ReactNode;
}

export function Stepper({ noun, value, min, max, step = 1, onChange, showsCount, children }: Props) {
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
      {showsCount && (
        <Text variant="strong" centred aria-live="polite" style={styles.count}>
          {value}
        </Text>
      )}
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

const styles = StyleSheet.create({ count: { minWidth: 20 } });
