import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/Text';
import { usePalette } from '../../styles/theme';
import { radius, space } from '../../styles/tokens';
import { lineTone } from './charts';
import { plotInsets } from './Plot';

const DOT = 9;

/** Places are in percent of the plot. */
interface Props {
  across: number;
  heights: number[];
  text: string;
}

/** A rule at one moment, with a dot on each line and the values above. */
export function Reading({ across, heights, text }: Props) {
  const palette = usePalette();
  const left = `${across}%` as const;
  return (
    <View style={styles.reading}>
      <View style={[styles.rule, { left, backgroundColor: palette.outline }]} />
      {heights.map((height, index) => (
        <View
          key={index}
          style={[
            styles.dot,
            { left, bottom: `${height}%` },
            { backgroundColor: palette[lineTone(index)], borderColor: palette.card },
          ]}
        />
      ))}
      <View style={styles.track}>
        <View style={{ flexGrow: across }} />
        <View style={[styles.bubble, { backgroundColor: palette.well }]}>
          <Text variant="caption" strong maxFontSizeMultiplier={1.3}>
            {text}
          </Text>
        </View>
        <View style={{ flexGrow: 100 - across }} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  reading: { flex: 1, pointerEvents: 'none' },
  rule: { position: 'absolute', top: -space.xs, bottom: 0, width: 1, marginLeft: -0.5 },
  dot: { position: 'absolute', width: DOT, height: DOT, margin: -DOT / 2, borderWidth: 1, borderRadius: DOT },
  track: {
    position: 'absolute',
    flexDirection: 'row',
    bottom: '100%',
    left: space.sm - plotInsets.left,
    right: space.sm - plotInsets.right,
  },
  bubble: { flexShrink: 1, paddingHorizontal: space.sm, paddingVertical: 1, borderRadius: radius.field },
});
