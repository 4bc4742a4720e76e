import { useMemo } from 'react';

import { errorMessage } from '../../utils/errorMessage';
import { useRuntime } from './useRuntime';

/** For what happens on the phone. A change to a server reports itself. */
export function useToast() {
  const { toasts } = useRuntime();
  return useMemo(
    () => ({
      show: (text: string) => toasts.show({ text }),
      failure: (error: unknown) => toasts.show({ text: errorMessage(error), isError: true }),
    }),
    [toasts],
  );
}
