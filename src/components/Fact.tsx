import { View } from 'react-native';

import { layout } from '../styles/layout';
import { Text, type TextProps } from './Text';

interface Props extends Pick<TextProps, 'mono' | 'tone'> {
  label: string;
  value: string;
}

/** A labelled value, shown whole. */
export function Fact({ label, value, ...look }: Props) {
  return (
    <View accessible style={layout.shrink}>
      <Text variant="caption" tone="muted">
        {label}
      </Text>
      <Text selectable variant={look.mono ? 'body' : 'title'} {...look}>
        {value}
      </Text>
    </View>
  );
}
