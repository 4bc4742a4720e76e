import type { Panel } from '../client/panel';
import { noteRule, parseOrThrow } from '../client/rules';
import { sendNote } from '../client/table';
import { writeAndVerify } from '../client/writeAndVerify';
import { listBackupRows, type BackupRow } from './backupRows';

export type RowRef = Pick<BackupRow, 'id' | 'ownerKind' | 'ownerId'>;

/** One of the panel's backups, or a safety copy of ours. */
export interface Backup extends Omit<BackupRow, keyof RowRef> {
  /** Null for a safety copy, which the panel does not list. */
  row: RowRef | null;
  expiresAt: number | null;
}

export const fromRow = ({ id, ownerKind, ownerId, ...facts }: BackupRow): Backup => ({
  ...facts,
  row: { id, ownerKind, ownerId },
  expiresAt: null,
});

export const fromSafetyCopy = (
  copy: Pick<Backup, 'path' | 'fileName' | 'sizeBytes' | 'madeAt' | 'expiresAt'>,
): Backup => ({
  ...copy,
  row: null,
  note: '',
  isMissing: false,
  isInCloud: false,
  isSafetyCopy: true,
  hasFailed: false,
});

export const canRestore = ({ isMissing, hasFailed }: Pick<Backup, 'isMissing' | 'hasFailed'>) =>
  !isMissing && !hasFailed;

export const findBackupRow = async (panel: Panel, { id, ownerKind, ownerId }: RowRef) =>
  (await listBackupRows(panel, ownerKind, ownerId)).find((row) => row.id === id);

/** Deletes its file too. */
export const deleteBackupRow = (panel: Panel, row: RowRef) =>
  writeAndVerify({
    send: () => panel.write(`/${row.ownerKind}?action=DelBackup`, { id: row.id }),
    readBack: async () => !(await findBackupRow(panel, row)),
  });

export async function setBackupNote(panel: Panel, row: RowRef, typed: string) {
  const note = parseOrThrow(noteRule, typed);
  return writeAndVerify({
    send: () => sendNote(panel, 'backup', row.id, note),
    readBack: async () => (await findBackupRow(panel, row))?.note === note,
  });
}
