import { createContext, useContext } from 'react';

/** False while the server cannot be reached. Every control marked `writes` is then disabled. */
export const Writable = createContext(true);

export interface Availability {
  disabled?: boolean;
  /** The control changes the server, or leads only to changing it. */
  writes?: boolean;
}

export function useDisabled({ disabled = false, writes = false }: Availability) {
  const isWritable = useContext(Writable);
  return disabled || (writes && !isWritable);
}
