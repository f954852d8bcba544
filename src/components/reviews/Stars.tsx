import { plural } from '@homebaker/domain';
import Star from 'lucide-react-native/icons/star';
import { StyleSheet } from 'react-native';
import { Field } from '../ui/Field';
import { Row } from '../ui/Layout';
import { TOUCH_TARGET, useTheme } from '../ui/theme';
import { Touchable } from '../ui/Touchable';

const ONE_TO_FIVE = [1, 2, 3, 4, 5];
const VERDICTS = ['Poor', 'Not great', 'Fine', 'Very good', 'Wonderful'];

function StarIcon({ isLit, size }: { isLit: boolean; size: number }) {
  const theme = useTheme();
  return (
    <Star size={size} color={isLit ? theme.accent : theme.fieldLine} fill={isLit ? theme.accent : 'none'} />
  );
}

export function Stars({ stars }: { stars: number }) {
  return (
    <Row gap="none" accessible role="img" aria-label={`${stars} out of 5 stars`}>
      {ONE_TO_FIVE.map(star => (
        <StarIcon key={star} isLit={star <= Math.round(stars)} size={16} />
      ))}
    </Row>
  );
}

export function StarPicker({ value, onChange }: { value: number; onChange(stars: number): void }) {
  return (
    <Field label="Your rating" hideLabel hint={VERDICTS[value - 1]}>
      <Row gap="xs" role="radiogroup" aria-label="Your rating">
        {ONE_TO_FIVE.map(star => (
          <Touchable
            key={star}
            role="radio"
            aria-label={plural(star, 'star')}
            aria-checked={star === value}
            onPress={() => onChange(star)}
            style={styles.star}
          >
            <StarIcon isLit={star <= value} size={32} />
          </Touchable>
        ))}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  star: { width: TOUCH_TARGET, height: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
});
