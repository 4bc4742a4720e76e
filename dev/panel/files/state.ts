import { machineState } from '../machine/state';

export const filesOf = machineState(() => ({
  hasRecycleBin: true,
  /** Copies and moves to the bin then fail, and a tar archive is cut short. */
  isDiskFull: false,
  /** Files that have a second name. */
  hardLinked: new Set<string>(),
  /** Mount points that the panel's status leaves out. */
  unlistedMounts: [] as string[],
  /** Each text that a real panel's root shell would have read as more than one plain path. */
  shellAccidents: [] as string[],
  /** How long a job stays in the panel's queue. */
  queueMs: 4000,
  /** By the path of the archive. */
  passwords: new Map<string, string>(),
}));
