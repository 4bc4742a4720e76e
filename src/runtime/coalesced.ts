import { createStore, type StoreApi } from 'zustand/vanilla';

/** A copy of a store that follows it a moment later, so that a burst of changes is drawn once. */
export function coalesced<State>(source: StoreApi<State>) {
  const copy = createStore(source.getState);
  let timer: ReturnType<typeof setTimeout> | undefined;
  source.subscribe(() => {
    timer ??= setTimeout(() => {
      timer = undefined;
      copy.setState(source.getState(), true);
    });
  });
  return copy;
}
