import assert from 'node:assert/strict';

import { testPasswords } from '../../dev/testLogins';
import type { Panel } from '../../src/panel/client/panel';
import { createSite } from '../../src/panel/sites/create';
import { listDomains } from '../../src/panel/sites/domains';
import type { NewSite } from '../../src/panel/sites/newSite';
import { newRedirectRule } from '../../src/panel/sites/redirectRules';
import { planRemoval } from '../../src/panel/sites/removalPlan';
import { deleteSite } from '../../src/panel/sites/remove';
import { changeSetting } from '../../src/panel/sites/setting';
import { searchSites } from '../../src/panel/sites/sites';
import { watchedJob } from './panel';

export const SHOP = 'shop.example.test';

export const listedSite = async (panel: Panel, name = SHOP) =>
  (await searchSites(panel, name)).find((site) => site.name === name)!;

export const set = (panel: Panel, setting, subject, value) =>
  changeSetting(panel, setting, subject, value, watchedJob());

/** A redirect as its form gives it, with its site. */
export async function typedRedirect(panel: Panel, site, from: string, to: string) {
  const rule = newRedirectRule(site, await listDomains(panel, site));
  return { site, redirect: rule.parse({ from, to, isPermanent: true }) };
}

export const login = (name?: string, password = testPasswords.site) => ({
  isWanted: !!name,
  name: name ?? '',
  password,
});

/** Create Site's values for a static site with one domain. */
export const siteForm = (domain: string, fields: Partial<NewSite> = {}): NewSite => ({
  domains: domain,
  path: `/www/wwwroot/${domain}`,
  preset: 'none',
  phpVersion: '00',
  database: login(),
  ftp: login(),
  ...fields,
});

/** Creates a site, and deletes it with all that it has however `check` ends. */
export async function withSite(panel: Panel, name: string, fields: Partial<NewSite>, check) {
  const { verified, warnings, made } = await createSite(
    panel,
    siteForm(`${name}.example.test`, fields),
    watchedJob(),
  );
  try {
    assert.deepEqual({ verified, warnings }, { verified: true, warnings: [] });
    await check(made);
  } finally {
    const { dependants } = await planRemoval(panel, made.site);
    const deleted = await deleteSite(panel, made.site, dependants, watchedJob());
    assert.deepEqual([deleted.verified, deleted.warnings], [true, []]);
  }
}
