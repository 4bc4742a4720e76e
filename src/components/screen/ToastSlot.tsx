import { useId, useLayoutEffect } from 'react';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';

import { useFrame } from './frame';

/** From back to front. */
const slots = createStore<string[]>(() => []);

/** Toasts take room of their own, so that they cover nothing: under the front dialog, or else the screen. */
export function ToastSlot({ inDialog = false }: { inDialog?: boolean }) {
  const id = useId();
  const { toasts } = useFrame();

  useLayoutEffect(() => {
    slots.setState((ids) => (inDialog ? [...ids, id] : [id, ...ids]), true);
    return () => slots.setState((ids) => ids.filter((other) => other !== id), true);
  }, [id, inDialog]);

  return useStore(slots, (ids) => ids.at(-1) === id) ? toasts : null;
}
