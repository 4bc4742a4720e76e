import { gzipSync } from 'node:zlib';
import { afterAll, beforeAll, beforeEach } from 'vitest';

import { startPrivateServer } from './privateServer';

const SHOP = `
  drop database if exists shop; create database shop character set utf8mb3; use shop;
  create table orders (id int primary key, item varchar(40) character set utf8mb4, receipt blob);
  create table audit (order_id int) engine MyISAM;
  create view items as select item from orders;
  create procedure count_orders() select count(*) from orders
    use index (primary) join orders other
    use index(primary);
  create function twice(n int) returns int deterministic return 2 * n;
  create event tidy on schedule every 1 day do delete from audit;
  create trigger orders_audit after insert on orders for each row insert into audit values (new.id);
  insert into orders values (1, 'zwei ü', 0x00ff0d0a5c), (2, '三😀', null);`;

/** Gives each test a fresh database, `shop`, with one of every kind of object. */
export function shopDatabase() {
  let server: Awaited<ReturnType<typeof startPrivateServer>>;
  let copies = 0;
  beforeAll(async () => void (server = await startPrivateServer()));
  afterAll(() => server.stop());
  beforeEach(() => void server.sql(SHOP));

  const sql = (statements: string) => server.sql(`use shop; ${statements}`);
  const listed = (columns: string, table: string, schema: string) =>
    sql(`select ${columns} from information_schema.${table} where ${schema}_schema = 'shop' order by 1`);

  function startRestore(file: string, { takesCopy = true } = {}) {
    const safetyCopy = takesCopy ? `${server.home}/backup/pilotlight/shop/${(copies += 1)}.sql.gz` : '';
    return { safetyCopy, ...server.startJob('restore', 'shop', file, safetyCopy) };
  }

  return {
    server: () => server,
    sql,
    startRestore,
    contents: () => ({
      rows: sql('select id, item, hex(receipt) from orders order by id; select * from audit order by 1'),
      views: listed('table_name, view_definition', 'views', 'table'),
      routines: listed('routine_name, routine_definition', 'routines', 'routine'),
      events: listed('event_name, event_definition', 'events', 'event'),
      triggers: listed('trigger_name, action_statement, definer', 'triggers', 'trigger'),
    }),
    /** Like the panel's, it has no triggers. */
    panelDump: () => server.dump('--routines', '--events', '--skip-triggers', 'shop'),
    gzipped: (dump: Buffer | string) => server.write('backup.sql.gz', gzipSync(dump)),
    async restore(...args: Parameters<typeof startRestore>) {
      const { safetyCopy, result } = startRestore(...args);
      return { safetyCopy, ...(await result) };
    },
  };
}
