import { msg } from '../../locales';
import { FieldError, PanelError } from '../client/errors';
import type { Panel } from '../client/panel';
import { parseOrThrow } from '../client/rules';
import { sendNote } from '../client/table';
import { writeAndVerify, type Changed } from '../client/writeAndVerify';
import { readFtpPassword, type FtpAccount } from './accounts';
import { inspectFolder, readFtpAccount, setFtpPassword, whileHashing } from './manage';
import { canBeSentAgain, ftpEditRule, type FtpAccountInput } from './rules';

/** BaoTa's call sets the password too, and needs the folder to be there already. */
async function sendPathToBaota(panel: Panel, { id, username }: FtpAccount, path: string, exists: boolean) {
  const password = await readFtpPassword(panel, id);
  if (!canBeSentAgain(password, panel.edition))
    throw new FieldError('password', msg('ftp.rules.passwordFirst'));
  if (!exists) await panel.write('/files?action=CreateDir', { path });
  return panel.write(
    '/ftp?action=SetUser',
    { id, ftp_username: username, new_password: password, path },
    whileHashing,
  );
}

async function setPath(panel: Panel, account: FtpAccount, path: string) {
  const { id, username } = account;
  const { exists } = await inspectFolder(panel, path);
  return writeAndVerify({
    send: () =>
      panel.edition.family === 'baota'
        ? sendPathToBaota(panel, account, path, exists)
        : panel.write('/ftp?action=set_user_home', { id, ftp_username: username, path, migrate: 0 }),
    readBack: async () => (await readFtpAccount(panel, id))?.path === path,
  });
}

const setNote = (panel: Panel, { id }: FtpAccount, note: string) =>
  writeAndVerify({
    send: () => sendNote(panel, 'ftps', id, note),
    readBack: async () => (await readFtpAccount(panel, id))?.note === note,
  });

const setters = [
  ['password', setFtpPassword],
  ['path', setPath],
  ['note', setNote],
] as const;

/** One call for each field that differs. A failure says what had already been changed. */
export async function editFtpAccount(
  panel: Panel,
  account: FtpAccount,
  input: FtpAccountInput,
): Promise<Changed> {
  const wanted = parseOrThrow(ftpEditRule(account, panel.edition), input);
  const before = { ...account, password: '' };
  const saved: ('password' | 'path')[] = [];
  let isVerified = true;

  for (const [field, set] of setters) {
    if (wanted[field] === before[field]) continue;
    try {
      if (!(await set(panel, account, wanted[field])).verified) isVerified = false;
    } catch (error) {
      if (!(error instanceof PanelError) || saved.length === 0) throw error;
      const whole = saved.reduce((reason, part) => msg(`ftp.edit.saved.${part}`, { reason }), error.reason);
      throw new PanelError(error.code, whole, error.problem);
    }
    if (field !== 'note') saved.push(field);
  }
  return { verified: isVerified };
}
