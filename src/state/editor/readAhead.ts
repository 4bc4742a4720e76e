import type { Panel } from '../../panel/client/panel';
import { openFile, type Opened } from '../../panel/editor/open';
import type { FileEntry } from '../../panel/files/listing';
import { onAbort } from '../../utils/onAbort';

/** An old copy must not be edited. */
const FRESH_MS = 2000;

interface Reading {
  startedAt: number;
  opening: Promise<Opened>;
  canceller: AbortController;
}

const createReadings = () => new Map<string, Reading>();

/** Sends a file's read at the tap, so that its screen is built while the read is on the wire. */
export function readAhead(panel: Panel, listed: FileEntry) {
  const { path } = listed;
  const canceller = new AbortController();
  const opening = openFile(panel, path, { signal: canceller.signal, listed });
  opening.catch(() => undefined);
  panel.shared(createReadings).clear();
  panel.shared(createReadings).set(path, { startedAt: Date.now(), opening, canceller });
}

/** Takes over the read that was sent ahead, or sends one. */
export function takeRead(panel: Panel, path: string, signal: AbortSignal) {
  const reading = panel.shared(createReadings).get(path);
  panel.shared(createReadings).clear();
  if (!reading || Date.now() - reading.startedAt > FRESH_MS) return openFile(panel, path, { signal });
  onAbort(signal, () => reading.canceller.abort());
  return reading.opening;
}
