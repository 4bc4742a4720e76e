import { z } from 'zod';

import { t } from '../../locales';
import type { Edition } from '../client/edition';
import { LONGEST_USER_NAME, newUserNameRule } from '../client/rules';
import { databasePasswordRule, databaseUserRule } from '../databases/rules';
import { isWithin, joinPath } from '../files/paths';
import { ftpPasswordRule } from '../ftp/rules';
import { HTTP_PORT, type Domain } from './domainNames';
import { presetNames } from './presets';
import { domainListRule, mainDomainIn, phpVersionRule, siteRootRule } from './rules';

export const loginKinds = ['database', 'ftp'] as const;
export type LoginKind = (typeof loginKinds)[number];

/** A site's database and its user share one name. */
export const loginRules = (edition: Edition) => ({
  database: z.object({ name: databaseUserRule, password: databasePasswordRule }),
  ftp: z.object({ name: newUserNameRule, password: ftpPasswordRule(edition) }),
});

type LoginRule = ReturnType<typeof loginRules>[LoginKind];
export type Login = z.infer<LoginRule>;

const ifWanted = (rule: LoginRule) =>
  z.discriminatedUnion('isWanted', [
    rule.extend({ isWanted: z.literal(true) }),
    z.object({ isWanted: z.literal(false), name: z.string(), password: z.string() }),
  ]);

export const newSiteRule = (edition: Edition) =>
  z.object({
    domains: domainListRule.refine(mainDomainIn, { error: () => t('sites.rules.onlyWildcards') }),
    path: siteRootRule,
    preset: z.enum(presetNames),
    phpVersion: phpVersionRule,
    database: ifWanted(loginRules(edition).database),
    ftp: ifWanted(loginRules(edition).ftp),
  });

export type NewSite = z.infer<ReturnType<typeof newSiteRule>>;

/** The folder named after the domain. Where another site has that root, the name gains the port or a number. */
export function proposeRoot(sitesFolder: string, { name, port }: Domain, takenRoots: string[]) {
  const isTaken = (path: string) => takenRoots.some((root) => isWithin(root, path));
  let root = joinPath(sitesFolder, name);
  for (let number = port === HTTP_PORT ? 2 : port; isTaken(root); number += 1) {
    root = joinPath(sitesFolder, `${name}_${number}`);
  }
  return root;
}

/** A valid name, not among `taken`, that recalls the domain: `www.shop.example.test` gives `shop_example`. */
export function proposeLoginName(domainName: string, taken: string[]) {
  const words = domainName.replace(/^www\.|xn--/g, '').split(/[^a-z\d]+/);
  while (words.length > 1 && words.join('_').length > LONGEST_USER_NAME) words.pop();
  const short = words.join('_').slice(0, LONGEST_USER_NAME);
  const stem = databaseUserRule.safeParse(short).success ? short : `${short}_site`;

  let name = stem;
  for (let number = 2; taken.includes(name); number += 1) {
    name = `${stem.slice(0, LONGEST_USER_NAME - `_${number}`.length)}_${number}`;
  }
  return name;
}
