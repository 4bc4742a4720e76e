import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useStore, type StoreApi } from 'zustand';

import { t } from '../../locales';
import type { History, MonitorPoint } from '../../panel/monitoring/history';
import { pointAt, snapToPeak, valueOf } from '../../panel/monitoring/trace';
import { measuresOf, type Chart } from './charts';
import { plotInsets } from './Plot';
import { Reading } from './Reading';
import { formatMoment, fractionOf, timeAt, type Scale } from './scales';

const SLOP = 8;
const HOLD_MS = 200;
/** How far a screen reader's swipe moves: an hour of a day. */
const SPOKEN_STEP = 1 / 24;

/** The time last touched. All charts share it, so that one touch reads them all. */
export type TouchedTime = StoreApi<number | null>;

function wordsFor({ lines, format, leader }: Chart, point: MonitorPoint | null) {
  if (!point) return [t('monitoring.noReading')];
  const values = lines.map(({ measure, name }) => {
    const value = format(valueOf(point, measure));
    return name ? `${t(`monitoring.lines.${name}`)} ${value}` : value;
  });
  return [...values, leader && point[leader]].filter(Boolean);
}

interface Props {
  chart: Chart;
  history: History;
  scale: Scale;
  touched: TouchedTime;
  plotWidth: number;
  label: string;
}

/** Lies over a plot. A tap, a hold or a sideways drag reads a value; an upward drag still scrolls. */
export function Cursor({ chart, history, scale, touched, plotWidth, label }: Props) {
  const { range, zone } = history;
  const touchedTime = useStore(touched);
  const wantedTime = touchedTime ?? range.start;
  const point = pointAt(history, wantedTime);
  const time = point?.time ?? wantedTime;
  const across = 100 * fractionOf(range, time);
  const text = [formatMoment(time, range, zone), ...wordsFor(chart, point)].join(' · ');
  const heights = point
    ? measuresOf(chart).map((measure) => (50 * valueOf(point, measure)) / scale.step)
    : [];

  const gesture = useMemo(() => {
    const read = ({ x }: { x: number }) =>
      touched.setState(snapToPeak(history, measuresOf(chart), timeAt(history.range, x / plotWidth)));
    return Gesture.Race(
      Gesture.Pan().runOnJS(true).activeOffsetX([-SLOP, SLOP]).failOffsetY([-SLOP, SLOP]).onUpdate(read),
      Gesture.Pan().runOnJS(true).activateAfterLongPress(HOLD_MS).onStart(read).onUpdate(read),
      Gesture.Tap().runOnJS(true).maxDistance(SLOP).onStart(read),
    );
  }, [touched, history, chart, plotWidth]);

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        focusable
        role="slider"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(across)}
        aria-valuetext={text}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) => {
          const step = nativeEvent.actionName === 'increment' ? SPOKEN_STEP : -SPOKEN_STEP;
          touched.setState(timeAt(range, fractionOf(range, wantedTime) + step));
        }}
        style={styles.area}
      >
        {touchedTime !== null && <Reading across={across} heights={heights} text={text} />}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ area: { position: 'absolute', ...plotInsets } });
