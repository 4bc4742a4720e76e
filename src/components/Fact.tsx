import { View } from 'react-native';

import { layout } from '../styles/layout';
import { Text, type TextProps } from './Text';

interface Props extends Pick<TextProps, 'mono' | 'tone'> {
  label: string;
  value: string;
}

// Any larger, and an address or a line of a fingerprint would break in two.
const code = { variant: 'body', maxFontSizeMultiplier: 1.5 } as const;

/** A labelled value, shown whole. */
export function Fact({ label, value, ...textProps }: Props) {
  return (
    <View accessible style={layout.shrink}>
      <Text variant="caption" tone="muted">
        {label}
      </Text>
      <Text selectable {...(textProps.mono ? code : { variant: 'title' })} {...textProps}>
        {value}
      </Text>
    </View>
  );
}
