import type { Profile } from './profile';

export const round = (value: number, digits = 2) => Number(value.toFixed(digits));

/** Within `swing` of 1. Waves of unrelated lengths never visibly repeat, and need no state. */
export function drift(seconds: number, period: number, swing: number): number {
  const angle = (2 * Math.PI * seconds) / period;
  return (
    1 + swing * (0.5 * Math.sin(angle) + 0.3 * Math.sin(angle * Math.E) + 0.2 * Math.sin(angle * 2 * Math.PI))
  );
}

/** What the machine measures at a Unix time. */
export function readingsAt(profile: Profile, seconds: number) {
  const around = (typical: number, period: number, swing: number) =>
    // The typical figure shifts the phase, so that no two servers move in step.
    round(typical * drift(seconds + typical * 1000, period, swing));
  return {
    cpuPct: Math.min(100, round(around(profile.cpuPct, 47, Math.min(0.35, 1 - profile.cpuPct / 100)), 1)),
    memoryPct: Math.min(100, around(profile.memoryPct, 610, 0.015)),
    load1: around(profile.load, 130, 0.25),
    load5: around(profile.load, 700, 0.12),
    load15: around(profile.load, 2300, 0.06),
    upKBs: around(profile.upKBs, 53, 0.6),
    downKBs: around(profile.downKBs, 71, 0.6),
  };
}
