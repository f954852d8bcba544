import { View } from 'react-native';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { makeStyles, radius, space, TOUCH_TARGET } from '../ui/theme';
import { Touchable } from '../ui/Touchable';

export function StepTabs({
  steps,
  step,
  onPress,
}: {
  steps: string[];
  step: number;
  onPress(step: number): void;
}) {
  const styles = useStyles();
  return (
    <Row gap="xs" role="tablist" aria-label="Steps" align="flex-start" style={styles.row}>
      {steps.map((name, index) => (
        <Touchable
          key={name}
          role="tab"
          aria-selected={index === step}
          onPress={() => onPress(index)}
          style={styles.tab}
        >
          <View style={[styles.bar, index <= step && styles.reached]} />
          <Text
            variant={index === step ? 'label' : 'small'}
            colour={index === step ? 'accent' : 'quiet'}
            centred
          >
            {name}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = makeStyles(theme => ({
  row: { borderBottomWidth: 1, borderColor: theme.line },
  tab: { flex: 1, gap: space.xs, minHeight: TOUCH_TARGET, paddingTop: space.md, paddingBottom: space.xs },
  bar: { height: 4, borderRadius: radius.pill, backgroundColor: theme.line },
  reached: { backgroundColor: theme.accent },
}));
