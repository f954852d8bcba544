import { Children } from 'react';
import { Text as NativeText, Platform, StyleSheet, type TextProps } from 'react-native';
import { HEADING_FONT, useTheme } from './theme';

const variants = StyleSheet.create({
  display: { fontFamily: HEADING_FONT, fontSize: 29, lineHeight: 35 },
  title: { fontFamily: HEADING_FONT, fontSize: 24, lineHeight: 30 },
  heading: { fontFamily: HEADING_FONT, fontSize: 20, lineHeight: 26 },
  /** A large number, such as a balance. */
  figure: { fontFamily: HEADING_FONT, fontSize: 24, lineHeight: 30 },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22 },
  label: { fontSize: 14, lineHeight: 19, fontWeight: '600' },
  small: { fontSize: 14, lineHeight: 19 },
});

const styles = StyleSheet.create({
  // A browser would let one long word push its text wider than the parent.
  base: { flexShrink: 1, ...Platform.select({ web: { minWidth: 0, maxWidth: '100%' } as const }) },
  centred: { textAlign: 'center' },
});

/** A line never breaks between a number and its unit. */
const keepUnits = (words: string): string => words.replace(/(\d) (km|kg|%|tiers?)(?!\w)/g, '$1\u00a0$2');

type Variant = keyof typeof variants;
const HEADING_LEVELS: Partial<Record<Variant, number>> = { display: 1, title: 1, heading: 2 };

interface Props extends TextProps {
  variant?: Variant;
  colour?: 'text' | 'quiet' | 'accent' | 'onAccent' | 'good' | 'warning' | 'danger' | 'page';
  centred?: boolean;
}

export function Text({ variant = 'body', colour = 'text', centred, style, children, ...rest }: Props) {
  const theme = useTheme();
  const level = HEADING_LEVELS[variant];
  return (
    <NativeText
      {...(level && { role: 'heading', 'aria-level': level })}
      style={[styles.base, variants[variant], { color: theme[colour] }, centred && styles.centred, style]}
      {...rest}
    >
      {Children.map(children, child => (typeof child === 'string' ? keepUnits(child) : child))}
    </NativeText>
  );
}
