import { z } from 'zod';

import { escapedText, flag, numeric, text } from '../client/fields';
import type { Params } from '../client/http';
import type { Panel } from '../client/panel';
import { readWholeTable } from '../client/table';
import { serverClock } from '../system/clock';
import type { BackupOwner } from './owner';

const ownerTypes = { site: 0, database: 1 };
/** Notes that the panels and our helper write, and that tell nothing more than the row does. */
const stockNote =
  /^(No|无|手动备份|自动备份|Manual Backup|Pilotlight|Plan task backup to .*|计划任务备份至.*|.*文件不存在！?)$/i;
/** Notes that Pilotlight 1.0 left on the panel's rows. */
const marks = { beforeRestore: 'before restore', failedCheck: 'failed its check' };

const backupRow = z.object({
  id: numeric,
  pid: numeric.catch(0),
  name: text,
  filename: text,
  addtime: text,
  size: numeric.catch(0),
  ps: escapedText,
  localexist: flag.nullable().catch(null),
});

/** A list of all backups does not say whose each is. Those of folders and of Redis have no owner's id. */
const kindOf = (path: string): BackupOwner['kind'] =>
  path.includes('/site/') && !/\.sql(\.gz|\.zip|\.tar\.gz)?$|_(mysql|mongodb|pgsql)_data/.test(path)
    ? 'site'
    : 'database';

async function readRows(panel: Panel, params: Params, kind?: BackupOwner['kind']) {
  const [rows, clock] = await Promise.all([
    readWholeTable(panel, { table: 'backup', ...params }, backupRow),
    serverClock(panel),
  ]);
  // `localexist` is 1 for a file that exists on BaoTa, and for one that is gone on aaPanel.
  const flagWhenMissing = panel.edition.family === 'aapanel';

  const backups = rows.map((row) => {
    // A copy that is also in cloud storage has its place there after a bar.
    const [path = '', cloud] = row.filename.split('|');
    return {
      id: row.id,
      ownerKind: kind ?? kindOf(path),
      ownerId: row.pid,
      fileName: row.name,
      path,
      sizeBytes: row.size,
      madeAt: clock.parse(row.addtime) ?? 0,
      note: stockNote.test(row.ps) || Object.values(marks).includes(row.ps) ? '' : row.ps,
      isMissing: row.localexist === flagWhenMissing,
      isInCloud: cloud !== undefined,
      isSafetyCopy: row.ps === marks.beforeRestore,
      hasFailed: row.ps === marks.failedCheck || (row.size === 0 && row.localexist !== flagWhenMissing),
    };
  });
  // Two aaPanel backups of the same second share one file, so deleting the "spare" would lose both.
  return [...new Map(backups.map((backup) => [backup.path, backup])).values()];
}

export type BackupRow = Awaited<ReturnType<typeof readRows>>[number];

/** The panel's backups of one site or database, newest first. */
export const listBackupRows = (panel: Panel, kind: BackupOwner['kind'], ownerId: number) =>
  readRows(panel, { type: ownerTypes[kind], search: ownerId }, kind);

/** Those of every site and database, in one call. */
export const listAllBackupRows = (panel: Panel) => readRows(panel, {});

/** Only these are counted, anywhere. */
export const isUsable = (backup: Pick<BackupRow, 'isMissing' | 'isInCloud' | 'hasFailed'>) =>
  !backup.hasFailed && (!backup.isMissing || backup.isInCloud);

/** The panel's task names its target, and a backup only its owner's id. The file's name links the two. */
export const isNamedAfter = (fileName: string, name: string) =>
  fileName.includes(name) &&
  [name, `db_${name}`, `web_${name}`].includes(fileName.replace(/_\d{4}-?\d\d-?\d\d_.*/, ''));

/** Our archives name the rows of the dumps that were made with them. */
export const dumpIdsIn = (fileName: string) =>
  /_db([\d-]+)\.tar\.gz$/.exec(fileName)?.[1]?.split('-').map(Number) ?? [];
