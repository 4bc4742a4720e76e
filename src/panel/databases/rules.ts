import { z } from 'zod';

import { t } from '../../locales';
import { LONGEST_USER_NAME, newUserNameRule, tidy, typedText } from '../client/rules';

export const charsets = ['utf8mb4', 'utf8', 'gbk', 'big5'] as const;
export const LOCALHOST = 'localhost';
export const ANYWHERE = '%';
/** What the panel means by "local server": with it, the user can connect by socket and by TCP. */
const LOOPBACK = '127.0.0.1';
/** Older MySQL refuses more, by which time the panel has dropped the old hosts. */
const LONGEST_HOST = 60;

const reserved = ['root', 'mysql', 'test', 'sys', 'panel_logs', 'information_schema', 'performance_schema'];
const unreserved = (rule: z.ZodString) =>
  rule.refine((name) => !reserved.includes(name), { error: () => t('databases.rules.reserved') });

export const databaseNameRule = unreserved(
  typedText.toLowerCase().regex(/^\w[\w-]{0,63}$/, { error: () => t('databases.rules.name') }),
);

export const databaseUserRule = unreserved(newUserNameRule);

/** The characters that every edition takes, on create and on change, and that then log in. */
export const databasePasswordRule = z
  .string()
  .trim()
  .regex(/^[\w@.?~!#$%^*()-]*$/, { error: () => t('databases.rules.passwordCharacters') })
  .regex(/^.{8,64}$/, { error: () => t('databases.rules.passwordLength') });

export function hostsIn(text: string) {
  const hosts = text.split(/[\s,;、]+/).filter(Boolean);
  return [...new Set(hosts.map((host) => (host === LOOPBACK ? LOCALHOST : host)))];
}

export const hostsToSend = (access: string, separator = ',') =>
  hostsIn(access)
    .map((host) => (host === LOCALHOST ? LOOPBACK : host))
    .join(separator);

const isIpv4 = (text: string) => z.regexes.ipv4.test(text);

/** MariaDB, and MySQL before 8.0.23, store `/24` but match no client with it. */
function withNetmask(host: string) {
  if (!z.regexes.cidrv4.test(host)) return host;
  const [address, bits] = host.split('/');
  const mask = 2 ** 32 - 2 ** (32 - Number(bits));
  return `${address}/${[24, 16, 8, 0].map((shift) => (mask >>> shift) & 255).join('.')}`;
}

function isHost(host: string) {
  if (host.length > LONGEST_HOST) return false;
  if (host.includes('/')) return host.split('/').length === 2 && host.split('/').every(isIpv4);
  if (/[%_]/.test(host)) return /^[\w%.:-]+$/.test(host);
  return isIpv4(host) || z.regexes.ipv6.test(host) || /^([a-z\d-]+\.)*\d*[a-z][a-z\d-]*$/.test(host);
}

export const isOpenToAll = (host: string) => /^[%._]+$|\/0(\.0\.0\.0)?$/.test(host);

export const accessRule = typedText
  .toLowerCase()
  .overwrite((text) => hostsIn(text.replaceAll('。', '.')).map(withNetmask).join(', '))
  .min(1, { error: () => t('databases.rules.accessEmpty') })
  .superRefine((text, context) => {
    const host = hostsIn(text).find((candidate) => !isHost(candidate));
    if (host) context.addIssue({ code: 'custom', message: t('databases.rules.host', { host }) });
  });

export const newDatabaseRule = z.object({
  name: databaseNameRule,
  username: databaseUserRule,
  password: databasePasswordRule,
  access: accessRule,
  charset: z.enum(charsets),
});

export type NewDatabase = z.infer<typeof newDatabaseRule>;

/** The nearest thing to a database's name that is a valid user name. */
export function userNameFor(databaseName: string) {
  const name = tidy(databaseName).toLowerCase().replace(/\W/g, '_').slice(0, LONGEST_USER_NAME);
  return name.length === 0 || name.length >= 3 ? name : `${name}_user`;
}
