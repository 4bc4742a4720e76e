import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { usePalette } from '../styles/theme';
import type { MeterTone } from './Meter';
import { Text } from './Text';

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** 240 degrees of a circle of radius 48, open at the bottom. */
const ARC = 'M 18.43 79 A 48 48 0 1 1 101.57 79';
const ARC_LENGTH = (4 / 3) * Math.PI * 48;
const stroke = { d: ARC, fill: 'none', strokeWidth: 10, strokeLinecap: 'round' } as const;

interface Props {
  percent: number;
  figure: string;
  label: string;
  tone: MeterTone;
}

export function Gauge({ percent, figure, label, tone }: Props) {
  const palette = usePalette();
  const share = Math.min(1, Math.max(0.005, percent / 100));
  const drawn = useSharedValue(share);
  useEffect(() => drawn.set(withTiming(share, { duration: 500 })), [drawn, share]);
  const filling = useAnimatedProps(() => ({ strokeDashoffset: ARC_LENGTH * (1 - drawn.get()) }));

  return (
    <View style={styles.gauge}>
      <Svg aria-hidden width={120} height={90} style={styles.arc}>
        <Path {...stroke} stroke={palette.line} />
        <AnimatedPath
          {...stroke}
          stroke={palette[tone]}
          strokeDasharray={[ARC_LENGTH, 2 * ARC_LENGTH]}
          animatedProps={filling}
        />
      </Svg>
      <Text variant="figure" mono strong maxFontSizeMultiplier={1.1}>
        {figure}
      </Text>
      <Text variant="caption" tone="muted" maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: { width: 120, minHeight: 92, alignItems: 'center', paddingTop: 40 },
  arc: { position: 'absolute', top: 0 },
});
