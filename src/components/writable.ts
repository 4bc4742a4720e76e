import { createContext, useContext } from 'react';

import { useFrame } from './screen/frame';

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

export interface Action {
  onPress?: () => unknown;
  /** It leads to a job of the helper. A server that cannot run one says so at the tap, before any form. */
  needsHelper?: boolean;
}

export function usePress() {
  const { refuseHelperJob } = useFrame();
  return ({ onPress, needsHelper }: Action) =>
    needsHelper && refuseHelperJob ? refuseHelperJob() : onPress?.();
}
