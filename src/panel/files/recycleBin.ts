import { decodeHTML } from 'entities';
import { z } from 'zod';

import { flag, numeric } from '../client/fields';
import type { Panel } from '../client/panel';
import { parseOrThrow } from '../client/rules';
import { writeAndVerify } from '../client/writeAndVerify';
import { MOST_ENTRIES } from './listing';
import { nameOf } from './paths';
import { fitsInName, unquotedRule } from './rules';

export interface BinItem {
  /** Its name in the bin, as listed: the path with `_bt_` for each slash, then `_t_` and the time. */
  id: string;
  name: string;
  /** Where it came from. */
  path: string;
  isDir: boolean;
  sizeBytes: number;
  deletedAt: number;
}

/** Where the panel puts it back. A path with `_t_` or `_bt_` of its own does not survive this. */
const restoredPath = (stored: string) => stored.replaceAll('_bt_', '/').split('_t_')[0];

const storedName = (path: string) => `${path.replaceAll('/', '_bt_')}_t_0000000000.0000000`;

/**
 * The panel deletes for good what has too long a name for the bin. It cannot find a stored name that its
 * own list or decoding alters, and takes one with `BTDB_` for a database.
 */
export const canComeBack = (path: string) =>
  fitsInName(storedName(path)) &&
  restoredPath(storedName(path)) === path &&
  !/[<>;\\]|BTDB_/.test(path) &&
  decodeHTML(path) === path;

const row = z.object({ rname: z.string(), time: numeric, size: numeric.catch(0), is_dir: flag.catch(false) });
const isOn = flag.catch(true);

const bin = z
  .union([
    z.object({ list: z.array(row), status: isOn }),
    z
      .object({ dirs: z.array(row), files: z.array(row), status: isOn })
      .transform(({ dirs, files, status }) => ({
        list: [...dirs.map((folder) => ({ ...folder, is_dir: true })), ...files],
        status,
      })),
  ])
  .transform(({ list, status }) => ({
    isOn: status,
    items: list
      // The rest are deleted databases.
      .filter(({ rname }) => rname.startsWith('_bt_'))
      .map(({ rname, time, size, is_dir }): BinItem => {
        const path = rname
          .replace(/_t_[\d.]+$/, '')
          .replaceAll('_bt_', '/')
          .replaceAll('&#x27;', "'")
          .replaceAll('&quot;', '"');
        return {
          id: rname,
          name: nameOf(path),
          path,
          isDir: is_dir,
          sizeBytes: size,
          deletedAt: time * 1000,
        };
      })
      .sort((a, b) => b.deletedAt - a.deletedAt),
  }));

/** Newest first. BaoTa sends only 10 unless it is given a limit. */
export const readBin = (panel: Panel) =>
  panel.read('/files?action=Get_Recycle_bin', { p: 1, limit: MOST_ENTRIES }, bin);

export async function purge(panel: Panel, { id, path }: BinItem) {
  parseOrThrow(unquotedRule, path);
  return writeAndVerify({
    send: () => panel.write('/files?action=Del_Recycle_bin', { path: id }, { pace: 'long' }),
    readBack: async () => !(await readBin(panel)).items.some((item) => item.id === id),
  });
}
