import { z } from 'zod';

import { msg } from '../../locales';
import { PanelError } from '../client/errors';
import { flag, optionalText, text } from '../client/fields';
import type { Panel } from '../client/panel';
import { parseOrThrow } from '../client/rules';
import { writeAndVerify } from '../client/writeAndVerify';
import { readPhpVersion, setPhpVersion } from './php';
import { newProxyRule, type NewProxy } from './proxyRules';
import { readSite, STATIC, writeSite, type Site } from './sites';

const proxyRow = z
  .object({
    proxyname: text,
    proxydir: text,
    proxysite: text,
    todomain: optionalText,
    type: flag.catch(true),
  })
  .transform((row) => ({
    name: row.proxyname,
    path: row.proxydir,
    target: row.proxysite,
    sentHost: row.todomain,
    isOn: row.type,
  }));

export type SiteProxy = z.infer<typeof proxyRow>;

export const coversSite = ({ path }: Pick<SiteProxy, 'path'>) => path === '/';

export const listProxies = (panel: Panel, site: Site) =>
  panel.read('/site?action=GetProxyList', { sitename: site.name }, z.array(proxyRow));

/** The panel forgets the PHP version that a proxy on `/` turns off, so the proxy's name keeps it. */
function nameFor(proxy: NewProxy, site: Site, others: SiteProxy[]) {
  if (coversSite(proxy)) return `site-was-php-${site.phpVersion}`;
  let number = 1;
  while (others.some(({ name }) => name === `path-${number}`)) number += 1;
  return `path-${number}`;
}

/** What the site ran before this proxy, or else the newest installed: never source served as text by default. */
export function phpVersionBefore({ name }: SiteProxy, installed: string[]) {
  return installed.find((version) => name === `site-was-php-${version}`) ?? installed[0] ?? STATIC;
}

export async function addProxy(panel: Panel, known: Site, typed: NewProxy) {
  const proxy = parseOrThrow(newProxyRule, typed);
  const [site, others] = await Promise.all([readSite(panel, known), listProxies(panel, known)]);
  // A stopped site's includes are commented out, so a bad target would pass the test and fail at its start.
  if (site?.status !== 'running') throw new PanelError('invalid', msg('sites.proxies.needsRunning'));
  if (others.some(({ path }) => path === proxy.path)) {
    throw new PanelError('invalid', msg('sites.proxies.pathTaken', { path: proxy.path }));
  }

  const name = nameFor(proxy, site, others);
  const params = {
    sitename: site.name,
    proxyname: name,
    proxydir: proxy.path,
    proxysite: proxy.target,
    todomain: proxy.sentHost,
    type: 1,
    cache: 0,
    cachetime: 1,
    advanced: coversSite(proxy) ? 0 : 1,
    subfilter: '[]',
  };
  return writeAndVerify({
    send: () => writeSite(panel, 'CreateProxy', params),
    readBack: async () => (await listProxies(panel, site)).some((listed) => listed.name === name),
  });
}

/** Without PHP, the web server would hand out `.php` files as source from the moment the proxy is gone. */
async function restorePhp(panel: Panel, site: Site, version: string) {
  if (version === STATIC || (await readPhpVersion(panel, site)) !== STATIC) return;
  const restored = await setPhpVersion(panel, site, version);
  if (!restored.verified) throw new PanelError('failed', msg('sites.proxies.phpUnconfirmed'));
}

/** A proxy on `/` needs the `phpVersion` that the site is to run afterwards. */
export async function removeProxy(panel: Panel, site: Site, proxy: SiteProxy, phpVersion = '') {
  if (coversSite(proxy)) await restorePhp(panel, site, phpVersion);
  return writeAndVerify({
    send: () => writeSite(panel, 'RemoveProxy', { sitename: site.name, proxyname: proxy.name }),
    readBack: async () => !(await listProxies(panel, site)).some(({ name }) => name === proxy.name),
  });
}
