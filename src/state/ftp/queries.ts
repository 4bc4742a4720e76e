import type { Panel } from '../../panel/client/panel';
import { listAllFtpAccounts, listFtpAccounts, readFtpLogin } from '../../panel/ftp/accounts';
import { applicationsQuery } from '../applications/queries';
import type { AnyQuery } from '../queries';
import { queryKeys } from '../queryKeys';

export const ftpAccountPages = { key: [...queryKeys.ftp, 'pages'], readPage: listFtpAccounts };

export const allFtpAccountsQuery = { key: [...queryKeys.ftp, 'all'], read: listAllFtpAccounts };

/** Holds a password, so read it with `gcTime: 0`. */
export const ftpLoginQuery = (id: number) => ({
  key: [...queryKeys.ftp, 'login', id],
  read: (panel: Panel) => readFtpLogin(panel, id),
});

export const firstFtpReads = (): AnyQuery[] => [ftpAccountPages, applicationsQuery];
