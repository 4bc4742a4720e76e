import type { FtpAccount } from '../../panel/ftp/accounts';
import type { SiteRef } from '../../panel/sites/sites';

export type FtpRoutes = {
  /** With `site`, only its accounts. */
  FtpAccounts: { site: SiteRef } | undefined;
  /** Edits an account, or creates one. With `site`, the new account is linked to it and starts in its root. */
  FtpForm: { account?: FtpAccount; site?: SiteRef; username?: string } | undefined;
};
