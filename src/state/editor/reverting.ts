import { z } from 'zod';

import { msg } from '../../locales';
import { locateFile } from '../../panel/editor/read';
import { revertFromHistory, revertSave, type Saved } from '../../panel/editor/save';
import { nameOf } from '../../panel/files/paths';
import { printable } from '../../panel/helper';
import { reloadOpenLiteSpeedFor } from '../../panel/webServer/config';
import type { Change } from '../../runtime/change';
import { defineUndo } from '../../runtime/undo';
import { queryKeys } from '../queryKeys';
import { pathTarget } from '../targets';

function reverting(path: string, run: Change['run']): Change {
  const named = { name: printable(nameOf(path)) };
  return {
    touches: [pathTarget(path)],
    title: msg('editor.reverting', named),
    async run(panel, job) {
      const reverted = await run(panel, job);
      await reloadOpenLiteSpeedFor(panel, path, job);
      return reverted;
    },
    done: () => msg('editor.reverted', named),
    refresh: [queryKeys.editor, queryKeys.files, queryKeys.sites],
  };
}

/** Puts back the text from before a save that has just been made. */
export const saveReverting = (saved: Saved) =>
  reverting(saved.path, (panel, job) => revertSave(panel, saved, job));

export const saveUndo = defineUndo({
  kind: 'file-save',
  schema: z.object({ path: z.string(), stamp: z.string(), earlier: z.string() }),
  change: (save) => reverting(save.path, (panel, job) => revertFromHistory(panel, save, job)),
  async isPossible(panel, { path, stamp, earlier }) {
    const [file, copy] = await Promise.all([locateFile(panel, path), locateFile(panel, earlier)]);
    return file.stamp === stamp && copy.stamp !== null;
  },
});
