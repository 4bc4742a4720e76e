import { StyleSheet, View } from 'react-native';

import { usePalette } from '../styles/theme';
import { radius, space, type Tone } from '../styles/tokens';
import { Text } from './Text';

/** A state, as a word as well as a colour. */
export function Badge({ label, tone }: { label: string; tone: Tone }) {
  const palette = usePalette();
  return (
    <View style={[styles.badge, { backgroundColor: palette.tint[tone] }]}>
      <View style={[styles.dot, { backgroundColor: palette[tone] }]} />
      <Text variant="caption" strong tone={tone} maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    borderRadius: radius.pill,
    paddingHorizontal: space.sm + 1,
    paddingVertical: 2,
  },
  dot: { width: 7, height: 7, borderRadius: radius.pill },
});
