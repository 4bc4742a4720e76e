import type { Machine } from '../machine/machine';
import { machineState } from '../machine/state';

/** What happened on a demo server before it started. The charts and the logs both tell of it. */
export const storyOf = machineState((machine: Machine) => {
  const today = machine.now().startOf('day');
  const at = (daysAgo: number, hour: number, minute: number) =>
    today.minus({ days: daysAgo }).set({ hour, minute });
  return {
    at,
    /** A crawler floods the shop's search until PHP falls over. */
    crawl: at(1, 14, 20),
    /** A sale brings an evening of real visitors. */
    sale: at(12, 19, 0),
    /** Monitoring was off between these. */
    gap: { from: at(4, 9, 10), to: at(4, 16, 40) },
  };
});

/** From 0 to 1, and always the same for the same numbers. */
export function noise(moment: number, strand = 0): number {
  const wave = Math.sin(moment + strand * Math.SQRT2) * 100_000;
  return wave - Math.floor(wave);
}
