import { View } from 'react-native';
import { Text } from './Text';
import { makeStyles, radius, TOUCH_TARGET } from './theme';

export function Avatar({ name }: { name: string }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.circle}>
      <Text variant="heading">{[...name][0]?.toUpperCase()}</Text>
    </View>
  );
}

const useStyles = makeStyles(theme => ({
  circle: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: theme.neutralSoft,
  },
}));
