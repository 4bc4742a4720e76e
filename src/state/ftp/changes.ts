import { msg, t } from '../../locales';
import type { FtpAccount } from '../../panel/ftp/accounts';
import { editFtpAccount } from '../../panel/ftp/edit';
import { createFtpAccount, deleteFtpAccount, setFtpEnabled, setFtpPassword } from '../../panel/ftp/manage';
import type { FtpAccountInput } from '../../panel/ftp/rules';
import type { Change } from '../../runtime/change';
import { queryKeys } from '../queryKeys';
import { ftpTarget, pathTarget } from '../targets';

type Named = Pick<FtpAccount, 'username'>;

const accountChange = (
  verb: 'create' | 'edit' | 'password' | 'enable' | 'disable' | 'delete',
  account: Named,
  run: Change['run'],
  /** A folder that the panel makes or gives to www. */
  folder?: string,
): Change => ({
  touches: [ftpTarget(account), ...(folder ? [pathTarget(folder)] : [])],
  title: msg(`ftp.${verb}.title`, { name: account.username }),
  run,
  done: () => msg(`ftp.${verb}.done`, { name: account.username }),
  refresh: [queryKeys.ftp],
});

export const ftpCreation = (input: FtpAccountInput, siteId?: number) =>
  accountChange('create', input, (panel) => createFtpAccount(panel, input, siteId), input.path);

export const ftpAccountChange = (account: FtpAccount, input: FtpAccountInput) =>
  accountChange(
    'edit',
    account,
    (panel) => editFtpAccount(panel, account, input),
    input.path === account.path ? undefined : input.path,
  );

export const ftpPasswordChange = (account: FtpAccount, password: string) =>
  accountChange('password', account, (panel) => setFtpPassword(panel, account, password));

export const ftpSwitch = (account: FtpAccount, enabled: boolean) =>
  accountChange(enabled ? 'enable' : 'disable', account, (panel) => setFtpEnabled(panel, account, enabled));

export const ftpDeletion = (account: FtpAccount): Change => ({
  ...accountChange('delete', account, (panel) => deleteFtpAccount(panel, account)),
  confirm: {
    title: t('ftp.delete.question', { name: account.username }),
    message: t('ftp.delete.message', { path: account.path }),
    action: t('common.delete'),
    destructive: true,
  },
});
