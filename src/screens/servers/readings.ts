import type { MeterTone } from '../../components/Meter';
import { t } from '../../locales';
import type { Snapshot } from '../../panel/system/status';
import { diskPressurePct, loadPct, memoryPct, usageLevelOf } from '../../panel/system/usage';
import { formatBytes, formatPercent } from '../../utils/sizes';

const usageTones = { normal: 'fill', high: 'warning', critical: 'bad' } as const;

/** Figures that are no longer fresh are grey. */
export const toneOf = (percent: number, isLive: boolean): MeterTone =>
  isLive ? usageTones[usageLevelOf(percent)] : 'muted';

export const usedOf = (usedBytes: number, totalBytes: number) =>
  t('overview.usedOf', { used: formatBytes(usedBytes), total: formatBytes(totalBytes) });

const share = (percent: number | undefined) => ({
  percent: percent ?? 0,
  pressure: percent ?? 0,
  figure: percent === undefined ? '–' : formatPercent(percent),
});

/** The four figures that a card and Overview both show. `pressure` decides the colour. */
export const readingsOf = (snapshot: Snapshot) =>
  [
    { name: 'cpu', ...share(snapshot.cpuPct) },
    { name: 'memory', ...share(memoryPct(snapshot)) },
    {
      name: 'disk',
      ...share(snapshot.disks[0]?.usedPct),
      pressure: snapshot.disks[0] ? diskPressurePct(snapshot.disks[0]) : 0,
    },
    {
      name: 'load',
      ...share(loadPct(snapshot)),
      figure: snapshot.load1.toFixed(snapshot.load1 < 10 ? 2 : 1),
    },
  ] as const;
