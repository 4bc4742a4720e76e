import { useEffect, useRef } from 'react';

import { useFrame } from '../../components/screen/frame';
import type { Confirmation } from '../../panel/client/job';
import { useRuntime } from './useRuntime';

/** Asks in the shared dialog, for as long as the asker is on screen. A change carries its own `confirm`. */
export function useConfirm() {
  const { questions } = useRuntime();
  const { serverName } = useFrame();
  const mounted = useRef<AbortSignal>(undefined);
  useEffect(() => {
    const controller = new AbortController();
    mounted.current = controller.signal;
    return () => controller.abort();
  }, []);

  return (confirmation: Confirmation) => questions.confirm(confirmation, serverName, mounted.current);
}
