export type FtpRoutes = {
  /** With `siteId`, only the accounts linked to that site. */
  FtpAccounts: { siteId: number } | undefined;
};
