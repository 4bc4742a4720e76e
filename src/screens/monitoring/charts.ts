import type { Leader, Measure, Series } from '../../panel/monitoring/history';
import { formatPercent, formatRate } from '../../utils/sizes';
import { loadScale, percentScale, rateScale, type Scale } from './scales';

export interface Chart {
  name: 'load' | 'cpu' | 'memory' | 'disk' | 'network';
  series: Series;
  lines: { measure: Measure; name?: 'read' | 'write' | 'in' | 'out' }[];
  leader?: Leader;
  format: (value: number) => string;
  scaleFor: (peak: number) => Scale;
}

const percent = { series: 'cpuAndMemory', format: formatPercent, scaleFor: percentScale } as const;
const rate = { format: formatRate, scaleFor: rateScale };

export const charts: Chart[] = [
  {
    name: 'load',
    series: 'load',
    lines: [{ measure: 'load' }],
    leader: 'cpuLeader',
    format: (load) => load.toFixed(2),
    scaleFor: loadScale,
  },
  { name: 'cpu', lines: [{ measure: 'cpuPct' }], leader: 'cpuLeader', ...percent },
  { name: 'memory', lines: [{ measure: 'memPct' }], leader: 'memoryLeader', ...percent },
  {
    name: 'disk',
    series: 'disk',
    lines: [
      { measure: 'diskReadBps', name: 'read' },
      { measure: 'diskWriteBps', name: 'write' },
    ],
    ...rate,
  },
  {
    name: 'network',
    series: 'network',
    lines: [
      { measure: 'netInBps', name: 'in' },
      { measure: 'netOutBps', name: 'out' },
    ],
    ...rate,
  },
];

export const measuresOf = ({ lines }: Chart) => lines.map(({ measure }) => measure);

export const lineTone = (index: number) => (index === 0 ? 'icon' : 'second');
