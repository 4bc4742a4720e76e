import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useStore, type StoreApi } from 'zustand';

import { Text } from '../../components/Text';
import { useText } from '../../locales/useText';
import type { History } from '../../panel/monitoring/history';
import { pointNear, valueOf } from '../../panel/monitoring/trace';
import { usePalette } from '../../styles/theme';
import { radius, space } from '../../styles/tokens';
import { lineTone, measuresOf, type Chart } from './charts';
import { plotInsets } from './Plot';
import { formatMoment, fractionOf, type Scale } from './scales';

const DOT = 9;
const SLOP = 8;

/** The time last touched. All charts share it, so that one touch reads them all. */
export type TouchedTime = StoreApi<number | null>;

interface Props {
  chart: Chart;
  history: History;
  scale: Scale;
  touched: TouchedTime;
}

function Reading({ chart, history, scale, touched }: Props) {
  const t = useText();
  const palette = usePalette();
  const touchedTime = useStore(touched);
  if (touchedTime === null) return null;

  const point = pointNear(history, measuresOf(chart), touchedTime);
  const time = point?.time ?? touchedTime;
  const across = fractionOf(history.range, time);
  const left = `${100 * across}%` as const;
  const values = point
    ? chart.lines.map(({ measure, name }) => ({ name, value: valueOf(point, measure) }))
    : [];
  const words = [
    formatMoment(time, history.range, history.zone),
    ...values.map(
      ({ name, value }) => `${name ? `${t(`monitoring.lines.${name}`)} ` : ''}${chart.format(value)}`,
    ),
    point ? chart.leader && point[chart.leader] : t('monitoring.noReading'),
  ];

  return (
    <View style={styles.reading}>
      <View style={[styles.rule, { left, backgroundColor: palette.outline }]} />
      {values.map(({ value }, index) => (
        <View
          key={index}
          style={[
            styles.dot,
            { left, bottom: `${(50 * value) / scale.step}%` },
            { backgroundColor: palette[lineTone(index)], borderColor: palette.card },
          ]}
        />
      ))}
      <View style={styles.track}>
        <View style={{ flexGrow: 100 * across }} />
        <View style={[styles.bubble, { backgroundColor: palette.well }]}>
          <Text variant="caption" strong maxFontSizeMultiplier={1.3}>
            {words.filter(Boolean).join(' · ')}
          </Text>
        </View>
        <View style={{ flexGrow: 100 * (1 - across) }} />
      </View>
    </View>
  );
}

/** Lies over a plot. A tap or a sideways drag reads a value, and an upward one still scrolls the screen. */
export function Cursor({ plotWidth, ...props }: Props & { plotWidth: number }) {
  const { touched, history, chart } = props;
  const { start, end } = history.range;

  const gesture = useMemo(() => {
    const read = ({ x }: { x: number }) =>
      touched.setState(start + (end - start) * Math.min(1, Math.max(0, x / plotWidth)));
    return Gesture.Race(
      Gesture.Pan().runOnJS(true).activeOffsetX([-SLOP, SLOP]).failOffsetY([-SLOP, SLOP]).onUpdate(read),
      Gesture.Pan().runOnJS(true).activateAfterLongPress(200).onStart(read).onUpdate(read),
      Gesture.Tap().runOnJS(true).maxDistance(SLOP).onStart(read),
    );
  }, [touched, start, end, plotWidth]);

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View testID={`plot ${chart.name}`} collapsable={false} style={styles.area}>
        <Reading {...props} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  area: { position: 'absolute', ...plotInsets },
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
