import { z } from 'zod';

import { t } from '../../locales';
import { newUserNameRule, tidy, typedText } from '../client/rules';

export const charsets = ['utf8mb4', 'utf8', 'gbk', 'big5'] as const;
export const LOCALHOST = 'localhost';
export const ANYWHERE = '%';
/** What the panel means by "local server": with it, the user can connect by socket and by TCP. */
const LOOPBACK = '127.0.0.1';
const LONGEST_USER_NAME = 16;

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

const isHost = (host: string) =>
  [LOCALHOST, ANYWHERE].includes(host) ||
  [z.regexes.ipv4, z.regexes.ipv6, /^(\d{1,3}\.){1,3}%$/].some((form) => form.test(host));

export const accessRule = typedText
  .toLowerCase()
  .overwrite((text) => hostsIn(text.replaceAll('。', '.')).join(', '))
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
