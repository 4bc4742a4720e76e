import { z } from 'zod';

import { msg, t } from '../../locales';
import { parseOrThrow } from '../../panel/client/rules';
import { readableDomain, readableName, type Domain } from '../../panel/sites/domainNames';
import { addDomains, domainSetting, type DomainsAdded } from '../../panel/sites/domains';
import { coversSite, newProxy, proxySchema, proxySetting, type SiteProxy } from '../../panel/sites/proxies';
import { newProxyRule, type NewProxy } from '../../panel/sites/proxyRules';
import { readableSource, redirectSchema } from '../../panel/sites/redirectRules';
import { redirectSetting } from '../../panel/sites/redirects';
import { domainsIn } from '../../panel/sites/rules';
import { siteRefSchema, type Site, type SiteRef } from '../../panel/sites/sites';
import { wwwPairSchema, wwwSetting } from '../../panel/sites/www';
import type { Change } from '../../runtime/change';
import { queryKeys } from '../queryKeys';
import { configTargets, defineSettingChange } from './defineSettingChange';

const onSite = (site: SiteRef) => ({
  touches: configTargets(site),
  refresh: [queryKeys.siteParts(site.id), queryKeys.siteRows],
});

const listed = (domains: Domain[]) =>
  domains.length > 2
    ? msg('sites.domains.count', { count: domains.length })
    : domains.map(readableDomain).join(', ');

export const domainsAddition = (site: SiteRef, typed: string): Change<DomainsAdded> => ({
  ...onSite(site),
  title: msg('sites.domains.addJob', { domain: listed(domainsIn(typed)), name: site.label }),
  run: (panel, job) => addDomains(panel, site, typed, job),
  done: ({ added }) => msg('sites.added', { name: listed(added) }),
});

export const domainChange = defineSettingChange({
  kind: 'site-domain',
  subject: z.object({ site: siteRefSchema, domain: z.object({ name: z.string(), port: z.number() }) }),
  setting: domainSetting,
  describe({ site, domain }, isWanted) {
    const words = { domain: readableDomain(domain), name: site.label };
    const confirm = {
      title: t('sites.domains.removeQuestion', words),
      message: t('sites.domains.removeMessage', words),
      action: t('common.remove'),
      destructive: true,
    };
    return {
      ...onSite(site),
      title: msg(isWanted ? 'sites.domains.addJob' : 'sites.domains.removeJob', words),
      confirm: isWanted ? undefined : confirm,
      done: () =>
        isWanted ? msg('sites.added', { name: words.domain }) : msg('sites.domains.removed', words),
    };
  },
});

export const redirectChange = defineSettingChange({
  kind: 'site-redirect',
  subject: z.object({ site: siteRefSchema, redirect: redirectSchema }),
  setting: redirectSetting,
  describe({ site, redirect }, isWanted) {
    const words = { name: site.label, from: readableSource(redirect), to: redirect.target };
    const verb = isWanted ? 'add' : 'remove';
    const confirm = {
      title: t('sites.redirects.remove.question', words),
      message: t('sites.redirects.remove.message', words),
      action: t('common.remove'),
      destructive: true,
    };
    return {
      ...onSite(site),
      title: msg(`sites.redirects.${verb}.job`, words),
      confirm: isWanted ? undefined : confirm,
      done: () => msg(`sites.redirects.${verb}.done`, words),
    };
  },
});

export const wwwChange = defineSettingChange({
  kind: 'site-www',
  subject: z.object({ site: siteRefSchema, pair: wwwPairSchema }),
  setting: wwwSetting,
  describe({ site, pair }, choice) {
    const words = { name: site.label, bare: readableName(pair.bare.name), www: readableName(pair.www.name) };
    return {
      ...onSite(site),
      title: msg('sites.www.job', words),
      done: () => msg(`sites.www.done.${choice}`, words),
    };
  },
});

export const proxyChange = defineSettingChange({
  kind: 'site-proxy',
  subject: z.object({ site: siteRefSchema, proxy: proxySchema, phpVersion: z.string() }),
  setting: proxySetting,
  describe({ site, proxy }, isWanted) {
    const words = { name: site.label, path: proxy.path, target: proxy.target };
    const verb = isWanted ? 'add' : 'remove';
    const question = {
      title: t(`sites.proxies.${verb}.question`, words),
      message: t(`sites.proxies.${verb}.message`, words),
      action: t(`sites.proxies.${verb}.action`),
      destructive: true,
    };
    return {
      ...onSite(site),
      title: msg(`sites.proxies.${verb}.job`, words),
      // Removing a proxy on `/` is asked about by the dialog in which its `phpVersion` is chosen.
      confirm: coversSite(proxy) === isWanted ? question : undefined,
      done: () => msg(`sites.proxies.${verb}.done`, words),
    };
  },
});

export const proxyAddition = (site: Site, typed: NewProxy) =>
  proxyChange(
    { site, proxy: newProxy(site, parseOrThrow(newProxyRule, typed)), phpVersion: site.phpVersion },
    true,
  );

export const proxyRemoval = (site: Site, proxy: SiteProxy, phpVersion = site.phpVersion) =>
  proxyChange({ site, proxy, phpVersion }, false);
