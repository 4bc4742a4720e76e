import type { QueryKey } from '@tanstack/react-query';

import { useRuntime } from '../app/useRuntime';
import { useServer } from './useServer';

/** Fetches again every read on screen whose key starts with this one. */
export function useRefresh(key: QueryKey) {
  const { queries } = useRuntime();
  const { id } = useServer();
  return () => queries.invalidateQueries({ queryKey: [id, ...key] });
}
