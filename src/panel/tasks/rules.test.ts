import fc from 'fast-check';
import { expect, test } from 'vitest';

import { taskRule } from './rules';

const base = {
  name: 'Job',
  type: 'script',
  script: 'true',
  copies: 3,
  schedule: { kind: 'daily', hour: 3, minute: 0 },
};
const parse = (fields: object) => taskRule.safeParse({ ...base, ...fields });
const withSchedule = (fields: object) => ({ schedule: { ...base.schedule, ...fields } });
const urlFrom = (url: string) => Reflect.get(parse({ type: 'url', url }).data ?? {}, 'url');

test.each([
  [withSchedule({ hour: 99 }), '0 to 23'],
  [withSchedule({ minute: '' }), '0 to 59'],
  [withSchedule({ kind: 'minutes', every: 0 }), '1 to 59'],
  [withSchedule({ kind: 'minutes', every: '60' }), '1 to 59'],
  [withSchedule({ kind: 'hours', every: 24 }), '1 to 23'],
  [withSchedule({ kind: 'hours', every: '1.5' }), '1 to 23'],
  [withSchedule({ kind: 'monthly', monthday: 32 }), '1 to 31'],
  [{ name: ' ' }, 'Enter a name'],
  [{ name: 'a <b>' }, 'between < and >'],
  [{ script: '\n' }, 'Enter the script'],
  [{ script: 'x'.repeat(50_001) }, 'at most 50000'],
  [{ script: 'htpasswd -b .users deploy' }, '“passwd”'],
  [{ script: 'sync\nshutdown -r now' }, '“shutdown”'],
  [{ script: 'init\u00a00' }, '“init 0”'],
  [{ script: 'git hash-object --stdin' }, '“--stdin”'],
  [{ script: 'mke2fs -V' }, '“mke2fs”'],
  [{ type: 'url', url: 'https://a.example.test/mkfs' }, '“mkfs”'],
  [{ type: 'url', url: 'file:///etc/hosts' }, 'http or https'],
  [{ type: 'url', url: "https://a'b.example.test/" }, 'http or https'],
  [{ type: 'url', url: '' }, 'http or https'],
  [{ type: 'site', target: '' }, 'Choose what'],
  [{ type: 'site', target: 'a b' }, 'only names with'],
  [{ type: 'database', target: 'passwd_resets' }, '“passwd”'],
  [{ type: 'database', target: 'shop_db', copies: '' }, '1 to 9999'],
])('case %# is refused with its cause', (fields, cause) => {
  expect(parse(fields).error?.issues[0].message).toContain(cause);
});

test('typed and pasted input gives the clean task', () => {
  const typed = {
    name: ' Tidy\n up ',
    script: 'cd\u00a0/tmp\r\nls\r\n',
    schedule: { kind: 'hours', every: ' ６ ', minute: '05', hour: 'left over' },
  };
  expect(parse(typed).data).toEqual({
    name: 'Tidy up',
    type: 'script',
    script: 'cd /tmp\nls',
    schedule: { kind: 'hours', every: 6, minute: 5 },
  });
});

test.each([
  [' Blog.example.test/wp-cron.php\n', 'https://blog.example.test/wp-cron.php'],
  ['ｈｔｔｐ：／／a.example.test：8080？x=1', 'http://a.example.test:8080?x=1'],
  ["http://a.example.test/?q=it's&ids[]=1 2", 'http://a.example.test/?q=it%27s&ids%5B%5D=1%202'],
  [
    'https://job:p%40ss@例子.example.test/中?p=5%',
    'https://job:p%40ss@xn--fsqu00a.example.test/%E4%B8%AD?p=5%25',
  ],
])('the URL %j is sent as %s', (typed, sent) => {
  expect(urlFrom(typed)).toBe(sent);
});

test('no URL can leave its quotes, and checking it again changes nothing', () => {
  const piece = fc.oneof(fc.string(), fc.string({ unit: 'binary' }));
  fc.assert(
    fc.property(fc.constantFrom('', 'https://', 'https://a.example.test/'), piece, (start, rest) => {
      const url = urlFrom(start + rest);
      fc.pre(url !== undefined);
      expect(url).toMatch(/^https?:\/\/[^'\s{}]+$/);
      expect(urlFrom(url)).toBe(url);
    }),
    { seed: 13 },
  );
});
