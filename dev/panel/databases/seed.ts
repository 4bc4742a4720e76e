import type { Machine } from '../machine/machine';
import { addDatabaseBackup } from './backups';
import { addDatabase } from './state';

const demoDatabases = [
  {
    name: 'shop_db',
    site: 'shop.example.test',
    nightlyBackups: 4,
    ps: 'Orders and stock',
    tables: ['customers', 'orders', 'order_items', 'products', 'stock'],
    triggers: ['orders_audit', 'stock_reserve'],
  },
  {
    name: 'blog_db',
    site: 'blog.example.test',
    nightlyBackups: 2,
    ps: 'blog.example.test',
    tables: ['comments', 'options', 'posts'],
  },
  {
    name: 'wiki_db',
    site: 'wiki.example.test',
    nightlyBackups: 0,
    ps: 'wiki.example.test',
    tables: ['pages', 'revisions'],
  },
  {
    name: 'analytics',
    username: 'reports',
    nightlyBackups: 1,
    accept: '203.0.113.40',
    ps: 'Read by the reporting host',
    tables: ['events', 'visits'],
  },
];

export function seedDatabases(machine: Machine) {
  const lastNight = machine.now().minus({ hours: 3, minutes: 1 }).startOf('day').set({ hour: 3, second: 2 });
  for (const { site, nightlyBackups, tables, triggers = [], ...fields } of demoDatabases) {
    const database = addDatabase(machine, {
      ...fields,
      pid: machine.rows('sites').find(({ name }) => name === site)?.id ?? 0,
      addtime: machine.localTime(lastNight.minus({ days: 200 })),
      contents: { tables, triggers, rows: 'as backed up' },
    });
    for (let days = nightlyBackups - 1; days >= 0; days -= 1) {
      addDatabaseBackup(machine, database, { taskId: 0, time: lastNight.minus({ days }) });
    }
    database.contents.rows = 'as they are now';
  }
}
