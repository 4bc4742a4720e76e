import { fromBase64 } from '@exodus/bytes/base64.js';
import { z } from 'zod';

import { onAbort } from '../../utils/onAbort';
import { hasCode, nullIfAbsent } from '../client/errors';
import type { Panel } from '../client/panel';
import { statPath, type FileEntry } from '../files/listing';
import { defineJob, failedWith, helperRead } from '../helper';
import { isReadableByPanel, MOST_OPENED_BYTES, readBody } from './body';

const factsSchema = z.object({
  path: z.string(),
  sizeBytes: z.number(),
  /** In Unix seconds. */
  mtime: z.number(),
  perms: z.string(),
  owner: z.string(),
});

export interface RawFile extends z.infer<typeof factsSchema> {
  /** Null for a file that is too large. */
  bytes: Uint8Array | null;
  /** Under BaoTa's tamper protection. */
  isLocked: boolean;
}

export interface ReadOptions {
  signal?: AbortSignal;
  /** The file's row, if it has just been listed, which spares a second listing. */
  listed?: FileEntry;
}

const readJob = defineJob({
  name: 'editor.read',
  result: factsSchema.extend({ content: z.string().nullable() }),
});

const locateJob = defineJob({
  name: 'editor.locate',
  result: z.object({ path: z.string(), stamp: z.string().nullable() }),
});

/** A file's path with no link in it, and a stamp that differs after any write; null if it is not there. */
export const locateFile = (panel: Panel, path: string) => helperRead(panel, locateJob, { path });

export async function readByHelper(
  panel: Panel,
  path: string,
  signal?: AbortSignal,
): Promise<RawFile | null> {
  try {
    const { content, ...facts } = await helperRead(
      panel,
      readJob,
      { path, mostBytes: MOST_OPENED_BYTES },
      { signal },
    );
    return { ...facts, bytes: content === null ? null : fromBase64(content), isLocked: false };
  } catch (error) {
    if (failedWith(error, 'notFound')) return null;
    throw error;
  }
}

async function readByPanel(panel: Panel, path: string, { signal, listed }: ReadOptions) {
  const stat = () => statPath(panel, path).catch(nullIfAbsent);
  const earlyStat = listed ? null : stat();
  const reading = new AbortController();
  const stopListening = onAbort(signal, () => reading.abort());
  const read = () => readBody(panel, path, reading.signal).catch(nullIfAbsent);
  // Reading creates a missing file whose path holds "rewrite". Only a site's own rules should be.
  const earlyRead = path.includes('rewrite') && !path.includes('/panel/vhost/rewrite/') ? null : read();
  earlyRead?.catch(() => undefined);
  try {
    const early = listed && (await earlyRead);
    const isAsListed =
      early?.mtime && early.mtime * 1000 === listed?.modifiedAt && early.bytes?.length === listed.sizeBytes;
    const entry = isAsListed ? listed : await (earlyStat ?? stat());
    const isWorthReading = entry && !entry.isDir && entry.sizeBytes <= MOST_OPENED_BYTES;
    return { entry, body: isWorthReading ? await (earlyRead ?? read()) : null };
  } finally {
    stopListening();
    reading.abort();
  }
}

/**
 * Null if there is no such file. The panel answers for most files in one round trip, and the helper for the
 * rest. A link gives its target, whose path the editor then shows.
 */
export async function readFile(panel: Panel, path: string, options: ReadOptions): Promise<RawFile | null> {
  const { signal } = options;
  if (!isReadableByPanel(path)) return readByHelper(panel, path, signal);
  const { entry, body } = await readByPanel(panel, path, options);
  const isLocked = body?.isLocked ?? false;

  let quick: RawFile | undefined;
  if (entry && !entry.isDir && (body?.bytes || entry.sizeBytes > MOST_OPENED_BYTES)) {
    const { sizeBytes, perms, owner, modifiedAt, linkTarget } = entry;
    const mtime = body?.mtime ?? modifiedAt / 1000;
    quick = { path, sizeBytes, perms, owner, mtime, isLocked, bytes: body?.bytes ?? null };
    if (linkTarget === null) return quick;
  }
  try {
    const file = await readByHelper(panel, path, signal);
    return file && { ...file, isLocked };
  } catch (error) {
    // Reading still works on a panel that is too old for the helper.
    if (hasCode(error, 'unsupported') && (quick || !entry)) return quick ?? null;
    throw error;
  }
}
