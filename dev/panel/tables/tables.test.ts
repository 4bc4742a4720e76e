import { expect, test } from 'vitest';

import { callStandIn } from '../../../test/support/callStandIn';
import { expectRecordedShape, recordings } from '../../../test/support/recordings';
import { standInForTest } from '../../../test/support/standInForTest';

const OWNER = 9001;

async function withBackups(edition, names) {
  const standIn = await standInForTest(edition);
  const { backups, disk } = standIn.machine;
  const rows = names.map((name) => {
    const filename = `/www/backup/database/${name}`;
    disk.write(filename, 'dump');
    return backups.add({ type: 1, pid: OWNER, name, filename, addtime: standIn.machine.localTime(), ps: '' });
  });
  const list = async (params) =>
    (
      await callStandIn(standIn, '/data?action=getData', {
        table: 'backup',
        type: 1,
        search: OWNER,
        ...params,
      })
    ).json();
  return { standIn, rows, list };
}

test.each(recordings('tables'))('$edition answers $name as recorded', async (recorded) => {
  const { standIn, rows } = await withBackups(recorded.edition, ['a.sql.gz']);
  if (recorded.name.endsWith('file-gone')) standIn.machine.disk.remove(rows[0].filename);
  const reply = await expectRecordedShape(standIn, recorded, { search: OWNER, id: rows[0].id });
  expect(reply.data?.[0].localexist).toBe(recorded.response.json?.data?.[0].localexist);
});

test.each([
  ['aapanel-8.10', "<span class='Pcount'>Total 3</span>"],
  ['baota-11.7', "<span class='Pcount'>共3条</span>"],
])('%s pages and orders', async (edition, total) => {
  const { list } = await withBackups(edition, ['b', 'c', 'a']);
  const names = (rows) => rows.map(({ name }) => name).join('');
  expect((await list({ limit: 2 })).page).toContain(total);
  expect(names((await list({ limit: 2 })).data)).toBe('ac');
  expect(names((await list({ limit: 2, p: 2 })).data)).toBe('b');
  expect(names((await list({ limit: 2, p: 3 })).data)).toBe('');
  expect(names(await list({ limit: 2, list: 'True', order: 'name asc' }))).toBe('abc');
});

test.each([
  ['aapanel-6.8', '<a>&'],
  ['baota-11.7', '&lt;a&gt;&'],
])('%s escapes notes fully, and other text in its own way', async (edition, name) => {
  const { standIn, rows, list } = await withBackups(edition, ['<a>&']);
  await callStandIn(standIn, '/data?action=setPs', { table: 'backup', id: rows[0].id, ps: `<"R&D's">` });
  expect((await list()).data).toMatchObject([{ name, ps: '&lt;&quot;R&amp;D&#x27;s&quot;&gt;' }]);
});

test('a search uses only its first word', async () => {
  const { standIn, list } = await withBackups('aapanel-8.10', []);
  standIn.machine.tables.things = {
    rows: () => [
      { id: 1, name: 'shop' },
      { id: 2, name: 'blog' },
    ],
  };
  expect((await list({ table: 'things', search: 'SHO blog' })).data).toEqual([{ id: 1, name: 'shop' }]);
});
