import type { Panel } from '../client/panel';
import { tidy } from '../client/rules';
import { matcherFor } from '../client/search';
import { PAGE_SIZE, type Page } from '../client/table';
import { parseDomain, readableName } from './domainNames';
import { readBindings } from './domains';
import { listSitePage, searchSites, type Site } from './sites';

/** A pasted address stands for its domain. */
function wordsIn(search: string) {
  return tidy(search)
    .split(/\s+/)
    .map((word) => {
      const domain = /[/:。]/.test(word) ? parseDomain(word) : null;
      return domain && 'name' in domain ? domain.name : word;
    });
}

/** Gives a test of whether a site has every word, in its note or in either spelling of a name. */
export function siteMatcher(search: string) {
  const tests = wordsIn(search).map(matcherFor);
  return ({ name, label, note }: Site, domains: string[] = []) => {
    const text = [name, label, note, ...domains, ...domains.map(readableName)].join(' ');
    return tests.every((isIn) => isIn(text));
  };
}

/** The panel searches by one plain word. For anything else it only narrows the rows, and the phone decides. */
export async function listSites(panel: Panel, search: string, page: number): Promise<Page<Site>> {
  const words = wordsIn(search).join(' ');
  if (/^[a-z\d.-]*$/i.test(words)) return listSitePage(panel, words, page);

  const [found, international, bindings] = await Promise.all([
    searchSites(panel, words),
    /^[ -~]*$/.test(words) ? [] : searchSites(panel, 'xn--'),
    readBindings(panel),
  ]);
  const isSought = siteMatcher(search);
  const domainsOf = ({ id }: Site) => bindings.filter(({ pid }) => pid === id).map(({ name }) => name);
  const matches = [...new Map([...found, ...international].map((site) => [site.id, site])).values()]
    .filter((site) => isSought(site, domainsOf(site)))
    .sort((a, b) => b.id - a.id);
  const end = page * PAGE_SIZE;
  return { rows: matches.slice(end - PAGE_SIZE, end), total: matches.length, hasMore: matches.length > end };
}
