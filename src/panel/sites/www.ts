import { z } from 'zod';

import { msg } from '../../locales';
import { FieldError } from '../client/errors';
import { readableName, type Domain } from './domainNames';
import { domainSetting, listDomains } from './domains';
import { domainRedirect, originOf, splitAddress, type Redirect } from './redirectRules';
import { findRedirectHarm, listRedirects, prepareAddition, prepareRemoval } from './redirects';
import { isWildcard } from './rules';
import type { Setting, Write } from './setting';
import type { Site, SiteRef } from './sites';

/** Which of a domain and its www twin visitors end up on. */
export const wwwChoices = ['both', 'bare', 'www'] as const;
export type WwwChoice = (typeof wwwChoices)[number];

const side = z.object({ name: z.string(), port: z.number(), origin: z.string() });
export const wwwPairSchema = z.object({ bare: side, www: side });
export type WwwPair = z.infer<typeof wwwPairSchema>;

/** Of the site's first domain. Undefined for a site that is reached only by its IP address. */
export function wwwPairOf(site: Site, domains: Domain[]): WwwPair | undefined {
  const main = domains.find((domain) => !isWildcard(domain) && /[a-z]/.test(domain.name));
  if (!main) return undefined;
  const sideFor = (name: string) => {
    const domain = domains.find((bound) => bound.name === name) ?? { name, port: main.port };
    return { ...domain, origin: originOf(site, domain) };
  };
  const bare = main.name.replace(/^www\.(?=.+\.)/, '');
  return { bare: sideFor(bare), www: sideFor(`www.${bare}`) };
}

const opposite = { bare: 'www', www: 'bare' } as const;

/** Where this redirect sends visitors, if it is one between the two. */
export function wwwChoiceIn({ domains, target, keepsPath, isOn }: Redirect, pair: WwwPair) {
  const { host, rest } = splitAddress(target);
  const from = isOn && keepsPath && rest.length <= 1 && domains.join().replace(/\$$/, '');
  return (['bare', 'www'] as const).find((to) => host === pair[to].name && from === pair[opposite[to]].name);
}

export const wwwChoiceOf = (redirects: Redirect[], pair: WwwPair): WwwChoice =>
  redirects.map((redirect) => wwwChoiceIn(redirect, pair)).find(Boolean) ?? 'both';

export const wwwSetting: Setting<{ site: SiteRef; pair: WwwPair }, WwwChoice> = {
  rule: z.enum(wwwChoices),
  read: async (panel, { site, pair }) => wwwChoiceOf(await listRedirects(panel, site), pair),
  async prepare(panel, { site, pair }, choice) {
    const [redirects, domains] = await Promise.all([listRedirects(panel, site), listDomains(panel, site)]);
    const isBound = ({ name }: Domain) => domains.some((domain) => domain.name === name);
    const old = redirects.filter((redirect) => wwwChoiceIn(redirect, pair));
    const additions: (Write | Promise<Write>)[] = [];
    if (choice !== 'both') {
      const [from, to] = [pair[opposite[choice]], pair[choice]];
      // Its DNS record may not exist yet, and every visitor would be sent there.
      if (!isBound(to))
        throw new FieldError('choice', msg('sites.www.unbound', { domain: readableName(to.name) }));
      if (!isBound(from)) additions.push(domainSetting.prepare(panel, { site, domain: from }, true));
      additions.push(prepareAddition(panel, site, domainRedirect(from.name, to.origin), old));
    }
    const writes = await Promise.all(additions);
    return async (job) => {
      for (const redirect of old) await prepareRemoval(panel, site, redirect).then((remove) => remove(job));
      for (const write of writes) await write(job);
    };
  },
  isRemoval: (choice) => choice === 'both',
  findHarm: (panel, { site, pair }, choice) =>
    findRedirectHarm(panel, site, (choice === 'www' ? pair.www : pair.bare).origin),
};
