import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { Button } from './Button';
import { Stack } from './Layout';
import { Text } from './Text';
import { makeStyles, radius, space, useTheme } from './theme';

interface Props {
  icon: LucideIcon;
  title: string;
  body?: string;
  action?: { label: string; run(): void };
}

export function EmptyState({ icon: Icon, title, body, action }: Props) {
  const styles = useStyles();
  const theme = useTheme();
  return (
    <Stack align="center" style={styles.empty}>
      <View style={styles.circle}>
        <Icon size={32} color={theme.accent} />
      </View>
      <Text variant="heading" centred>
        {title}
      </Text>
      {body ? (
        <Text colour="quiet" centred>
          {body}
        </Text>
      ) : null}
      {action && <Button label={action.label} onPress={action.run} />}
    </Stack>
  );
}

const useStyles = makeStyles(theme => ({
  empty: { paddingVertical: space.xxl, paddingHorizontal: space.lg },
  circle: { padding: space.xl, borderRadius: radius.pill, backgroundColor: theme.accentSoft },
}));
