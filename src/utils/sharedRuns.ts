/**
 * Runs a task that never rejects, one run at a time for each key. A caller shares any run that started at or
 * after `since`; otherwise a new one follows the current.
 */
export function sharedRuns<Options>(task: (key: string, options?: Options) => Promise<void>) {
  const latest = new Map<string, { startedAt: number; done: Promise<void> }>();
  const current = (key: string) => Promise.resolve(latest.get(key)?.done);

  function request(key: string, since = Infinity, options?: Options) {
    const last = latest.get(key);
    if (last && last.startedAt >= since) return last.done;
    const run = {
      startedAt: Infinity,
      done: current(key).then(() => {
        run.startedAt = Date.now();
        return task(key, options);
      }),
    };
    latest.set(key, run);
    return run.done;
  }

  return Object.assign(request, { current });
}
