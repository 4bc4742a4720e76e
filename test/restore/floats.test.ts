import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { expect, onTestFinished, test } from 'vitest';

import { readContents } from '../../src/panel/databases/jobs/contents';
import { onEachEngine, SHOP, type ShopServer } from './shopServer';

const EVERY_BYTE = `0x${Buffer.from(Array.from({ length: 256 }, (_, byte) => byte)).toString('hex')}e45cf027`;

const FLOATS = `create table places (id int auto_increment primary key, f float, scaled float(12, 4));
  insert into places (f) values (1234567), (51.507351), (3.4028234663852886e38), (1.4e-45), ('-0'), (null);
  ${'insert into places (f, scaled) select (rand(1) - 0.5) * pow(10, rand(2) * 70 - 35), rand(3) * 1e5 from places;'.repeat(9)}
  create table old (f float, key (f)) engine = MyISAM; insert into old select f from places;`;

const OTHER_VALUES = String.raw`set sql_mode = 'no_auto_value_on_zero', time_zone = '+08:00';
  create table ${"`it's 表`"} (id int auto_increment primary key, ${'`values`'} text, g text charset gbk,
    l char(9) charset latin1, u text charset utf16, b blob, fixed binary(3), bits bit(64), shape geometry, j json,
    e enum('2', '1', 'NULL'), s set('a', 'b'), day date not null, at timestamp(6) null default current_timestamp(6),
    y year, t time(3), big bigint unsigned, n decimal(65, 30), d double,
    twice double as (d / 2) stored, size int as (length(b)) virtual);
  insert into ${"`it's 表`"} values
    (0, 'a\'b"\\n\0\t\r\n\Z?\tNULL\t😀', '昞订单', 'é€', '😀', ${EVERY_BYTE}, 'a', ~0, st_geomfromtext('point(1.5 2)'),
      '{"a": "\\n\'😀"}', '1', 'a,b', 0, '2024-03-31 02:30:00.000001', 0, '-838:59:58.5', ~0,
      '12345678901234567890123456789012345.123456789012345678901234567891', 1e0 / 3, default, default),
    (1, 'NULL', '?', 'NULL', '', 'NULL', '', 39, null, 'null', 'NULL', '', '2024-00-00', 0, 2000, 0, 0, 0, 0, default, default),
    (2, '\\', '', '', '', '', null, 0, null, null, 'invalid', null, 0, null, null, null, null, null, null, default, default),
    (3, ${'null, '.repeat(11)} 0, ${'null, '.repeat(6)} default, default);
  create table nothing (f float);
  create table computed (one int as (1) virtual); insert into computed values (), ();
  create table hidden (a int, b int /*!80023 invisible */ /*M! invisible */); insert into hidden (a, b) values (1, 2);`;

const MARIADB_ONLY = `create sequence numbers nocache; do nextval(numbers);
  create table hosts (address inet6, id uuid); insert into hosts values ('2001:db8::ff00:1', uuid());
  create table prices (f float) with system versioning;
  create table rates (f float, since timestamp(6) as row start, till timestamp(6) as row end,
    period for system_time (since, till)) with system versioning;
  insert into prices values (1); update prices set f = 2; insert into rates (f) values (1); delete from rates;`;

/** mysqldump's account of the database, and the digits that it lacks. The angle shows a zero's sign. */
const exactState = (shop: ShopServer) =>
  shop.state().replaceAll(/ CHARACTER SET \w+(?= COLLATE )/g, '') +
  shop.sql('select f * 1e0, atan2(f, -1), scaled * 1e0 from places; select f * 1e0 from old order by f');

const fileOf = (shop: ShopServer, path: string) => gunzipSync(readFileSync(shop.path(path)));

onEachEngine((open, engine) => {
  const contents = SHOP + FLOATS + OTHER_VALUES + (engine.isMariadb ? MARIADB_ONLY : '');

  test('a backup keeps every bit of a FLOAT and of all beside it, for plain mysql in any time zone', async () => {
    const shop = await open({ contents });
    const before = exactState(shop);
    expect(before).toContain('51.50735092163086');
    shop.sql("set global time_zone = '-03:00'");
    onTestFinished(() => void shop.sql('set global time_zone = default'));
    const { path } = await shop.backUp();

    shop.sql("drop database shop; create database shop charset utf8mb4; set global time_zone = '+05:00'");
    shop.sql(fileOf(shop, path));
    expect(exactState(shop)).toBe(before);
    expect(await readContents(shop.panel, shop.database)).toMatchObject({ hasFloats: true });
  });

  test.each(['swap', 'inPlace'] as const)('so do a restore by %s and its Undo', async (way) => {
    const shop = await open({ contents });
    const backedUp = exactState(shop);
    const { path } = await shop.backUp();
    shop.sql('update places set f = f / 3; update old set f = f / 7');
    const changed = exactState(shop);

    const { safetyCopy } = await shop.restore(path, { way });
    expect(exactState(shop)).toBe(backedUp);
    await shop.restore(safetyCopy.path, { way });
    expect(exactState(shop)).toBe(changed);
  });

  test('beside a FLOAT, values that nearly fill a packet come back, among many short rows', async () => {
    const shop = await open({ contents: 'set global max_allowed_packet = 2 * 1024 * 1024' });
    onTestFinished(() => void shop.sql('set global max_allowed_packet = default'));
    const short = "insert into files (f, t) select f, repeat('x', 900) from places;";
    shop.sql(`${FLOATS} create table files (id serial, f float, t longtext, b longblob); ${short}
      insert into files (t) values (repeat('t', @@max_allowed_packet - 200)); ${short}
      insert into files (b) values (repeat(0xff, @@max_allowed_packet - 200)); ${short}`);
    const digests = () => shop.sql('select id, f * 1e0, md5(t), md5(b) from files');
    const before = digests();
    const { path } = await shop.backUp();

    await shop.restore(path);
    expect(digests()).toBe(before);
    shop.sql(fileOf(shop, path));
    expect(digests()).toBe(before);
  });
});
