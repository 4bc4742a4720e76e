import { memo } from 'react';
import { LineChart } from 'react-native-chart-kit/v2';

import type { History, Measure } from '../../panel/monitoring/history';
import { thinnedStretches, valueOf } from '../../panel/monitoring/trace';
import { usePalette } from '../../styles/theme';
import { lineTone, measuresOf, type Chart } from './charts';
import type { Scale } from './scales';

const LABEL_WIDTH = 32;
export const PLOT_HEIGHT = 124;
/** Where the library puts the lines within its box. */
export const plotInsets = { top: 16, right: 18, bottom: 12, left: 18 + LABEL_WIDTH };

type Datum = { time: number } & Partial<Record<Measure, number | null>>;

/** Values are in steps of the scale. Blanks break the line at each gap, and stretch the axis over the range. */
function dataOf(history: History, measures: Measure[], { step }: Scale) {
  const datum = (time: number, read: (measure: Measure) => number | null = () => null): Datum => ({
    time,
    ...Object.fromEntries(measures.map((measure) => [measure, read(measure)])),
  });
  const lines = thinnedStretches(history, measures).flatMap((stretch) => {
    const data = stretch.map((point) => datum(point.time, (measure) => valueOf(point, measure) / step));
    // A lone point shows only as a line to itself.
    return [...data, ...(data.length === 1 ? data : []), ...data.slice(-1).map(({ time }) => datum(time))];
  });
  return [datum(history.range.start), ...lines, datum(history.range.end)];
}

interface Props {
  chart: Chart;
  /** Without it, only the grid is drawn. */
  history?: History;
  scale: Scale;
  width: number;
  label: string;
}

export const Plot = memo(function Plot({ chart, history, scale, width, label }: Props) {
  const palette = usePalette();
  const measures = measuresOf(chart);
  return (
    <LineChart<Datum>
      accessibilityLabel={label}
      data={history ? dataOf(history, measures, scale) : []}
      xKey="time"
      series={measures.map((yKey, index) => ({ yKey, color: palette[lineTone(index)], strokeWidth: 1.5 }))}
      width={width}
      height={PLOT_HEIGHT}
      area
      areaFill={{ fromOpacity: 0.16, toOpacity: 0.12 }}
      showDots={false}
      legend={false}
      decimation={false}
      // Its own time labels sit on data points, which fall on odd minutes.
      labelStrategy="hide"
      formatXLabel={() => ''}
      yDomain={[0, 2]}
      yAxisLabelWidth={LABEL_WIDTH}
      formatYLabel={(steps) => (history && scale.labels[steps]) ?? ''}
      referenceLines={scale.labels.map((_, y) => ({ y, color: palette.line, opacity: 1 }))}
      theme={{
        background: 'transparent',
        plotBackground: 'transparent',
        mutedText: palette.muted,
        typography: { fontFamily: 'system-ui', axisLabelSize: 11 },
      }}
    />
  );
});
