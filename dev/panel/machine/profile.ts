import { type EditionName, editions } from '../editions';

export interface Volume {
  path: string;
  sizeGB: number;
  usedPct: number;
  inodesUsedPct?: number;
}

/** What kind of server it is. A test may change it at any time. */
export interface Profile {
  hostName: string;
  /** The public address that the panel believes it has. */
  address: string;
  zone: string;
  cores: number;
  memoryMB: number;
  disks: Volume[];
  /** At the stand-in's start. */
  uptimeDays: number;
  /** The typical figures, around which the readings drift. */
  cpuPct: number;
  memoryPct: number;
  load: number;
  upKBs: number;
  downKBs: number;
}

export const defaultProfile = (edition: EditionName): Profile => ({
  hostName: 'web-01',
  address: '203.0.113.10',
  zone: editions[edition].zone,
  cores: 4,
  memoryMB: 7936,
  disks: [{ path: '/', sizeGB: 160, usedPct: 38 }],
  uptimeDays: 41.3,
  cpuPct: 23,
  memoryPct: 46,
  load: 0.8,
  upKBs: 420,
  downKBs: 96,
});
