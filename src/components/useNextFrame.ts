import { useEffect, useState } from 'react';

/**
 * Follows a value one frame late, which keeps work out of the frame that answers a tap. Unlike
 * `useDeferredValue`, it cannot be held back by a stream of other updates, such as a job's progress.
 */
export function useNextFrame(value: boolean, initial = value) {
  const [late, setLate] = useState(initial);
  useEffect(() => {
    if (late === value) return;
    const frame = requestAnimationFrame(() => setLate(value));
    return () => cancelAnimationFrame(frame);
  }, [late, value]);
  return late;
}
