import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { expect, test } from 'vitest';

import { failure, onEachEngine } from './shopServer';

const contents = `create table jan (n float) engine = MyISAM; create table may (n float) engine = MyISAM;
  create table log (n float) engine = MERGE union = (jan, may) insert_method = last comment '日志';
  create view total as select sum(n) as n from log;
  create trigger doubled before insert on log for each row set new.n = new.n * 2;
  insert into jan values (1); insert into log values (2);`;
const way = 'inPlace';

onEachEngine((open) => {
  test('a MERGE table is restored in place, undone, and put back after a failure', async () => {
    const shop = await open({ contents });
    const backedUp = shop.state();
    const { path } = await shop.backUp();
    shop.sql('insert into log values (3); alter table log insert_method = first');
    const changed = shop.state();

    const { safetyCopy } = await shop.restore(path, { way });
    expect(shop.state()).toBe(backedUp);
    expect(gunzipSync(readFileSync(shop.path(safetyCopy.path))).toString()).toContain('UNION=(`jan`,`may`)');
    await shop.restore(safetyCopy.path, { way });
    expect(shop.state()).toBe(changed);

    await expect(shop.import(`${contents} insert into jan values (1, 2);`, { way })).rejects.toThrow(/count/);
    expect([shop.state(), shop.sql('select n from total')]).toEqual([changed, '11']);
    shop.expectNoLeftovers();
  });

  test('a kept MERGE table unites the tables that an import in place replaces', async () => {
    const shop = await open({ contents });
    await shop.import('create table jan (n float) engine = MyISAM; insert into jan values (10);', { way });
    expect(shop.sql('insert into log values (3); select n from total')).toBe('20');

    const before = shop.state();
    const faulty = 'create table jan (n float) engine = MyISAM; insert into jan values (1, 2);';
    await expect(shop.import(faulty, { way })).rejects.toThrow(/count/);
    expect(shop.state()).toBe(before);
  });

  test('a MERGE table that has lost a table is named, and nothing changes', async () => {
    const shop = await open({ contents });
    const { path } = await shop.backUp();
    shop.sql('drop trigger doubled; drop table may');

    await expect(shop.restore(path, { way })).rejects.toMatchObject(
      failure('safetyCopyFailed', { cause: { code: 'unreadableTables', data: { names: ['log'] } } }),
    );
    expect(shop.tables()).toEqual(['jan', 'log', 'total']);
  });
});
