import { StyleSheet, View } from 'react-native';

import { usePalette } from '../styles/theme';
import { radius, type Tone } from '../styles/tokens';

export type MeterTone = Tone | 'fill';

/** A thin bar, lighter than Paper's, which measures and animates itself. The figure beside it is what is spoken. */
export function Meter({ percent, tone = 'fill' }: { percent: number; tone?: MeterTone }) {
  const palette = usePalette();
  const width = `${Math.min(100, Math.max(2, percent))}%` as const;
  return (
    <View style={[styles.bar, { backgroundColor: palette.line }]}>
      <View style={[styles.bar, { width, backgroundColor: palette[tone] }]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 5, borderRadius: radius.pill } });
