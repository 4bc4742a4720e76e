import type { DateTime } from 'luxon';

import { backUpSite } from '../backups/archives';
import { runBackupScript } from '../backups/jobs';
import { addDatabaseBackup } from '../databases/backups';
import { databasesOf } from '../databases/state';
import type { Machine } from '../machine/machine';
import { sitesOf } from '../sites/state';
import { logPathOf, type TaskRow } from './state';

const THIN_RULE = '-'.repeat(76);
const THICK_RULE = '='.repeat(90);

const isTargetOf =
  ({ sName }: TaskRow) =>
  ({ name }: { name: string }) =>
    sName === 'ALL' || sName === name;

/** A line for each backup that the task's targets got in that minute. */
function filesReport(task: TaskRow, machine: Machine, stamp: string) {
  const isSite = task.sType === 'site';
  const owners: { id: number; name: string }[] = isSite ? sitesOf(machine).all : databasesOf(machine).all;
  const ids = new Set(owners.filter(isTargetOf(task)).map(({ id }) => id));
  const lead = isSite
    ? machine.say('|-Site backed up to: ', '|-网站已备份到：')
    : machine.say('|-The database has been backed up to: ', '|-数据库已备份到：');
  return machine.backups.all
    .filter(({ type, pid }) => type === Number(!isSite) && ids.has(pid))
    .filter(({ addtime }) => addtime.startsWith(stamp.slice(0, -2)))
    .map(({ filename }) => lead + filename);
}

function backupReport(task: TaskRow, machine: Machine, stamp: string) {
  const { sType, sName, save } = task;
  const framed = (line: string) => [THICK_RULE, `${line}[${stamp}]`, THICK_RULE];
  const start = framed(
    machine.edition === 'aapanel-8.10' ? '★start backup' : machine.say('|-Start backup', '★开始备份'),
  );
  if (
    sType === 'database' &&
    sName !== 'ALL' &&
    !databasesOf(machine).all.some(({ name }) => name === sName)
  ) {
    const error = machine.say(
      `Error：The specified database '${sName}' has no data!`,
      `错误：指定数据库 \`${sName}\` 没有任何数据!`,
    );
    return [...start, THICK_RULE, `|-${error}`];
  }
  return [
    ...start,
    sType === 'site'
      ? machine.say(`|-Backup site: ${sName}`, `|-备份网站：${sName}`)
      : machine.say(`|-Backup MySQL database: ${sName}`, `|-备份MySQL数据库：${sName}`),
    ...filesReport(task, machine, stamp),
    machine.say(`|-Keep the latest number of backups: ${save} copies`, `|-保留最新的备份数：${save} 份`),
    ...framed(machine.say('☆backup is complete', '☆备份完成')),
  ];
}

/** Nothing is run: a script's output is taken to be what its plain `echo` lines say. */
const echoesOf = ({ sBody }: TaskRow) =>
  [...sBody.matchAll(/^echo ["']?(.*?)["']?$/gm)].map(([, words = '']) =>
    words.replace(/shutdown|init 0|mkfs|passwd|--stdin|mke2fs/g, '[***]'),
  );

/** The panel takes a task's last run from its log. */
export function logRun(machine: Machine, task: TaskRow, time: DateTime, output: string[] = []) {
  const stamp = machine.localTime(time);
  const lines = ['site', 'database'].includes(task.sType)
    ? backupReport(task, machine, stamp)
    : [...echoesOf(task), ...output, THIN_RULE, `★[${stamp}] Successful`, THIN_RULE];
  const earlier = machine.disk.read(logPathOf(task))?.toString() ?? '';
  machine.disk.write(logPathOf(task), `${earlier}${lines.join('\n')}\n`, { mtime: time.toUnixInteger() });
}

export function runNow(machine: Machine, task: TaskRow) {
  const [isTarget, time] = [isTargetOf(task), machine.now()];
  if (task.sType === 'site') {
    for (const site of sitesOf(machine).all.filter(isTarget)) backUpSite(machine, site, time);
  }
  if (task.sType === 'database') {
    for (const database of databasesOf(machine).all.filter(isTarget))
      addDatabaseBackup(machine, database, { taskId: task.id, time });
  }
  logRun(machine, task, time, runBackupScript(machine, task.sBody));
}
