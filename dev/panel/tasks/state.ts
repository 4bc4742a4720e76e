import { randomBytes } from 'node:crypto';

import type { Machine } from '../machine/machine';
import { Rows } from '../machine/rows';
import { machineState } from '../machine/state';

/** The columns that BaoTa and aaPanel's `/v2` add, at their defaults. An edit resets those it is not sent. */
export const defaultOptions = {
  flock: 0,
  save_local: 0,
  notice: 0,
  notice_channel: '',
  db_type: '',
  db_backup_path: '',
  table_list: '',
  user_agent: '',
  second: '',
  time_type: '',
};

export interface TaskRow {
  id: number;
  name: string;
  rname: string;
  type: string;
  where1: string;
  where_hour: number | '';
  where_minute: number | '';
  /** The name of its script, and of its log. */
  echo: string;
  addtime: string;
  status: 0 | 1;
  save: number | '';
  backupTo: string;
  sName: string;
  sBody: string;
  sType: string;
  urladdress: string;
  options: Partial<typeof defaultOptions>;
}

export const tasksOf = machineState(() => new Rows<TaskRow>());

export const logPathOf = ({ echo }: TaskRow) => `/www/server/cron/${echo}.log`;

/** By default an enabled script that runs daily at 03:00. */
export const addTask = (machine: Machine, fields: Pick<TaskRow, 'name'> & Partial<Omit<TaskRow, 'id'>>) =>
  tasksOf(machine).add({
    rname: '',
    type: 'day',
    where1: '',
    where_hour: 3,
    where_minute: 0,
    echo: randomBytes(16).toString('hex'),
    addtime: machine.localTime(),
    status: 1,
    save: '',
    backupTo: 'localhost',
    sName: '',
    sBody: '',
    sType: 'toShell',
    urladdress: '',
    options: {},
    ...fields,
  });
