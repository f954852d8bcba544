import type { LucideIcon } from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from './Button';
import { IconButton } from './IconButton';
import { Row, Stack } from './Layout';
import { Text } from './Text';
import { radius, space, toneColours, useTheme, type Tone } from './theme';

interface Props {
  title?: string;
  children?: ReactNode;
  tone?: Tone;
  icon?: LucideIcon;
  action?: { label: string; run(): void };
  onDismiss?(): void;
}

export function Notice({ title, children, tone = 'neutral', icon, action, onDismiss }: Props) {
  const { ink, ground } = toneColours(useTheme(), tone);
  const Icon = icon ?? (tone === 'warning' || tone === 'danger' ? TriangleAlert : Info);
  // Beside two buttons, the words need the icon's room on a phone.
  const hasIcon = !(action && onDismiss);
  return (
    <Row
      gap="md"
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.notice, onDismiss && styles.dismissable, { backgroundColor: ground }]}
    >
      <Row grow gap="md" align="flex-start">
        {hasIcon && <Icon size={18} color={ink} />}
        <Stack grow gap="none">
          {title ? (
            <Text variant="label" style={{ color: ink }}>
              {title}
            </Text>
          ) : null}
          {children ? (
            <Text variant="small" style={{ color: ink }}>
              {children}
            </Text>
          ) : null}
        </Stack>
      </Row>
      {action && <Button variant="secondary" compact label={action.label} onPress={action.run} />}
      {onDismiss && <IconButton icon={X} label="Dismiss" onPress={onDismiss} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { padding: space.md, borderRadius: radius.control },
  dismissable: { gap: space.sm, paddingVertical: space.sm, paddingRight: space.xs },
});
