import { z } from 'zod';

import { t } from '../../locales';
import { shellSafePathRule } from '../client/rules';
import { isBarredToSites } from '../files/systemFolders';
import { formatDomain, parseDomain, readableName, splitList, type Domain } from './domainNames';
import { isDate } from './sites';

export const MOST_DOMAINS = 50;
const MOST_DOCUMENTS = 20;

/** For `superRefine`: reports the message that `complaintOf` gives, if it gives one. */
const refusing =
  <Value>(complaintOf: (value: Value) => string | undefined) =>
  (value: Value, context: z.RefinementCtx) => {
    const message = complaintOf(value);
    if (message) context.addIssue({ code: 'custom', message });
  };

/** The valid domains in a typed list, each once. */
export function domainsIn(typed: string): Domain[] {
  const valid = splitList(typed)
    .slice(0, MOST_DOMAINS)
    .map(parseDomain)
    .filter((parsed) => 'name' in parsed);
  return [...new Map(valid.map((domain) => [formatDomain(domain), domain])).values()];
}

export const isWildcard = ({ name }: Domain) => name.startsWith('*');

/** The domain after which a new site is named, which cannot be a wildcard. */
export const mainDomainIn = (typed: string) => domainsIn(typed).find((domain) => !isWildcard(domain));

function complaintOfDomains(typed: string) {
  const items = splitList(typed);
  if (items.length === 0) return t('sites.rules.noDomain');
  if (items.length > MOST_DOMAINS) return t('sites.rules.tooManyDomains', { most: MOST_DOMAINS });
  for (const item of items) {
    const parsed = parseDomain(item);
    if ('fault' in parsed) return t(`sites.rules.domain.${parsed.fault}`, { domain: item.slice(0, 80) });
  }
  const names = domainsIn(typed).map(({ name }) => name);
  const repeated = names.find((name, index) => names.indexOf(name) < index);
  return repeated && t('sites.rules.onePortEach', { domain: readableName(repeated) });
}

export const domainListRule = z.string().superRefine(refusing(complaintOfDomains));

export const siteRootRule = shellSafePathRule.refine((path) => !isBarredToSites(path), {
  error: () => t('sites.rules.systemFolder'),
});

/** The panel writes this into an `include` line untested: `8.2` in place of `82` breaks every site. */
export const phpVersionRule = z.string().regex(/^\d{2,3}$/, { error: () => t('sites.rules.choosePhp') });

export const phpChoiceRule = z.object({ version: phpVersionRule });

function complaintOfDocuments(names: string[]) {
  if (names.length === 0) return t('sites.rules.noDocument');
  if (names.length > MOST_DOCUMENTS) return t('sites.rules.tooManyDocuments', { most: MOST_DOCUMENTS });
  const bad = names.find((name) => !/^[\w-]{1,64}(\.[\w-]{1,32}){1,4}$/.test(name));
  return bad === undefined ? undefined : t('sites.rules.document', { name: bad.slice(0, 80) });
}

/** These too go into the configuration untested, where a `;` breaks every site. */
export const documentsRule = z
  .array(z.string())
  .overwrite((names) => [...new Set(names)])
  .superRefine(refusing(complaintOfDocuments));

/** A name that is typed but not yet in the list counts too. */
export const documentsFormRule = z
  .object({ listed: z.array(z.string()), typed: z.string() })
  .transform(({ listed, typed }, context) => {
    const { data, error } = documentsRule.safeParse([...listed, ...splitList(typed)]);
    if (error) context.addIssue({ code: 'custom', path: ['typed'], message: error.issues[0]?.message });
    return { names: data ?? [] };
  });

export const expiryRule = z
  .string()
  .refine(isDate, { error: () => t('sites.rules.date') })
  .nullable();
