import type { FtpAccount } from '../../panel/ftp/accounts';

export type FtpRoutes = {
  /** With `siteId`, only the accounts linked to that site. */
  FtpAccounts: { siteId: number } | undefined;
  /** Edits an account, or creates one. With `site`, the new account is linked to it and starts in its root. */
  FtpForm: { account?: FtpAccount; site?: { id: number; path?: string } } | undefined;
};
