import { msg, t, type Message } from '../../locales';
import {
  deleteBackupRow,
  findBackupRow,
  setBackupNote,
  type Backup,
  type RowRef,
} from '../../panel/backups/backup';
import { deleteSiteBackup, type SiteBackup } from '../../panel/backups/siteBackups';
import { PanelError } from '../../panel/client/errors';
import { removeSafetyCopies } from '../../panel/databases/jobs/safetyCopies';
import type { DatabaseRef } from '../../panel/databases/list';
import type { Site } from '../../panel/sites/sites';
import type { Change } from '../../runtime/change';
import { noteEdit } from '../noteEdit';
import { queryKeys } from '../queryKeys';
import { databaseTarget, pathTarget, siteBackupTarget } from '../targets';

const deletion = (name: string, source: Message, hasDumps = false) => ({
  title: msg('backups.delete.title', { name }),
  confirm: {
    title: t('backups.delete.question', { name }),
    message: t(hasDumps ? 'backups.delete.messageWithDatabase' : 'backups.delete.message', { source }),
    action: t('backups.delete.action'),
    destructive: true,
  },
  done: () => msg('backups.delete.done', { source }),
  refresh: [queryKeys.backups, queryKeys.undo],
});

export const databaseBackupDeletion = (
  database: DatabaseRef,
  { row, path }: Backup,
  source: Message,
): Change => ({
  ...deletion(database.name, source),
  touches: [databaseTarget(database), pathTarget(path)],
  run: (panel, job) => (row ? deleteBackupRow(panel, row) : removeSafetyCopies(panel, job, database, [path])),
});

export const siteBackupDeletion = (
  site: Pick<Site, 'id' | 'name' | 'label'>,
  backup: SiteBackup,
  source: Message,
): Change => ({
  ...deletion(site.label, source, backup.hasFiles && backup.dumps.length > 0),
  touches: [
    siteBackupTarget(site),
    pathTarget(backup.path),
    ...backup.dumps.map(({ database }) => databaseTarget(database)),
  ],
  run: (panel, job) => deleteSiteBackup(panel, job, site, backup),
});

export const backupNoteEdit = (row: RowRef, source: Message) =>
  noteEdit(
    async (panel) => {
      const found = await findBackupRow(panel, row);
      if (!found) throw new PanelError('failed', msg('backups.gone'));
      return found;
    },
    (note) => ({
      touches: [`backup-note:${row.id}`],
      title: msg('backups.note.title', { source }),
      run: (panel) => setBackupNote(panel, row, note),
      done: () => msg('backups.note.done', { source }),
      refresh: [queryKeys.backups],
    }),
  );
