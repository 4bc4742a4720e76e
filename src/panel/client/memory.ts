const KEEP_MS = 10 * 60_000;

/** Keeps results for a while. A failure is not kept, so the next caller tries again. */
export function createMemory() {
  const kept = new Map<unknown, { result: Promise<unknown>; at: number }>();
  const lastLoaded = new Map<unknown, unknown>();

  function recent<T>(key: unknown, load: () => Promise<T>): Promise<T> {
    const known = kept.get(key);
    if (known && Date.now() - known.at < KEEP_MS) return known.result as Promise<T>;
    const result = load();
    kept.set(key, { result, at: Date.now() });
    result.then(
      (value) => lastLoaded.set(key, value),
      () => kept.delete(key),
    );
    return result;
  }

  /** Waits only for the first result. One that has grown old is still given, while `renew` replaces it. */
  async function latest<T>(key: unknown, load: () => Promise<T>, renew: () => Promise<T>): Promise<T> {
    if (!lastLoaded.has(key)) return recent(key, load);
    void recent(key, renew);
    return lastLoaded.get(key) as T;
  }

  return { recent, latest };
}
