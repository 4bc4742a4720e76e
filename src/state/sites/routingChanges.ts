import { msg, t } from '../../locales';
import { readableDomain, type Domain } from '../../panel/sites/domainNames';
import { addDomains, removeDomain } from '../../panel/sites/domains';
import { addProxy, coversSite, removeProxy, type SiteProxy } from '../../panel/sites/proxies';
import type { NewProxy } from '../../panel/sites/proxyRules';
import { domainsIn } from '../../panel/sites/rules';
import type { Site } from '../../panel/sites/sites';
import type { Change } from '../../runtime/change';
import { queryKeys } from '../queryKeys';
import { siteTarget } from '../targets';
import { domainsQuery, proxiesQuery } from './queries';

export function domainsAddition(site: Site, typed: string): Change {
  const names = domainsIn(typed).map(readableDomain);
  const domain = names.length > 2 ? t('sites.domains.count', { count: names.length }) : names.join(', ');
  return {
    touches: [siteTarget(site)],
    title: msg('sites.domains.addJob', { domain, name: site.label }),
    run: (panel) => addDomains(panel, site, typed),
    done: () => msg('sites.added', { name: domain }),
    refresh: [domainsQuery(site).key, queryKeys.siteRows],
  };
}

export function domainRemoval(site: Site, removed: Domain): Change {
  const words = { domain: readableDomain(removed), name: site.label };
  return {
    touches: [siteTarget(site)],
    title: msg('sites.domains.removeJob', words),
    confirm: {
      title: t('sites.domains.removeQuestion', words),
      message: t('sites.domains.removeMessage', words),
      action: t('common.remove'),
      destructive: true,
    },
    run: (panel) => removeDomain(panel, site, removed),
    done: () => msg('sites.domains.removed', words),
    refresh: [domainsQuery(site).key, queryKeys.siteRows],
  };
}

function proxyChange(site: Site, verb: 'add' | 'remove', { path, target }: NewProxy, asks: boolean) {
  const words = { name: site.label, path, target };
  const question = {
    title: t(`sites.proxies.${verb}.question`, words),
    message: t(`sites.proxies.${verb}.message`, words),
    action: t(`sites.proxies.${verb}.action`),
    destructive: true,
  };
  return {
    touches: [siteTarget(site)],
    title: msg(`sites.proxies.${verb}.job`, words),
    confirm: asks ? question : undefined,
    done: () => msg(`sites.proxies.${verb}.done`, words),
    refresh: [proxiesQuery(site).key, queryKeys.siteRows],
  };
}

export const proxyAddition = (site: Site, proxy: NewProxy): Change => ({
  ...proxyChange(site, 'add', proxy, coversSite(proxy)),
  run: (panel) => addProxy(panel, site, proxy),
});

/** A proxy on `/` is asked about by the dialog in which its `phpVersion` is chosen. */
export const proxyRemoval = (site: Site, proxy: SiteProxy, phpVersion?: string): Change => ({
  ...proxyChange(site, 'remove', proxy, !coversSite(proxy)),
  run: (panel) => removeProxy(panel, site, proxy, phpVersion),
});
