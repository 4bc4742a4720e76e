import type { Undoer } from '../runtime/undo';
import { restoreUndo } from './databases/jobs';
import { saveUndo } from './editor/reverting';
import { deletionUndo } from './files/deletions';

export const allUndoers = (): Undoer[] => [restoreUndo, deletionUndo, saveUndo];
