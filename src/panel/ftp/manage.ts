import { msg } from '../../locales';
import { FieldError, PanelError } from '../client/errors';
import type { Panel } from '../client/panel';
import { parseOrThrow } from '../client/rules';
import { writeAndVerify } from '../client/writeAndVerify';
import { statPath } from '../files/listing';
import { realPath } from '../files/realPath';
import { isBarredToFtp } from '../files/systemFolders';
import { listAllFtpAccounts, readFtpPassword, type FtpAccount } from './accounts';
import { ftpPasswordRule, isStrictAboutFtp, newFtpAccountRule, type FtpAccountInput } from './rules';

/** Pure-FTPd takes about 3 s to hash a password, and much longer on a loaded server. */
export const whileHashing = { timeoutMs: 60_000 };

export const readFtpAccount = async (panel: Panel, id: number) =>
  (await listAllFtpAccounts(panel)).find((account) => account.id === id);

/** The panel's chown would also take a file, and follows a link to wherever it leads. */
export async function inspectFolder(panel: Panel, path: string) {
  const [entry, destination] = await Promise.all([statPath(panel, path), realPath(panel, path)]);
  if (entry && !entry.isDir) throw new FieldError('path', msg('ftp.rules.notAFolder', { path }));
  if (isBarredToFtp(destination)) throw new FieldError('path', msg('ftp.rules.systemFolder'));
  return { exists: entry !== null };
}

export async function createFtpAccount(panel: Panel, input: FtpAccountInput, siteId?: number) {
  const { username, password, path, note } = parseOrThrow(newFtpAccountRule(panel.edition), input);
  const isListed = async () =>
    (await listAllFtpAccounts(panel)).some((account) => account.username === username);
  const [isTaken] = await Promise.all([isListed(), inspectFolder(panel, path)]);
  // After a lost answer, an older account of this name would pass for the new one.
  if (isTaken) throw new FieldError('username', msg('ftp.rules.taken', { name: username }));

  // Without `ps`, even an empty one, aaPanel makes a working account that it does not list.
  const params = {
    ftp_username: username,
    ftp_password: password,
    path,
    ps: note,
    ...(siteId && { pid: siteId }),
  };
  return writeAndVerify({
    send: () => panel.write('/ftp?action=AddUser', params, whileHashing),
    readBack: isListed,
  });
}

type Named = Pick<FtpAccount, 'id' | 'username'>;

/** BaoTa 11.8 makes accounts with longer names than it can then disable or delete. */
function sendForName(panel: Panel, action: string, params: Named & { status?: number }) {
  if (isStrictAboutFtp(panel.edition) && params.username.length > 20) {
    throw new PanelError('unsupported', msg('ftp.rules.longName'));
  }
  return panel.write(`/ftp?action=${action}`, params);
}

export const setFtpEnabled = (panel: Panel, { id, username }: Named, enabled: boolean) =>
  writeAndVerify({
    send: () => sendForName(panel, 'SetStatus', { id, username, status: Number(enabled) }),
    readBack: async () => (await readFtpAccount(panel, id))?.enabled === enabled,
  });

export async function setFtpPassword(panel: Panel, { id, username }: FtpAccount, typed: string) {
  const password = parseOrThrow(ftpPasswordRule(panel.edition), typed);
  const params = { id, ftp_username: username, new_password: password };
  return writeAndVerify({
    send: () => panel.write('/ftp?action=SetUserPassword', params, whileHashing),
    readBack: async () => (await readFtpPassword(panel, id)) === password,
  });
}

export const deleteFtpAccount = (panel: Panel, { id, username }: Named) =>
  writeAndVerify({
    send: () => sendForName(panel, 'DeleteUser', { id, username }),
    readBack: async () => !(await readFtpAccount(panel, id)),
  });
