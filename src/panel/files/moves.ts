import type { Panel } from '../client/panel';

type Listener = (from: string, to: string) => void;

const createListeners = () => new Set<Listener>();

/** Hears of each file or folder that the app has renamed or moved on this server. */
export const onMoved = (panel: Panel, listener: Listener) => void panel.shared(createListeners).add(listener);

export const announceMove = (panel: Panel, from: string, to: string) =>
  panel.shared(createListeners).forEach((listener) => listener(from, to));
