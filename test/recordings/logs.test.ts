import { expect, test } from 'vitest';

import apacheLogs from '../../dev/recordings/aapanel-7.65/logs.json';
import { readLogPage } from '../../src/panel/logs/logs';
import { replaying } from '../support/panel';
import { expectRecordedShape, recordedRequest, recordings } from '../support/recordings';
import { withSoundClock } from '../support/soundClock';
import { standInForTest } from '../support/standInForTest';

const SHOP = 'shop.example.test';

async function replayed(pattern, kind) {
  const recorded = typeof pattern === 'string' ? recordings('logs', pattern)[0] : pattern;
  const { search = SHOP, siteName = search, id } = recorded.request.form;
  const { panel, sent } = replaying([recorded]);
  const page = await readLogPage(withSoundClock(panel, recorded.edition), {
    kind,
    siteName,
    taskId: Number(id),
  });
  return { ...page, request: sent[0] };
}

test.each(recordings('logs', 'page-1'))(
  '$edition: operations come 20 a page, newest first',
  async (recorded) => {
    const { rows, total, hasMore, request } = await replayed(recorded, 'panelOperation');
    const [{ id, type, log }] = recorded.response.json.data;
    expect(request).toEqual(recordedRequest(recorded));
    expect({ count: rows.length, total, hasMore }).toEqual({ count: 20, total: id, hasMore: true });
    expect(rows[0]).toMatchObject({ id, label: type, text: log });
  },
);

test('escaped and unescaped operations read alike', async () => {
  const { rows } = await replayed('8.10.*operation.escaped', 'panelOperation');
  expect(rows.filter(({ text }) => text.includes("odd/it's.txt]'s permission"))).toHaveLength(2);
  expect((await replayed('6.8.*operation.escaping', 'panelOperation')).rows[0].text).toContain(
    '[edited <x>]',
  );
});

test.each(recordings('logs', 'site-operation'))(
  "$edition: a site's operations are the rows that name it, not those that name its files",
  async (recorded) => {
    const { rows, request } = await replayed(recorded, 'siteOperation');
    expect(request.params).toEqual({ ...recorded.request.form, limit: '1000' });
    expect(new Set(rows.map(({ label }) => label))).toEqual(new Set(['Site manager']));
  },
);

test.each([
  ['8.10.*site-access.ok', '2027-01-07T18:31:31Z', 200, '/', `"Example <b> it's"`],
  ['11.7.*site-access.classic', '2027-01-07T18:30:43Z', 500, '/err.php?a=1&b=2', `"Test <b> it's"`],
  ['6.8.*site-access.escaping', '2027-01-07T18:21:44Z', 404, "/missing?a=1&b=it's", '"Agent <b> & co"'],
])('%s: the newest request, as it was made', async (pattern, time, status, path, agent) => {
  expect((await replayed(pattern, 'siteAccess')).rows[0]).toMatchObject({
    time: Date.parse(time),
    request: { status, method: 'GET', path, address: '127.0.0.1' },
    text: expect.stringContaining(agent),
  });
});

test.each([
  ['8.10.*site-error.ok', 2, /^PHP Fatal error.*\nStack trace:\n#0 {main}\n {2}thrown in .* on line 1$/],
  ['11.7.*site-error.classic', 1, /it's <bad> & wrong/],
  ['6.8.*site-error.ok', 1, /^open\(\) "\/www/],
])('%s holds %i errors', async (pattern, count, summary) => {
  const { rows } = await replayed(pattern, 'siteError');
  expect(rows).toHaveLength(count);
  expect(rows[0]).toMatchObject({ severity: 'error', summary: expect.stringMatching(summary) });
});

test("Apache's escaped bytes and line ends are readable", async () => {
  const { rows } = await replayed({ ...apacheLogs[0], edition: 'aapanel-8.10' }, 'siteError');
  expect(rows[1]).toMatchObject({
    summary: expect.stringMatching(/^订单 "failed" <b>; .*\nStack trace:\n[^]*on line 1$/),
    source: { path: '/www/wwwroot/ap.example.test/bad.php', line: 1 },
  });
});

test.each([
  ['log.site', 'succeeded', undefined],
  ['backup-of-empty-database', 'failed', /db_keep/],
  ['log.unknown-site', 'failed', /^IndexError/],
  ['backup-to-empty', 'failed', /can't open file/],
  ['failing-script', 'failed', /^ls: cannot access/],
])('the run in %s has %s', async (pattern, kind, reason) => {
  for (const recorded of recordings('logs', pattern)) {
    const [{ outcome }] = (await replayed(recorded, 'task')).rows;
    expect(outcome).toEqual({ kind, reason: reason && { text: expect.stringMatching(reason) } });
  }
});

test("the panel's crashes show their error, without colour codes", async () => {
  expect((await replayed('8.10.*panel-running.ok', 'panelRunning')).rows).toMatchObject([
    {
      time: Date.parse('2027-01-07T18:36:35Z'),
      summary: "AttributeError: 'dict_obj' object has no attribute 'id'",
    },
  ]);
  expect((await replayed('11.7.*running.classic', 'panelRunning')).rows).toMatchObject([
    { time: null, text: `test line <b> & "q" 's' &amp;` },
    {
      time: Date.parse('2027-01-07T18:27:00Z'),
      summary: expect.stringMatching(/^ValueError/),
      text: expect.not.stringContaining('\x1b'),
    },
  ]);
});

test.each([
  ['8.10.*scheduled-task.ok', 2, '2027-01-07T18:28:54Z', /^edited$/],
  ['11.7.*task.one', 2, '2027-01-07T18:25:46Z', /^hello <b> & it's$/],
  ['6.8.*logs.cron.ok', 1, '2027-01-07T18:21:16Z', /^hello <b> & 'x'$/],
  ['11.7.*url-daily', 1, '2027-01-07T18:25:29Z', /^pong$/],
  ['8.10.*log.site', 1, '2027-01-07T18:28:46Z', /^★start backup[^=]*complete\[.*\]$/],
  ['11.7.*log.site-daily', 1, '2027-01-07T18:25:19Z', /^★开始备份[^=]*备份完成\[.*\]$/],
  ['6.8.*log.site', 1, '2027-01-07T18:21:17Z', /^\|-Start backup[^=]*completed\[.*\]$/],
  ['6.8.*url-with-apostrophe', 1, null, /unexpected EOF/],
])('%s holds %i runs, none called successful', async (pattern, count, time, text) => {
  const { rows } = await replayed(pattern, 'task');
  expect(rows).toHaveLength(count);
  expect(rows[0]).toMatchObject({ time: time && Date.parse(time), text: expect.stringMatching(text) });
});

test.each([
  ['site-access.(empty|no-file)|8.10.*site-access.unknown', 'siteAccess'],
  ['site-error.empty', 'siteError'],
  ['panel-running.empty', 'panelRunning'],
  ['never-run', 'task'],
])('%s is an empty log, whatever the panel says', async (pattern, kind) => {
  for (const recorded of recordings('logs', pattern))
    expect(await replayed(recorded, kind)).toMatchObject({ rows: [], request: recordedRequest(recorded) });
});

test.each(recordings('logs', /\/logs\.(?!.*(task|cron))/))(
  'the stand-in answers like $edition $name',
  async (recorded) => {
    const knownSite = recorded.request.form.siteName && !/unknown|no-file/.test(recorded.name);
    await expectRecordedShape(
      await standInForTest(recorded.edition),
      recorded,
      knownSite ? { siteName: SHOP } : {},
    );
  },
);
