import Svg, { G, Line, Path } from 'react-native-svg';

import { usePalette } from '../styles/theme';
import type { MeterTone } from './Meter';

const HEIGHT = 56;

interface Props {
  series: { values: number[]; tone: MeterTone }[];
  /** How many values fill the width; the newest is at the right edge. */
  capacity: number;
}

export function Sparkline({ series, capacity }: Props) {
  const palette = usePalette();
  const width = capacity - 1;
  const peak = Math.max(1, ...series.flatMap(({ values }) => values));

  return (
    <Svg
      aria-hidden
      width="100%"
      height={HEIGHT}
      viewBox={`0 0 ${width} ${HEIGHT}`}
      preserveAspectRatio="none"
    >
      <Line x1={0} x2={width} y1={HEIGHT - 0.5} y2={HEIGHT - 0.5} stroke={palette.line} />
      {series.map(({ values, tone }) => {
        if (values.length < 2) return null;
        const first = capacity - values.length;
        const points = values.map(
          (value, index) => `${first + index} ${HEIGHT - 2 - (value / peak) * (HEIGHT - 4)}`,
        );
        const line = `M ${points.join(' L ')}`;
        return (
          <G key={tone}>
            <Path d={`${line} V ${HEIGHT} H ${first} Z`} fill={palette[tone]} fillOpacity={0.14} />
            <Path
              d={line}
              fill="none"
              stroke={palette[tone]}
              strokeWidth={1.5}
              strokeLinejoin="round"
              vectorEffect="non-scaling-stroke"
            />
          </G>
        );
      })}
    </Svg>
  );
}
