import { z } from 'zod';

import { msg } from '../../locales';
import { parseBackupScript, type OwnBackup } from '../backups/script';
import { isOlderThan } from '../client/edition';
import { PanelError } from '../client/errors';
import { flag, numeric, optionalText, text } from '../client/fields';
import type { Panel } from '../client/panel';
import { readWholeTable } from '../client/table';
import { plainText, unescapeText } from '../client/text';
import { serverClock } from '../system/clock';
import { parseSchedule, type Schedule } from './schedule';

/** The target of a backup of every site, or of every database. */
export const ALL_TARGETS = 'ALL';

export const taskTypes = ['script', 'site', 'database', 'url'] as const;
export type TaskType = (typeof taskTypes)[number];

export const panelTaskTypes = { script: 'toShell', site: 'site', database: 'database', url: 'toUrl' };

export interface Task {
  id: number;
  name: string;
  type: TaskType | 'other';
  /** The panel's name for the type, which tells the others apart. */
  panelType: string;
  /** The site, database or path that it works on. A script or URL can hold a secret, so see `readTask`. */
  target: string;
  /** How many backups it keeps. */
  copies: number | null;
  /** Set for a script that runs our own backup of a site or database. */
  ownBackup: OwnBackup | null;
  enabled: boolean;
  /** Null where the timing is no plain cron line, such as every few seconds or at start-up. */
  schedule: Schedule | null;
  /** Where `schedule` is null, the timing in the panel's own words. */
  panelSchedule: string;
  /** Its time is one that no clock shows, for which cron may set the whole crontab aside. */
  breaksCron: boolean;
  lastRunAt: number | null;
}

/** The classic routes of aaPanel 7 and later know none of its newer options, and drop them on a change. */
export const taskRoute = ({ edition }: Panel, action: string) =>
  `${edition.hasV2 ? '/v2' : ''}/crontab?action=${action}`;

export const taskRow = z.object({
  id: numeric,
  name: text,
  rname: optionalText,
  status: flag,
  sType: optionalText,
  sName: optionalText,
  sBody: optionalText,
  db_type: optionalText,
  save: optionalText,
  type: optionalText,
  where1: optionalText,
  where_hour: optionalText,
  where_minute: optionalText,
  second: optionalText,
  time_type: optionalText,
  cycle: optionalText,
  addtime: optionalText,
});

export function toTask(row: z.infer<typeof taskRow>): Omit<Task, 'lastRunAt'> {
  // These are stored as running every minute, and decide for themselves whether it is time.
  const timesItself = row.second || row.time_type || /^(startup_services|site_restart)$/.test(row.sType);
  const schedule = timesItself ? null : parseSchedule(row);
  // Backups of MongoDB, Redis and PostgreSQL differ from MySQL's in nothing else.
  const isOtherEngine = row.sType === 'database' && !/^(mysql)?$/i.test(row.db_type);
  const type = taskTypes.find((known) => panelTaskTypes[known] === row.sType);
  return {
    id: row.id,
    // An edit changes only `rname`, which is not escaped unless it is a copy of `name`.
    name: row.rname && row.rname !== row.name ? row.rname : unescapeText(row.name),
    type: type && !isOtherEngine ? type : 'other',
    panelType: row.sType,
    target: row.sName,
    copies: Number(row.save) || null,
    ownBackup: parseBackupScript(row.sBody),
    enabled: row.status,
    schedule,
    panelSchedule: schedule ? '' : plainText(row.cycle),
    breaksCron: row.type !== 'minute-n' && (Number(row.where_hour) > 23 || Number(row.where_minute) > 59),
  };
}

const readRows = (panel: Panel) => panel.read(taskRoute(panel, 'GetCrontab'), {}, z.array(taskRow));

/** Older lists give `type` as display text, and the creation time as the last run of a task that never ran. */
async function readStoredRows(panel: Panel) {
  if (panel.edition.hasV2 || !isOlderThan(panel.edition, '11.7')) return [];
  return readWholeTable(panel, { table: 'crontab' }, taskRow.pick({ id: true, type: true, addtime: true }));
}

export async function listTasks(panel: Panel): Promise<Task[]> {
  const [rows, storedRows, clock] = await Promise.all([
    readRows(panel),
    readStoredRows(panel),
    serverClock(panel),
  ]);
  const storedById = new Map(storedRows.map((stored) => [stored.id, stored]));
  return rows.map((row) => {
    const stored = storedById.get(row.id);
    return {
      ...toTask({ ...row, type: stored?.type ?? row.type }),
      lastRunAt: row.addtime === stored?.addtime ? null : clock.parse(row.addtime),
    };
  });
}

export const taskIsGone = () => new PanelError('failed', msg('tasks.gone'));

/** Undefined once the task has been deleted. */
export const readIsEnabled = async (panel: Panel, id: number) =>
  (await readRows(panel)).find((row) => row.id === id)?.status;
