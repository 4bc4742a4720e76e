import { posix } from 'node:path';

import type { DateTime } from 'luxon';

import type { Handler } from '../area';
import { orCrash } from '../core/call';
import { failure, success } from '../core/replies';
import type { Machine } from '../machine/machine';
import { logDatabaseWork } from './accounts';
import { writeDump } from './dumps';
import { databasesOf, type StoredDatabase } from './state';

function pathOfBackup(machine: Machine, name: string, time: DateTime, isScheduled: boolean) {
  const stamp = time.toFormat(machine.isBaota ? 'yyyy-MM-dd_HH-mm-ss' : 'yyyyMMdd_HHmmss');
  if (machine.isBaota && !isScheduled) {
    return `mysql/${name}/${name}_${stamp}_mysql_data_Rq${machine.backups.all.length + 100}.sql.zip`;
  }
  if (!isScheduled) return `${name}_${stamp}.sql.gz`;
  if (machine.isBaota) return `mysql/crontab_backup/${name}/${name}_${stamp}_mysql_data.sql.gz`;
  return machine.edition === 'aapanel-8.10'
    ? `mysql/crontab_backup/${name}/db_${name}_${stamp}_mysql_data.sql.gz`
    : `db_${name}_${stamp}.sql.gz`;
}

/** As the panel makes one: without triggers, and without whatever it cannot read. */
export function addDatabaseBackup(
  machine: Machine,
  { id, name, contents, oddity }: StoredDatabase,
  { taskId, time = machine.now() }: { taskId?: number; time?: DateTime } = {},
) {
  const filename = `/www/backup/database/${pathOfBackup(machine, name, time, taskId !== undefined)}`;
  const tables = oddity === 'unreadable-table' ? contents.tables.slice(1) : contents.tables;
  writeDump(machine, filename, { tables, triggers: [], rows: contents.rows }, time.toUnixInteger());
  return machine.backups.add({
    type: 1,
    pid: id,
    name: posix.basename(filename),
    filename,
    addtime: machine.localTime(time),
    ps:
      taskId === undefined
        ? machine.say('No', '手动备份')
        : machine.say('Plan task backup to localhost', '计划任务备份至【本地】'),
    cron_id: taskId,
  });
}

export const backUp: Handler = (call, machine) => {
  const database = orCrash(databasesOf(machine).get(call.need('id')));
  const { name } = database;
  addDatabaseBackup(machine, database);
  logDatabaseWork(machine, `Backup database [${name}] succeed!`, `备份数据库[${name}]成功!`);
  return success(machine.say('Backup Succeeded!', '备份成功!'));
};

export const deleteBackup: Handler = (call, machine) => {
  const row = machine.backups.get(call.need('id'));
  if (!row && machine.isBaota) return failure('备份已删除！');
  machine.disk.remove(orCrash(row).filename);
  machine.backups.remove(call.need('id'));
  return success(machine.say('Successfully deleted', '删除成功'));
};
