import { Cron } from 'croner';
import { DateTime } from 'luxon';

import type { Machine } from '../machine/machine';
import { logRun } from './running';
import { addTask } from './state';

type DemoTask = Parameters<typeof addTask>[1] & { ranAt?: string };

const demoTasks: DemoTask[] = [
  {
    name: 'Rotate site logs',
    sType: 'logs',
    sName: 'ALL',
    save: 30,
    where_hour: 0,
    where_minute: 5,
    ranAt: '5 0 * * *',
  },
  {
    name: 'Send monthly report',
    type: 'month',
    where1: '1',
    where_hour: 8,
    status: 0,
    sBody: 'php /www/wwwroot/shop.example.test/bin/report.php',
  },
  {
    name: 'Clear old sessions',
    type: 'hour-n',
    where1: '6',
    where_hour: '',
    where_minute: 15,
    sBody: "find /tmp -name 'sess_*' -mtime +2 -delete\necho 'Old sessions cleared'",
    ranAt: '15 */6 * * *',
  },
  {
    name: 'Blog cron',
    type: 'minute-n',
    where1: '15',
    where_hour: '',
    where_minute: '',
    sType: 'toUrl',
    urladdress: 'https://blog.example.test/wp-cron.php',
    ranAt: '*/15 * * * *',
  },
  {
    name: 'Back up shop.example.test',
    type: 'week',
    where1: '0',
    where_hour: 4,
    sType: 'site',
    sName: 'shop.example.test',
    save: 4,
    ranAt: '0 4 * * 0',
  },
  { name: 'Back up shop_db', sType: 'database', sName: 'shop_db', save: 7, ranAt: '0 3 * * *' },
];

export function seedTasks(machine: Machine) {
  const now = machine.now();
  for (const { ranAt, ...fields } of demoTasks) {
    const task = addTask(machine, { ...fields, addtime: machine.localTime(now.minus({ days: 40 })) });
    const runs = ranAt ? new Cron(ranAt, { utcOffset: now.offset }).previousRuns(4, now.toJSDate()) : [];
    for (const run of runs.reverse()) logRun(machine, task, DateTime.fromJSDate(run));
  }
}
