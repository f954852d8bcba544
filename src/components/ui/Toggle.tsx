import { View } from 'react-native';
import { Stack } from './Layout';
import { Text } from './Text';
import { makeStyles, radius, space, TOUCH_TARGET } from './theme';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  /** For screen readers, where the label alone does not say what it switches. */
  spokenLabel?: string;
  hint?: string;
  value: boolean;
  onChange(value: boolean): void;
  disabled?: boolean;
}

/** A switch whose whole row can be pressed. */
export function Toggle({ label, spokenLabel, hint, value, onChange, disabled }: Props) {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={spokenLabel}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Stack grow gap="none">
        <Text variant="strong">{label}</Text>
        {hint ? (
          <Text variant="small" colour="quiet">
            {hint}
          </Text>
        ) : null}
      </Stack>
      <View style={[styles.track, value && styles.on]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles(theme => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, minHeight: TOUCH_TARGET },
  track: { width: 50, padding: 3, borderRadius: radius.pill, backgroundColor: theme.fieldLine },
  on: { alignItems: 'flex-end', backgroundColor: theme.accent },
  thumb: { width: 24, height: 24, borderRadius: radius.pill, backgroundColor: theme.card },
}));
