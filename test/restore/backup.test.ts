import { spawnSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync, rmSync, statSync, utimesSync } from 'node:fs';
import { gunzipSync, gzipSync } from 'node:zlib';
import { describe, expect, test } from 'vitest';
import { z } from 'zod';

import { readContents, readSizes } from '../../src/panel/databases/jobs/contents';
import { listSafetyCopies, removeSafetyCopies } from '../../src/panel/databases/jobs/safetyCopies';
import { defineJob, helperWrite } from '../../src/panel/helper';
import { watchedJob } from '../support/panel';
import { failure, onEachEngine, SHOP } from './shopServer';

const DAY_SECONDS = 24 * 3600;
/** The rows of the first are read by mysqldump, and those of the second by the helper. */
const TYPES = ['int', 'float'];

onEachEngine((open, engine) => {
  test.each(['gbk', 'utf8'])(
    'a backup of a %s database holds everything, for plain mysql too',
    async (charset) => {
      const shop = await open({ charset, contents: `${SHOP} create table old (a text) engine = MyISAM;` });
      shop.records(`update config set backup_path = '${shop.path('/mnt/backups/')}'`);
      const before = shop.state();
      const backup = await shop.backUp();
      const file = shop.path(backup.path);

      expect(backup.path).toMatch(
        /^\/mnt\/backups\/database\/mysql\/shop\/shop_[\d_-]{19}_mysql_data\.sql\.gz$/,
      );
      expect([backup.tables, statSync(file).mode & 0o777]).toEqual([4, 0o600]);
      expect(shop.records('select * from backup')).toMatchObject([
        { id: backup.id, type: 1, pid: 1, name: backup.fileName, filename: file, size: statSync(file).size },
      ]);
      shop.sql(`drop database shop; create database shop character set ${charset}`);
      shop.sql(gunzipSync(readFileSync(file)));
      expect(shop.state()).toBe(before);
    },
  );

  test.each(TYPES)('a backup of %s is of one moment, and neither it nor a writer waits', async (type) => {
    const shop = await open({
      contents: `create table a (id int); create table m (id int); create table z (id ${type})`,
    });
    const before = shop.state();
    const unfinished = await shop.holdOpen('begin; insert into a values (1)');
    const gate = await shop.holdOpen('lock tables m write');
    const backup = shop.backUp();
    await expect.poll(() => shop.sql('show processlist')).toContain('Waiting for table metadata lock');

    shop.sql('set lock_wait_timeout = 1; insert into a values (2); insert into z values (2)');
    gate.end();
    const { path } = await backup;
    unfinished.end();
    await shop.restore(path);
    expect(shop.state()).toBe(before);
  });

  test('a backup that fails leaves no file and no row', async () => {
    const shop = await open({ contents: 'create table old (id int) engine = MyISAM' });
    const fails = (code: string) => expect(shop.backUp()).rejects.toMatchObject(failure(code));

    shop.records('alter table backup rename to hidden');
    await fails('panelRecords');
    shop.records('alter table hidden rename to backup');
    shop.sql('flush tables');
    rmSync(`${shop.mysql.home}/data/shop/old.MYD`);
    await fails('unreadableTables');
    shop.sql('drop database shop');
    await fails('mysqlLacksDatabase');
    shop.records("update config set mysql_root = 'outdated'");
    await fails('mysqlDenied');
    shop.write('/etc/my.cnf', '');
    await fails('mysqlUnreachable');
    shop.records("update databases set name = 'another'");
    await fails('databaseGone');

    expect(shop.records('select * from backup')).toEqual([]);
    expect(readdirSync(shop.path('/www/backup/database/mysql/shop'))).toEqual([]);
    shop.expectNoLeftovers();
  });

  test.each(TYPES)('a backup of %s that is cut off, cancelled or killed leaves nothing', async (type) => {
    const shop = await open({ contents: `create table orders (id ${type})` });
    const waiting = () =>
      shop.sql("select id from information_schema.processlist where state like 'Waiting for table%'");
    async function interrupted(interrupt: (canceller: AbortController) => unknown) {
      await expect.poll(waiting).toBe('');
      const gate = await shop.holdOpen('lock tables orders write');
      const canceller = new AbortController();
      const ended = shop.backUp(watchedJob(canceller.signal)).catch((error) => error.failure.code);
      await expect.poll(waiting).not.toBe('');
      await interrupt(canceller);
      return ended.finally(gate.end);
    }

    expect(await interrupted(() => shop.sql(`kill ${waiting()}`))).toBe('dumpFailed');
    expect(await interrupted((canceller) => canceller.abort())).toBe('cancelled');
    expect(await interrupted(shop.killJobs)).toBe('interrupted');

    const { fileName } = await shop.backUp();
    await shop.idle();
    expect(readdirSync(shop.path('/www/backup/database/mysql/shop'))).toEqual([fileName]);
    expect(shop.records('select name from backup')).toEqual([{ name: fileName }]);
    shop.expectNoLeftovers();
  });

  test('reads sizes, tables and rows', async () => {
    const shop = await open({ charset: 'gbk' });
    shop.records("insert into databases (name) values ('missing')");
    const contents = await readContents(shop.panel, shop.database);

    expect(contents).toMatchObject({
      charset: 'gbk',
      columnCharsets: ['gbk', 'utf8mb4'],
      hasFloats: false,
      counts: { views: 1, triggers: 1, routines: 2, events: 1 },
      tables: ['audit', 'customers', 'orders'].map((name) => ({
        name,
        rows: 2,
        isEstimate: false,
        engine: 'InnoDB',
      })),
    });
    expect(contents.sizeBytes).toBeGreaterThan(0);
    expect(await readSizes(shop.panel)).toEqual({ 1: contents.sizeBytes });
  });

  describe.runIf(engine.isMariadb)('whatever the engine', () => {
    test('the scheduled task outlasts a reboot, and prunes only its own backups after a good one', async () => {
      const shop = await open();
      const manual = await shop.backUp();
      const schedule = defineJob({ name: 'databases.schedule', result: z.any() });
      const { python, program } = await helperWrite(shop.panel, schedule, {}, watchedJob());
      await shop.reboot();

      const request = {
        job: 'databases.backup',
        kind: 'write',
        params: { database: shop.database, copies: 2 },
      };
      const runTask = () =>
        spawnSync(
          shop.path(python),
          ['-I', '-S', shop.path(program), 'task', btoa(JSON.stringify(request))],
          { env: {} },
        ).status;
      const kept = () => shop.records('select id from backup').map(({ id }) => id);
      expect([runTask(), runTask(), runTask()]).toEqual([0, 0, 0]);
      expect(kept()).toEqual([manual.id, 3, 4]);
      expect(readdirSync(shop.path('/www/backup/database/mysql/shop'))).toHaveLength(3);

      shop.sql('drop database shop');
      expect([runTask(), kept()]).toEqual([1, [manual.id, 3, 4]]);
    });

    test("safety copies beyond the newest five go after seven days, but never release 1.0's", async () => {
      const shop = await open();
      const dump = gzipSync(shop.mysql.dump('--routines', '--events', '--skip-triggers', 'shop'));
      function copyAged(days: number, folder: string) {
        const path = shop.write(`/www/backup/pilotlight/${folder}/${days}.sql.gz`, dump);
        utimesSync(shop.path(path), 0, Date.now() / 1000 - days * DAY_SECONDS);
        return path;
      }
      for (const days of [1, 2, 3, 4, 5, 6, 8]) copyAged(days, 'shop/1');
      const [first, namesake] = [copyAged(400, 'shop'), copyAged(9, 'shop/2')];
      const listed = async () =>
        (await listSafetyCopies(shop.panel, shop.database)).map(
          ({ fileName, expiresAt }) => `${parseInt(fileName)}${expiresAt ? ' expires' : ''}`,
        );
      expect(await listed()).toEqual(['1', '2', '3', '4', '5', '6 expires', '400']);
      expect(existsSync(shop.path('/www/backup/pilotlight/shop/1/8.sql.gz'))).toBe(false);

      expect(await shop.restore(first)).toMatchObject({ tables: 3, keptTriggers: [] });
      expect(shop.sql('show triggers')).toBe('');

      const remove = (paths?: string[]) => removeSafetyCopies(shop.panel, watchedJob(), shop.database, paths);
      expect(await remove([first, namesake])).toMatchObject({ removed: 1 });
      await remove();
      expect([await listed(), existsSync(shop.path(namesake))]).toEqual([[], true]);
    });
  });
});
