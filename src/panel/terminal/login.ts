import { z } from 'zod';

import { t } from '../../locales';
import { isOlderThan, type Edition } from '../client/edition';
import { typedText } from '../client/rules';

const LONGEST_KEY = 16_000;
const wholeKey = /^-----BEGIN ([A-Z ]*PRIVATE KEY)-----\n.+\n-----END \1-----$/s;

export const speaksSocketIo = (edition: Edition) =>
  edition.family === 'aapanel' && isOlderThan(edition, '6.5');

/** Given no login, aaPanel gets into its own sshd by whatever it takes, such as a new authorised key. */
export const keyLoginMayChangeServer = (edition: Edition) =>
  edition.family === 'aapanel' && !speaksSocketIo(edition);

export const takesPassphrase = (edition: Edition) => edition.family === 'baota';

/** Notes and chat apps turn a key's hyphens into dashes, and indent its lines. */
const normalizeKey = (key: string) =>
  key
    .split('\n')
    .map((line) => line.trim().replace(/^[-–—]+((?:BEGIN|END) [A-Z ]+)[-–—]+$/, '-----$1-----'))
    .join('\n');

export const sshLoginRule = z
  .object({
    user: typedText.regex(/^[\w.@$-]{1,64}$/, { error: () => t('terminal.login.userRule') }),
    method: z.enum(['password', 'key']),
    password: z.string(),
    privateKey: typedText.overwrite(normalizeKey),
    passphrase: z.string(),
  })
  .refine(({ method, password }) => method === 'key' || password.trim() !== '', {
    path: ['password'],
    error: () => t('terminal.login.passwordRule'),
  })
  .refine(
    ({ method, privateKey: key }) =>
      method === 'password' || (key.length <= LONGEST_KEY && wholeKey.test(key)),
    { path: ['privateKey'], error: () => t('terminal.login.keyRule') },
  )
  .overwrite((login) =>
    login.method === 'key' ? { ...login, password: '' } : { ...login, privateKey: '', passphrase: '' },
  );

export type SshLogin = z.infer<typeof sshLoginRule>;

/** Without `port` or `password`, even an empty one, panels ignore the login and open root's shell. */
export const loginMessage = ({ user, password, privateKey, passphrase }: SshLogin) => ({
  host: '127.0.0.1',
  port: 22,
  username: user,
  password,
  ...(passphrase && { pkey_passwd: passphrase }),
  ...(privateKey && { pkey: privateKey }),
});
