import { z } from 'zod';

import { escapedText, flag, numeric, text } from '../client/fields';
import type { Panel } from '../client/panel';
import { readWholeTable } from '../client/table';
import { serverClock } from '../system/clock';

const ownerTypes = { site: 0, database: 1 };
/** Notes that the panels write themselves, and that tell nothing more than the row does. */
const stockNote =
  /^(No|无|手动备份|自动备份|Manual Backup|Plan task backup to .*|计划任务备份至.*|.*文件不存在！?)$/i;
const scheduledPath = /\/crontab_backup\//;

const backupRow = z.object({
  id: numeric,
  name: text,
  filename: text,
  addtime: text,
  size: numeric.catch(0),
  ps: escapedText,
  localexist: flag.nullable().catch(null),
});

/** The panel's backups of one site or database, newest first. */
export async function listBackupRows(panel: Panel, owner: keyof typeof ownerTypes, ownerId: number) {
  const [rows, clock] = await Promise.all([
    readWholeTable(panel, { table: 'backup', type: ownerTypes[owner], search: ownerId }, backupRow),
    serverClock(panel),
  ]);
  // `localexist` is 1 for a file that exists on BaoTa, and for one that is gone on aaPanel.
  const flagWhenMissing = panel.edition.family === 'aapanel';

  return rows.map((row) => ({
    id: row.id,
    fileName: row.name,
    // A copy that is also in cloud storage has its place there after a bar.
    path: row.filename.replace(/\|.*/, ''),
    sizeBytes: row.size,
    madeAt: clock.parse(row.addtime) ?? 0,
    note: stockNote.test(row.ps) ? '' : row.ps,
    isScheduled: scheduledPath.test(row.filename),
    isMissing: row.localexist === flagWhenMissing,
  }));
}

export type BackupRow = Awaited<ReturnType<typeof listBackupRows>>[number];
