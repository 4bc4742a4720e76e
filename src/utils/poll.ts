import type { Sleep } from './sleep';

export interface PollOptions {
  /** Counted in attempts, not in time, which runs on while the app is suspended. */
  attempts: number;
  /** The pause after an attempt. The first attempt is number 1. */
  intervalMs: number | ((attempt: number) => number);
  signal?: AbortSignal;
}

/** Asks until `check` gives a value. Resolves with undefined once the attempts run out or `signal` aborts. */
export async function poll<T>(
  check: (attempt: number) => Promise<T | undefined>,
  { attempts, intervalMs, signal }: PollOptions,
  sleep: Sleep,
): Promise<T | undefined> {
  for (let attempt = 1; !signal?.aborted; attempt += 1) {
    const found = await check(attempt);
    if (found !== undefined || attempt >= attempts) return found;
    await sleep(typeof intervalMs === 'number' ? intervalMs : intervalMs(attempt), signal);
  }
  return undefined;
}
