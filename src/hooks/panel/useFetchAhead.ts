import { useMemo } from 'react';

import { createFetchAhead } from '../../state/fetchAhead';
import { useRuntime } from '../app/useRuntime';
import { useServer } from './useServer';

export function useFetchAhead() {
  const runtime = useRuntime();
  const { id } = useServer();
  return useMemo(() => createFetchAhead(runtime, id), [runtime, id]);
}
