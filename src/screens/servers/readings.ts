import type { MeterTone } from '../../components/Meter';
import type { Snapshot } from '../../panel/system/status';
import { loadPct, memoryPct, usageLevelOf } from '../../panel/system/usage';
import { formatPercent } from '../../utils/sizes';

const usageTones = { normal: 'fill', high: 'warning', critical: 'bad' } as const;

/** Figures that are no longer fresh are grey. */
export const toneOf = (percent: number, isLive: boolean): MeterTone =>
  isLive ? usageTones[usageLevelOf(percent)] : 'muted';

const share = (percent: number | undefined) => ({
  percent: percent ?? 0,
  figure: percent === undefined ? '–' : formatPercent(percent),
});

/** The four figures that a card and Overview both show. */
export const readingsOf = (snapshot: Snapshot) =>
  [
    { name: 'cpu', ...share(snapshot.cpuPct) },
    { name: 'memory', ...share(memoryPct(snapshot)) },
    { name: 'disk', ...share(snapshot.disks[0]?.usedPct) },
    { name: 'load', percent: loadPct(snapshot), figure: snapshot.load1.toFixed(snapshot.load1 < 10 ? 2 : 1) },
  ] as const;
