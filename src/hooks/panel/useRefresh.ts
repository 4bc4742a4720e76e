import type { QueryKey } from '@tanstack/react-query';

import { useRuntime } from '../app/useRuntime';
import { useServer } from './useServer';

/** Fetches again every read on screen whose key starts with one of these. */
export function useRefresh(...keys: QueryKey[]) {
  const { queries } = useRuntime();
  const { id } = useServer();
  return () => Promise.all(keys.map((key) => queries.invalidateQueries({ queryKey: [id, ...key] })));
}
