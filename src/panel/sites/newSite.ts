import { z } from 'zod';

import { t } from '../../locales';
import { LONGEST_USER_NAME, newUserNameRule } from '../client/rules';
import { databasePasswordRule, databaseUserRule } from '../databases/rules';
import { ftpPasswordRule } from '../ftp/rules';
import { domainListRule, mainDomainIn, phpVersionRule, siteRootRule } from './rules';

export const loginKinds = ['database', 'ftp'] as const;
export type LoginKind = (typeof loginKinds)[number];

/** A site's database and its user share one name. */
export const loginRules = {
  database: z.object({ name: databaseUserRule, password: databasePasswordRule }),
  ftp: z.object({ name: newUserNameRule, password: ftpPasswordRule }),
};

export type Login = z.infer<(typeof loginRules)[LoginKind]>;

const ifWanted = (rule: (typeof loginRules)[LoginKind]) =>
  z.discriminatedUnion('isWanted', [
    rule.extend({ isWanted: z.literal(true) }),
    z.object({ isWanted: z.literal(false), name: z.string(), password: z.string() }),
  ]);

export const newSiteRule = z.object({
  domains: domainListRule.refine(mainDomainIn, { error: () => t('sites.rules.onlyWildcards') }),
  path: siteRootRule,
  phpVersion: phpVersionRule,
  database: ifWanted(loginRules.database),
  ftp: ifWanted(loginRules.ftp),
});

export type NewSite = z.infer<typeof newSiteRule>;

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
