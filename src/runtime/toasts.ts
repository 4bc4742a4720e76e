import { createStore } from 'zustand/vanilla';

export interface Toast {
  text: string;
  /** The server that it is about, named on the toast when another is on screen. */
  serverId?: string;
  /** What its change touched. A later change to any of it makes the toast outdated. */
  touches?: string[];
  /** It is about a lost connection, so it is outdated once the server answers. */
  untilReached?: boolean;
  isError?: boolean;
  isWarning?: boolean;
  action?: { label: string; onPress: () => void };
}

type Queued = Toast & { id: number };

/** A failure or a warning keeps its place for this long before an unrelated result replaces it. */
const READING_MS = 4_000;
/** One that arrived just as its user left the screen has not been read. */
const GLANCE_MS = 2_500;

function lifetimeOf({ isError, isWarning, action }: Toast) {
  if (action) return 30_000;
  return isError || isWarning ? 12_000 : 4_000;
}

export type Toasts = ReturnType<typeof createToasts>;

/** One result at a time: the first in the queue is the one on screen. */
export function createToasts() {
  const queue = createStore<Queued[]>(() => []);
  /** The toast whose whole text is open in a dialog. */
  const expanded = createStore<Toast | null>(() => null);
  let lastId = 0;
  let shownAt = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function setQueue(toasts: Queued[]) {
    const [first, next] = toasts;
    if (first !== queue.getState()[0]) shownAt = Date.now();
    queue.setState(toasts, true);
    if (first) endAfter(first, next ? READING_MS : lifetimeOf(first));
  }

  function endAfter(shown: Queued, ms: number) {
    clearTimeout(timer);
    timer = setTimeout(() => dismiss((toast) => toast === shown), Math.max(0, shownAt + ms - Date.now()));
  }

  function dismiss(isOutdated: (toast: Queued) => boolean) {
    const toasts = queue.getState();
    if (toasts.some(isOutdated)) setQueue(toasts.filter((toast) => !isOutdated(toast)));
  }

  function show(toast: Toast) {
    const isRepeated = ({ text, serverId }: Toast) => text === toast.text && serverId === toast.serverId;
    const unread = queue.getState().filter((old) => (old.isError || old.isWarning) && !isRepeated(old));
    setQueue([...unread, { ...toast, id: (lastId += 1) }]);
  }

  /** A failure belongs to the screen on which it was read. */
  function leaveScreen() {
    const [first] = queue.getState();
    if (first?.isError && !first.action) endAfter(first, GLANCE_MS);
  }

  return { queue, expanded, show, dismiss, leaveScreen };
}
