import { createStore } from 'zustand/vanilla';

interface Toast {
  text: string;
  /** The server that it is about, named on the toast when another is on screen. */
  serverId?: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
}

const MOST_SHOWN = 2;

export type Toasts = ReturnType<typeof createToasts>;

export function createToasts() {
  const shown = createStore<(Toast & { id: number })[]>(() => []);
  let lastId = 0;

  const dismiss = (id: number) => shown.setState((toasts) => toasts.filter((toast) => toast.id !== id), true);

  function show(toast: Toast) {
    const id = (lastId += 1);
    const stillNeeded = shown
      .getState()
      .filter((old) => (old.isError || old.action) && old.text !== toast.text);
    shown.setState([...stillNeeded, { ...toast, id }].slice(-MOST_SHOWN), true);
    // A failure that offers a way out, such as Undo, waits for the user.
    if (toast.isError && toast.action) return;
    setTimeout(() => dismiss(id), toast.action ? 30_000 : toast.isError ? 12_000 : 4_000);
  }

  return { shown, show, dismiss };
}
