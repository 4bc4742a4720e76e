import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { usePalette } from '../styles/theme';
import { monoFont, monoText, type Tone } from '../styles/tokens';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof variants;
  tone?: Tone | 'text' | 'disabled';
  /** Space Mono, for figures, hosts, paths, code and logs. */
  mono?: boolean;
  strong?: boolean;
  /** One line, cut in the middle, as suits names and paths. */
  oneLine?: boolean;
}

export function Text({ variant = 'body', tone = 'text', mono, strong, oneLine, style, ...rest }: TextProps) {
  const color = usePalette()[tone];
  // Android finds a custom font's bold by its family name, not by weight.
  const face = mono ? (strong ? faces.monoBold : faces.mono) : strong && faces.strong;
  return (
    <NativeText
      {...(oneLine && { numberOfLines: 1, ellipsizeMode: 'middle' })}
      style={[variants[variant], face, { color }, style]}
      {...rest}
    />
  );
}

const variants = StyleSheet.create({
  figure: { fontSize: 24, lineHeight: 32 },
  headline: { fontSize: 21, lineHeight: 27 },
  title: { fontSize: 16, lineHeight: 22 },
  body: { fontSize: 14, lineHeight: 20 },
  caption: { fontSize: 12, lineHeight: 17 },
});

const faces = StyleSheet.create({
  strong: { fontWeight: '500' },
  mono: monoText,
  monoBold: { ...monoText, fontFamily: monoFont.bold },
});
