import { createContext, useContext } from 'react';

import type { Runtime } from '../../runtime/runtime';

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime() {
  const runtime = useContext(RuntimeContext);
  if (!runtime) throw new Error('useRuntime needs the app around it');
  return runtime;
}

export const useServices = () => useRuntime().services;
