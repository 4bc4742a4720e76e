import { testPasswords } from '../../dev/testLogins';
import type { Panel } from '../../src/panel/client/panel';
import type { NewSite } from '../../src/panel/sites/newSite';
import { searchSites } from '../../src/panel/sites/sites';

export const SHOP = 'shop.example.test';

export const listedSite = async (panel: Panel, name = SHOP) =>
  (await searchSites(panel, name)).find((site) => site.name === name)!;

export const login = (name?: string, password = testPasswords.site) => ({
  isWanted: !!name,
  name: name ?? '',
  password,
});

/** Create Site's values for a static site with one domain. */
export const siteForm = (domain: string, fields: Partial<NewSite> = {}): NewSite => ({
  domains: domain,
  path: `/www/wwwroot/${domain}`,
  phpVersion: '00',
  database: login(),
  ftp: login(),
  ...fields,
});
