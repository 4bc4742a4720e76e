import { msg } from '../../locales';
import type { Edition } from '../../panel/client/edition';
import { PanelError } from '../../panel/client/errors';
import type { FtpAccount } from '../../panel/ftp/accounts';
import { readFtpAccount } from '../../panel/ftp/manage';
import { ftpEditRule } from '../../panel/ftp/rules';
import { defineEdit } from '../edit';
import { ftpAccountChange } from './changes';

export const ftpAccountEdit = ({ id }: Pick<FtpAccount, 'id'>, edition: Edition) =>
  defineEdit({
    async read(panel) {
      const account = await readFtpAccount(panel, id);
      if (!account) throw new PanelError('failed', msg('ftp.gone'));
      return account;
    },
    rule: (account) => ftpEditRule(account, edition),
    values: ({ username, path, note }) => ({ username, password: '', path, note }),
    describe: ({ path, note }) => `${path}\n${note}`.trim(),
    change: (input, account) => ftpAccountChange(account, input),
  });
