import { useMemo } from 'react';

import type { Toast } from '../../runtime/toasts';
import { errorMessage } from '../../utils/errorMessage';
import { useRuntime } from './useRuntime';

/** For what happens on the phone. A change to a server reports itself. */
export function useToast() {
  const { toasts } = useRuntime();
  return useMemo(
    () => ({
      show: (text: string, action?: Toast['action']) => toasts.show({ text, action }),
      failure: (error: unknown) => toasts.show({ text: errorMessage(error), isError: true }),
    }),
    [toasts],
  );
}
