import fc from 'fast-check';
import { expect, test } from 'vitest';

import { portInConfig } from './accounts';
import { ftpEditRule, ftpPasswordRule, newFtpAccountRule } from './rules';

const edition = { family: 'aapanel', version: '8.29.0', hasV2: true } as const;

const clean = {
  username: 'deploy',
  password: "a b;c'd&e#f!1",
  path: '/www/wwwroot/deploy',
  note: 'Build server',
};

test.each([
  [{ username: 'ab' }, '3 to 16'],
  [{ username: 'my-ftp' }, '3 to 16'],
  [{ password: ' seven77 ' }, '8 to 64'],
  [{ password: 'Passw0rd$abc' }, 'contains $'],
  [{ password: 'Passw0rd＄abc' }, 'contains $'],
  [{ password: 'Passw"0rd12' }, 'contains "'],
  [{ password: 'Passw`0rd12' }, 'contains `'],
  [{ password: 'Passw\\n0rd12' }, 'contains \\'],
  [{ password: 'Passwort-größe' }, 'English letters'],
  [{ path: 'wwwroot/a' }, 'start with /'],
  [{ path: '/www/wwwroot/../server' }, '“..”'],
  [{ path: '/www/wwwroot/my files' }, 'alters'],
  [{ path: '/./etc' }, 'dot'],
  [{ path: '/' }, 'the system'],
  [{ path: '//etc/ssh/' }, 'the system'],
  [{ path: '/www/server/panel' }, 'the system'],
])('%o is refused with its cause', (fields, cause) => {
  expect(newFtpAccountRule(edition).safeParse({ ...clean, ...fields }).error?.issues[0].message).toContain(
    cause,
  );
});

test('typed and pasted input gives the clean account', () => {
  const typed = {
    username: 'Ｄeploy ',
    password: `${clean.password}\n`,
    path: ' /www//wwwroot/deploy/',
    note: ' Build  server',
  };
  expect(newFtpAccountRule(edition).parse(typed)).toEqual(clean);
});

test('an edit holds only what changed to the rules', () => {
  const account = { username: 'Mixed_Name_Longer_Than_16', password: '', path: '/srv/my files', note: '' };
  const rule = ftpEditRule(account, edition);
  expect(rule.parse({ ...account, note: ' New ' })).toEqual({ ...account, note: 'New' });
  expect(rule.safeParse({ ...account, path: '/etc' }).error?.issues[0].path).toEqual(['path']);
});

test('an accepted password holds nothing that a shell acts on inside quotes', () => {
  fc.assert(
    fc.property(fc.string({ minLength: 8 }), fc.string({ unit: 'binary', maxLength: 1 }), (start, end) => {
      const { data: password } = ftpPasswordRule(edition).safeParse(start + end);
      fc.pre(password !== undefined);
      expect(password).toMatch(/^(?! )[^$`\\"\p{Cc}]{8,}(?<! )$/u);
    }),
    { seed: 14 },
  );
});

test('the port is the one that the FTP server binds, or else 21', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 65535 }), fc.constantFrom('', '0.0.0.0'), (port, address) => {
      expect(portInConfig(`# Bind 127.0.0.1,21\nBind  ${address},${port}\n`)).toBe(port);
      expect(portInConfig(`# Bind ${address},${port}\n`)).toBe(21);
    }),
    { seed: 15 },
  );
});
