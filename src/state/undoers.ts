import type { Undoer } from '../runtime/undo';
import { siteRestoreUndo } from './backups/siteRestore';
import { databaseRestoreUndo } from './databases/restore';
import { saveUndo } from './editor/reverting';
import { deletionUndo } from './files/recycleBin';
import { moveUndo } from './files/transfers';
import { firewallUndoers } from './firewall/changes';
import { siteUndoers } from './sites/undoers';

export const allUndoers = (): Undoer[] => [
  ...siteUndoers,
  siteRestoreUndo,
  databaseRestoreUndo,
  deletionUndo,
  moveUndo,
  saveUndo,
  ...firewallUndoers,
];
