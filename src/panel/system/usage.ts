import type { Disk, Snapshot } from './status';

type UsageLevel = 'normal' | 'high' | 'critical';

export function usageLevelOf(usedPct: number): UsageLevel {
  if (usedPct > 90) return 'critical';
  return usedPct > 80 ? 'high' : 'normal';
}

export const memoryPct = ({ memUsedMB, memTotalMB }: Snapshot) => (100 * memUsedMB) / (memTotalMB || 1);

/** Full at two waiting processes a core, which is the panel's own limit. */
export const loadPct = ({ load1, cpuCores }: Snapshot) => (100 * load1) / (2 * (cpuCores || 1));

export const isCritical = (usedPct = 0) => usageLevelOf(usedPct) === 'critical';

/** A disk with no free inodes takes no new file, however much space it has. */
export const diskPressurePct = ({ usedPct, inodesUsedPct = 0 }: Disk) => Math.max(usedPct, inodesUsedPct);
