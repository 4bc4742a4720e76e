import fc from 'fast-check';
import { expect, test } from 'vitest';

import { DEMO_KEY } from '../../../dev/demoKey';
import { entranceOf, isExposed, parsePanelUrl } from './address';
import { serverFormRule } from './rules';

test.each([
  ['https://panel.example.test:8888/a1b2c3d4/', 'https://panel.example.test:8888'],
  ['panel.example.test:8888', 'https://panel.example.test:8888'],
  [' HTTP://203.0.113.10:7800/login?x=1#y\n', 'http://203.0.113.10:7800'],
  ['aaPanel Internet Address: https://203.0.113.10:7800/a1b2c3d4', 'https://203.0.113.10:7800'],
  ['外网面板地址：http://203.0.113.10:8888/entry', 'http://203.0.113.10:8888'],
  ['<https://panel.example.test:8888>', 'https://panel.example.test:8888'],
  ['ｈｔｔｐｓ：／／203。0。113。10：8888', 'https://203.0.113.10:8888'],
  ['panel. example. test: 8888', 'https://panel.example.test:8888'],
  ['\u200bhttps//panel.example.test.:443', 'https://panel.example.test'],
  ['http:/panel.example.test:8888', 'http://panel.example.test:8888'],
  ['https://admin:secret@panel.example.test:8888', 'https://panel.example.test:8888'],
  ['panel.example.test:8888/login?next=https://other.example.test', 'https://panel.example.test:8888'],
  ['[2001:DB8::1]:7800', 'https://[2001:db8::1]:7800'],
  ['bücher.example.test:7800', 'https://xn--bcher-kva.example.test:7800'],
])('%j is %s', (typed, baseUrl) => {
  expect(parsePanelUrl(typed)).toEqual({ baseUrl });
});

test.each([
  ['  ', 'empty'],
  ['ssh://203.0.113.10', 'scheme'],
  ['https://', 'host'],
  ['203.0.113', 'host'],
  ['203.0.113.010:7800', 'host'],
  ['my server', 'host'],
  ['panel.example.test:70000', 'port'],
  ['panel.example.test:88a', 'port'],
  ['2001:db8::1', 'port'],
])('%j is refused for its %s', (typed, fault) => {
  expect(parsePanelUrl(typed)).toEqual({ fault });
});

const AAPANEL_DEFAULT = `==========
aaPanel Internet IPv6 Address: https://[2001:db8::1]:7800/a1b2c3d4
aaPanel Internet IPv4 Address: https://203.0.113.10:7800/a1b2c3d4
aaPanel Internal Address: https://10.0.0.4:7800/a1b2c3d4
username: admin
password: ********`;

test.each([
  AAPANEL_DEFAULT,
  AAPANEL_DEFAULT.replaceAll('\n', ' '),
  '教程：https://www.bt.cn/bbs/thread-1.html\r\n内网面板地址：https://192.168.1.4:7800/a1b2c3d4\r\n外网面板地址：https://203.0.113.10:7800/a1b2c3d4',
  'https://203.0.113.10:7800/a1b2c3d4\nusername: admin',
  '203.0.113.10:7800/a1b2c3d4/',
])('%j gives the public address and its entrance', (typed) => {
  expect([parsePanelUrl(typed), entranceOf(typed)]).toEqual([
    { baseUrl: 'https://203.0.113.10:7800' },
    '/a1b2c3d4',
  ]);
});

test.each([
  '',
  '/',
  '/login',
  '/site/php',
  '/apsess_Zm9vYmFy/',
  '/system?action=GetNetWork&request_token=1f',
])('the path %j is no entrance', (path) => {
  expect(entranceOf(`https://203.0.113.10:7800${path}`)).toBe('');
});

test('any web address gives the origin that a browser would call', () => {
  const authoritySettings = { withPort: true, withIPv4: true };
  const urls = fc.webUrl({ authoritySettings, withQueryParameters: true, withFragments: true });
  fc.assert(
    fc.property(
      urls.filter((url) => URL.canParse(url) && new URL(url).port !== '0'),
      (url) => {
        expect(parsePanelUrl(url)).toEqual({ baseUrl: new URL(url).origin });
      },
    ),
    { seed: 3, numRuns: 300 },
  );
});

test('whatever is accepted is accepted again unchanged', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.string({ unit: 'binary' })), (typed) => {
      const parsed = parsePanelUrl(typed);
      if ('baseUrl' in parsed) expect(parsePanelUrl(parsed.baseUrl)).toEqual(parsed);
    }),
    { seed: 4, numRuns: 1000 },
  );
});

test('only plain http beyond loopback is exposed', () => {
  const urls = [
    'http://localhost:1',
    'http://127.0.0.2',
    'http://[::1]:2',
    'https://203.0.113.1',
    'http://203.0.113.1',
    'http://127.0.0.1.example.test',
  ];
  expect(urls.map(isExposed)).toEqual([false, false, false, false, true, true]);
});

test('a key is taken as it is pasted, and a short one is counted', () => {
  const parse = (apiKey) =>
    serverFormRule(false).safeParse({ name: ' Shop ', baseUrl: 'a.test', apiKey, allowSelfSigned: false });
  expect(parse(` "${DEMO_KEY.slice(0, 9)}\n${DEMO_KEY.slice(9)}"\u200b`).data).toMatchObject({
    name: 'Shop',
    apiKey: DEMO_KEY,
  });
  expect(parse(DEMO_KEY.slice(1)).error!.issues[0].message).toContain('this has 31');
});
