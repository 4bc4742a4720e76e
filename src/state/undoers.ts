import type { Undoer } from '../runtime/undo';
import { restoreUndo } from './databases/jobs';
import { saveUndo } from './editor/reverting';
import { deletionUndo } from './files/recycleBin';
import { moveUndo } from './files/transfers';

export const allUndoers = (): Undoer[] => [restoreUndo, deletionUndo, moveUndo, saveUndo];
