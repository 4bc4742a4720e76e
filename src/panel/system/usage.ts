import type { Disk, Snapshot } from './status';

type UsageLevel = 'normal' | 'high' | 'critical';

export function usageLevelOf(usedPct: number): UsageLevel {
  if (usedPct > 90) return 'critical';
  return usedPct > 80 ? 'high' : 'normal';
}

export const memoryPct = ({ memUsedMB, memTotalMB }: Snapshot) => (100 * memUsedMB) / (memTotalMB || 1);

/** Full at two waiting processes a core, which is the panel's own limit. */
export const loadPct = ({ load1, cpuCores }: Snapshot) => (100 * load1) / (2 * (cpuCores || 1));

export const fullDisks = ({ disks }: Pick<Snapshot, 'disks'>): Disk[] =>
  disks.filter((disk) => usageLevelOf(disk.usedPct) === 'critical');
