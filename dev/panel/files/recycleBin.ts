import type { Machine } from '../machine/machine';
import { machineState } from '../machine/state';

export const RECYCLE_BIN = '/.Recycle_bin';

/** As the helper's notes: where each item came from, which its name may not tell. */
const originsOf = machineState(() => new Map<string, string>());

let lastMicrosecond = 100_000;

/** Returns the item's name in the bin. */
export function moveToBin(machine: Machine, path: string, time = machine.now()): string {
  const id = `${path.replaceAll('/', '_bt_')}_t_${time.toUnixInteger()}.${(lastMicrosecond += 1)}`;
  machine.disk.move(path, `${RECYCLE_BIN}/${id}`);
  originsOf(machine).set(id, path);
  return id;
}

/** Newest first, and without deleted databases. */
export const binItems = (machine: Machine) =>
  machine.disk
    .list(RECYCLE_BIN)
    .flatMap(({ name: id, path: place, entry }) => {
      const [, stored, time] = /^(_bt_.+)_t_([\d.]+)$/s.exec(id) ?? [];
      const path = originsOf(machine).get(id) ?? stored?.replaceAll('_bt_', '/');
      return path ? { id, path, place, entry, deletedAt: Number(time) * 1000 } : [];
    })
    .sort((a, b) => b.deletedAt - a.deletedAt);
