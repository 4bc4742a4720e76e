import { machineState } from '../machine/state';

export const filesOf = machineState(() => ({
  hasRecycleBin: true,
  /** Each text that a real panel's root shell would have read as more than one plain path. */
  shellAccidents: [] as string[],
  /** How long a job stays in the panel's queue. */
  queueMs: 4000,
  /** By the path of the archive. */
  passwords: new Map<string, string>(),
}));
