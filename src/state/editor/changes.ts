import { z } from 'zod';

import { msg } from '../../locales';
import { FieldError, hasCode } from '../../panel/client/errors';
import type { TextFile } from '../../panel/editor/open';
import { locateFile } from '../../panel/editor/read';
import { followSave, SAVE_CHECKPOINT, saveFile, type Saved, type Written } from '../../panel/editor/save';
import { nameOf } from '../../panel/files/paths';
import { failedWith, printable } from '../../panel/helper';
import type { Change } from '../../runtime/change';
import { helperResumer } from '../helperResumer';
import { queryKeys } from '../queryKeys';
import { pathTarget } from '../targets';
import { afterSave, type SaveContext } from './afterSave';
import { saveUndo } from './reverting';

type Wanted = Pick<TextFile, 'text' | 'encoding'>;
type Followed = Saved & Pick<Awaited<ReturnType<typeof afterSave>>, 'offer'>;

function writing<Result extends Written>(path: string, run: Change<Result>['run']): Change<Result> {
  const named = { name: printable(nameOf(path)) };
  return {
    touches: [pathTarget(path)],
    title: msg('editor.saving', named),
    run,
    done: ({ isReloaded }) => msg(isReloaded ? 'editor.savedAndReloaded' : 'editor.saved', named),
    undo(outcome) {
      if (outcome.kind !== 'done' || !outcome.result.earlier) return undefined;
      const { path: realPath, stamp, earlier } = outcome.result;
      return saveUndo.with({ path: realPath, stamp, earlier });
    },
    refresh: [queryKeys.files, queryKeys.sites],
  };
}

export const fileSaving = (known: TextFile, wanted: Wanted, context: SaveContext = {}): Change<Followed> => ({
  ...writing<Followed>(known.path, async (panel, job) => {
    const saved = await saveFile(panel, known, wanted, job);
    const { warning, offer } = await afterSave(panel, saved, context, job);
    return { ...saved, offer, warnings: [...(saved.warnings ?? []), ...(warning ? [warning] : [])] };
  }),
  input: wanted.text,
  offer: (outcome) => (outcome.kind === 'done' ? outcome.result.offer : undefined),
});

/** Makes a new file with the old one's mode and owner. It never replaces one. */
export const savingAs = (path: string, like: TextFile, wanted: Wanted, onSaved: (file: TextFile) => void) =>
  writing(path, async (panel, job) => {
    const taken = new FieldError('path', msg('editor.saveAs.taken'));
    if ((await locateFile(panel, path)).stamp !== null) throw taken;
    try {
      const saved = await saveFile(
        panel,
        { ...like, path, text: '', mtime: null, isLocked: false },
        wanted,
        job,
      );
      onSaved(saved.file);
      return saved;
    } catch (error) {
      if (failedWith(error, 'notFound', 'notFolder'))
        throw new FieldError('path', msg('editor.saveAs.noFolder'));
      throw hasCode(error, 'conflict') ? taken : error;
    }
  });

export const saveResumer = helperResumer(
  SAVE_CHECKPOINT,
  z.object({ path: z.string() }),
  ({ path }, ticket) => writing(path, (panel, job) => followSave(panel, ticket, job)),
);
