const KEEP_MS = 10 * 60_000;

/** Keeps results for a while. A failure is not kept, so the next caller tries again. */
export function createMemory() {
  const kept = new Map<unknown, { result: Promise<unknown>; at: number }>();

  return function remember<T>(key: unknown, load: () => Promise<T>): Promise<T> {
    const known = kept.get(key);
    if (known && Date.now() - known.at < KEEP_MS) return known.result as Promise<T>;
    const result = load();
    kept.set(key, { result, at: Date.now() });
    result.catch(() => kept.delete(key));
    return result;
  };
}
