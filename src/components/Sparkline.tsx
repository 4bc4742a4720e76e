import Svg, { G, Path } from 'react-native-svg';

import { usePalette } from '../styles/theme';
import type { MeterTone } from './Meter';

const WIDTH = 320;
const HEIGHT = 56;

export function Sparkline({ series }: { series: { values: number[]; tone: MeterTone }[] }) {
  const palette = usePalette();
  const ceiling = 1.15 * Math.max(1, ...series.flatMap(({ values }) => values));

  return (
    <Svg
      aria-hidden
      width="100%"
      height={HEIGHT}
      viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
      preserveAspectRatio="none"
    >
      {series.map(({ values, tone }, order) => {
        const step = WIDTH / Math.max(1, values.length - 1);
        const points = values.map(
          (value, index) => `${index * step} ${(HEIGHT - 1) * (1 - value / ceiling)}`,
        );
        const line = `M ${points.join(' L ')} H ${WIDTH}`;
        return (
          <G key={order}>
            <Path d={`${line} V ${HEIGHT} H 0 Z`} fill={palette[tone]} fillOpacity={0.14} />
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
