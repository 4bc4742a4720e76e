import type { Panel } from '../../panel/client/panel';
import { decodeFile, openFile, type Opened } from '../../panel/editor/open';
import { locateFile } from '../../panel/editor/read';
import type { FoundDraft } from '../../storage/drafts';
import { encodingNames } from '../../utils/encodings';
import type { Editing } from './editing';
import { takeRead } from './readAhead';

export interface Loaded {
  opened: Opened;
  /** For a file whose encoding is yet to be chosen. */
  draft?: FoundDraft | null;
}

const realPathOf = (panel: Panel, path: string) =>
  locateFile(panel, path).then(
    (found) => found.path,
    () => path,
  );

async function loadFirst(panel: Panel, path: string, editing: Editing, signal: AbortSignal): Promise<Loaded> {
  const findDraft = (known: string) =>
    editing.findDraft(known, () => realPathOf(panel, known)).catch(() => null);
  const [first, ofPath] = await Promise.all([takeRead(panel, path, signal), findDraft(path)]);
  const draft = ofPath ?? (first.file.path === path ? null : await findDraft(first.file.path));

  const chosen = encodingNames.find((name) => name === draft?.encoding);
  const opened = first.kind === 'undeclared' && chosen ? decodeFile(first.file, chosen) : first;
  if (opened.kind === 'text' && !editing.state.getState()) editing.start(opened.file, draft);
  return { opened, draft };
}

/** Opens a file with its draft. Later it shows a change on the server, such as an Undo, but never over edits. */
export async function loadFile(
  panel: Panel,
  path: string,
  editing: Editing,
  signal: AbortSignal,
): Promise<Loaded> {
  const work = editing.state.getState();
  if (!work) return loadFirst(panel, path, editing, signal);
  const { file } = work;
  if (work.isDirty) return { opened: { kind: 'text', file } };

  const opened = await openFile(panel, file.path, { signal, encoding: file.encoding });
  const isUntouched = editing.state.getState() === work;
  if (isUntouched && opened.kind === 'text' && opened.file.text !== file.text)
    editing.start(opened.file, work.offered);
  return { opened };
}

/** A draft belongs to the real path. Asking for it also gets the helper ready for the save. */
export async function learnRealPath(panel: Panel, editing: Editing) {
  const path = editing.state.getState()?.file.path;
  if (path) editing.moveFile(path, await realPathOf(panel, path));
}
