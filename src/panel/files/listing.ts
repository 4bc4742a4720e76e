import { z } from 'zod';

import { msg } from '../../locales';
import { hasCode, PanelError } from '../client/errors';
import type { Panel } from '../client/panel';
import { failedWith, helperRead } from '../helper';
import { entryIn, MOST_ENTRIES, rowSchema, type FileEntry, type Folder } from './entries';
import { defineFileJob } from './jobs';
import { shown } from './names';
import { listByPanel } from './panelListing';
import { isAlteredByPanel, nameOf, parentOf } from './paths';

export type { FileEntry, Folder };

const listJob = defineFileJob({
  name: 'files.list',
  result: z.object({
    folder: z
      .object({ entries: z.array(rowSchema), total: z.number(), hasRecycleBin: z.boolean() })
      .nullable(),
  }),
});

async function listByHelper(panel: Panel, path: string, search: string): Promise<Folder | null> {
  const { folder } = await helperRead(panel, listJob, { path, search, most: MOST_ENTRIES });
  return folder && { ...folder, path, entries: folder.entries.map((row) => entryIn(path, row)) };
}

/**
 * Null if there is no such folder. `search` keeps the names that contain it, in any letter case. The panel
 * is quicker, so the helper is asked only where the panel would alter the path or a name.
 */
export async function findFolder(panel: Panel, path: string, search = '') {
  if (!path.startsWith('/')) throw new PanelError('invalid', msg('rules.pathAbsolute'));
  if (isAlteredByPanel(path) || isAlteredByPanel(search)) return listByHelper(panel, path, search);
  const { folder, isExact } = await listByPanel(panel, path, search);
  if (isExact) return folder;
  return listByHelper(panel, path, search).catch((error: unknown) => {
    // Where the helper cannot list, it changes nothing either, so a wrong name does no harm.
    if (failedWith(error, 'unsafeLink') || hasCode(error, 'unsupported')) return folder;
    throw error;
  });
}

export async function listFolder(panel: Panel, path: string, search?: string) {
  const folder = await findFolder(panel, path, search);
  if (!folder) throw new PanelError('rejected', msg('files.refused.noFolder', { path: shown(path) }));
  return folder;
}

export const entryNamed = (folder: Folder | null, name: string) =>
  folder?.entries.find((entry) => entry.name === name) ?? null;

/** Null if nothing is there. The panels' own stat calls hash the whole file, or miss names beyond ASCII. */
export const statPath = async (panel: Panel, path: string) =>
  entryNamed(await findFolder(panel, parentOf(path), nameOf(path)), nameOf(path));

export const namesIn = ({ entries }: Folder) => new Set(entries.map(({ name }) => name));
