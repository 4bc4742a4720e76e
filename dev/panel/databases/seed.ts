import type { Machine } from '../machine/machine';
import { addDatabase } from './state';

const demoDatabases = [
  {
    name: 'shop_db',
    site: 'shop.example.test',
    ps: 'Orders and stock',
    tables: ['customers', 'orders', 'order_items', 'products', 'stock'],
    triggers: ['orders_audit', 'stock_reserve'],
  },
  {
    name: 'blog_db',
    site: 'blog.example.test',
    ps: 'blog.example.test',
    tables: ['comments', 'options', 'posts'],
  },
  { name: 'wiki_db', site: 'wiki.example.test', ps: 'wiki.example.test', tables: ['pages', 'revisions'] },
  {
    name: 'analytics',
    username: 'reports',
    accept: '203.0.113.40',
    ps: 'Read by the reporting host',
    tables: ['events', 'visits'],
  },
];

export function seedDatabases(machine: Machine) {
  for (const { site, tables, triggers = [], ...fields } of demoDatabases) {
    addDatabase(machine, {
      ...fields,
      pid: machine.rows('sites').find(({ name }) => name === site)?.id ?? 0,
      addtime: machine.localTime(machine.now().minus({ days: 200 })),
      contents: { tables, triggers, rows: 'as they are now' },
    });
  }
}
