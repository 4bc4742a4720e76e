import { msg } from '../../locales';
import { PanelError } from '../../panel/client/errors';
import type { TextFile, Version } from '../../panel/editor/body';
import { Conflict, saveFile, type Saved } from '../../panel/editor/save';
import { nameOf } from '../../panel/files/paths';
import type { Change } from '../../runtime/change';
import { changeAt } from '../files/changes';
import { queryKeys } from '../queryKeys';

/** A conflict goes to `onConflict` with the server's version, for the editor to ask about. */
export function fileSaving(
  known: Version,
  text: string,
  onConflict: (theirs: TextFile) => void,
): Change<Saved> {
  const named = { name: nameOf(known.path) };
  return {
    touches: changeAt(known.path).touches,
    input: text,
    title: msg('editor.saving', named),
    run: (panel) =>
      saveFile(panel, known, text).catch((error: unknown) => {
        if (!(error instanceof Conflict)) throw error;
        onConflict(error.theirs);
        throw new PanelError('conflict');
      }),
    done: () => msg('editor.saved', named),
    refresh: [queryKeys.files, queryKeys.sites],
  };
}
