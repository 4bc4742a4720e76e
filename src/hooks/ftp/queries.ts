import type { Panel } from '../../panel/client/panel';
import { listAllFtpAccounts, listFtpAccounts, readFtpLogin } from '../../panel/ftp/accounts';
import { applicationsQuery } from '../applications/queries';
import type { AnyQuery } from '../panel/queries';

export const ftpKey = ['ftp'];

export const ftpAccountPages = { key: [...ftpKey, 'pages'], readPage: listFtpAccounts };

export const allFtpAccountsQuery = { key: [...ftpKey, 'all'], read: listAllFtpAccounts };

/** Holds a password, so read it with `gcTime: 0`. */
export const ftpLoginQuery = (id: number) => ({
  key: [...ftpKey, 'login', id],
  read: (panel: Panel) => readFtpLogin(panel, id),
});

export const firstFtpReads = (): AnyQuery[] => [ftpAccountPages, applicationsQuery];
