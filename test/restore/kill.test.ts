import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { expect, test } from 'vitest';

import { listSafetyCopies } from '../../src/panel/databases/jobs/safetyCopies';
import { killRestore } from './killed';
import { failure, onEachEngine, SHOP } from './shopServer';

const KEPT_TABLE =
  'create table notes (id int, constraint about foreign key (id) references customers (id) on delete cascade);';
const NAMED_KEY =
  'alter table audit add who int, add key (who), add constraint author foreign key (who) references customers (id);';
const MIGRATION = `${KEPT_TABLE} insert into orders (customer_id, total) values (2, 9); drop view big_orders;
  create trigger newer before insert on audit for each row set @x = 1`;

onEachEngine((open, engine) => {
  /** An import that replaces tables with triggers and keeps one with a key, and its two right ends. */
  async function rehearsed() {
    const shop = await open({ contents: SHOP + NAMED_KEY });
    const backup = shop.mysql.dump('--routines', '--events', 'shop');
    shop.sql(MIGRATION);
    const [before, request] = [shop.state(), await shop.importRequest(backup)];
    const { safetyCopy } = await shop.import(backup);
    const after = shop.state();
    await shop.restore(safetyCopy.path, { way: 'swap' });
    expect(shop.state()).toBe(before);

    async function expectFinished(restored) {
      expect(shop.state()).toBe(after);
      shop.expectNoLeftovers();
      await shop.restore(restored.safetyCopy.path, { way: 'swap' });
      expect(shop.state()).toBe(before);
    }
    return { shop, request, before, expectFinished };
  }

  test('puts everything back after a kill at any step before the rename', async () => {
    const { shop, request, before } = await rehearsed();
    for (const step of [
      '^journal',
      '^CREATE DATABASE',
      '^GRANT',
      '^INSERT INTO `orders`',
      '^journal .*"plan"',
      '^RENAME TABLE `shop_pilotlight_new',
      '(?i)trigger `pilotlight_',
      '`notes` .*ADD CONSTRAINT `pilotlight_',
    ]) {
      const nextContact = await killRestore(shop, request, step);
      await expect(nextContact(), step).rejects.toMatchObject(failure('rolledBack'));
      expect(shop.state(), step).toBe(before);
      shop.expectNoLeftovers();
    }
  });

  test('finishes, with an exact Undo, after a kill at any step from the rename on', async () => {
    const { shop, request, expectFinished } = await rehearsed();
    for (const step of [
      '^RENAME TABLE `shop`',
      'DROP FOREIGN KEY `about`',
      '^RENAME TABLE `shop`.`pilotlight_',
      '^DROP TRIGGER IF EXISTS `shop`.`pilotlight_',
      '^journal .*"isLive"',
      '^DROP DATABASE .*_new_',
      '^step saving [1-9]\\d{3}',
      '^DROP DATABASE .*_old_',
    ]) {
      const nextContact = await killRestore(shop, request, step);
      await expectFinished(await nextContact());
    }
  });

  test('finishes from a journal that lacks the newer fields', async () => {
    const { shop, request, expectFinished } = await rehearsed();
    const nextContact = await killRestore(shop, request, '^RENAME TABLE `shop`');
    const folder = shop.path('/root/.pilotlight/journals');
    const path = `${folder}/${readdirSync(folder)[0]}`;
    const journal = JSON.parse(readFileSync(path, 'utf8'));
    const { plan } = journal.data;
    for (const object of [...plan.old_objects, ...plan.new_objects]) object.length = 8;
    for (const key of plan.keys) key.length = 7;
    Object.assign(plan, { detour: plan.detour.slice(0, 5), unchanged: undefined, is_due: undefined });
    writeFileSync(path, JSON.stringify(journal));
    await expectFinished(await nextContact());
  });

  test.runIf(engine.name.startsWith('MySQL 8'))(
    'finishes after a kill while a table with a named check enters',
    async () => {
      const shop = await open({
        contents: `${SHOP} alter table orders add constraint paid check (total > 0);`,
      });
      const [backedUp, { path }] = [shop.state(), await shop.backUp()];
      for (const step of [
        '^RENAME TABLE `shop`',
        '^RENAME TABLE `shop_pilotlight_new',
        '(?i)trigger `pilotlight_',
      ]) {
        const nextContact = await killRestore(shop, { database: shop.database, path, way: 'swap' }, step);
        expect(() => shop.sql('insert into orders values ()'), step).toThrow('is violated');
        await nextContact();
        expect(shop.state(), step).toBe(backedUp);
        shop.expectNoLeftovers();
      }
    },
  );

  test('keeps the old tables while MySQL is down, and finishes when it is back', async () => {
    const { shop, request, expectFinished } = await rehearsed();
    const nextContact = await killRestore(shop, request, '^RENAME TABLE `shop`');
    await shop.mysql.crash();
    const whileDown = await nextContact().catch((error) => error);
    await shop.idle();
    await shop.mysql.start();

    expect(whileDown.message).toMatch(/try again to finish.*MySQL could not be reached/);
    await expectFinished(await nextContact());
  });

  test('rolls a killed load in place back, after copying what it found', async () => {
    const shop = await open();
    const [before, backup] = [shop.state(), await shop.backUp()];
    const request = { database: shop.database, path: backup.path, way: 'inPlace' } as const;
    for (const step of [
      '^DROP TABLE `shop`',
      '^INSERT INTO `pilotlight_',
      '^DROP TRIGGER IF EXISTS `shop`.`orders_audit`',
    ]) {
      const nextContact = await killRestore(shop, request, step);
      await expect(nextContact(), step).rejects.toMatchObject(failure('rolledBack'));
      expect(shop.state(), step).toBe(before);
      shop.expectNoLeftovers();
    }
    expect(await listSafetyCopies(shop.panel, shop.database)).toHaveLength(6);
  });

  test('gives the tables back after a kill during the safety copy of a load in place', async () => {
    const shop = await open();
    // A rename quotes the table's name in a trigger's text.
    const state = () => shop.state().replaceAll('`', '');
    const [before, backup] = [state(), await shop.backUp()];
    const request = { database: shop.database, path: backup.path, way: 'inPlace' } as const;
    const nextContact = await killRestore(shop, request, '^step saving [1-9]\\d{3}');
    await expect(nextContact()).rejects.toMatchObject(failure('rolledBack'));
    expect(state()).toBe(before);
    shop.expectNoLeftovers();
  });

  test('leaves a killed patch as far as it got, with Undo', async () => {
    const shop = await open();
    const before = shop.state();
    const request = await shop.importRequest('delete from audit; delete from orders');
    const patched = await (await killRestore(shop, request, '^delete from audit'))();

    expect(patched).toMatchObject({ stopped: true, ...failure('interrupted') });
    expect(shop.sql('select count(*) from audit; select count(*) from orders')).toBe('0\n2');
    shop.expectNoLeftovers();
    await shop.restore(patched.safetyCopy.path);
    expect(shop.state()).toBe(before);
  });
});
