import { z } from 'zod';

import { msg } from '../../locales';
import { isOlderThan } from '../client/edition';
import { FieldError, PanelError } from '../client/errors';
import { flag, numeric, optionalText, text } from '../client/fields';
import type { Panel } from '../client/panel';
import { parseOrThrow } from '../client/rules';
import { writeAndVerify } from '../client/writeAndVerify';
import { findFolder } from '../files/listing';
import type { Setup } from '../system/setup';
import { readSystemFile } from '../system/systemFile';
import { editApache, runsApache, withoutRules, withRules } from './apache';
import { writeConfigs } from './configEdits';
import { PANEL_FOLDER, ruleFolder } from './configFiles';
import { updateCover } from './passwordCover';
import { preparePhpVersion, readPhpVersion } from './php';
import { withoutSourceGuard, withSourceHidden } from './phpSource';
import type { NewProxy } from './proxyRules';
import { phpVersionRule } from './rules';
import { inOrder, type Setting, type Write } from './setting';
import { requireRunning, STATIC, writeSite, type Site, type SiteRef } from './sites';
import { prepareVhostEdit } from './vhost';

/** Undo stores this, and so is not offered for a target with a login in it. */
export const proxySchema = z.object({
  name: z.string(),
  path: z.string(),
  target: z.string().regex(/^[^@]*$/),
  sentHost: z.string(),
  isOn: z.boolean(),
  /** What only the panel's own form sets, such as caching. */
  options: z.object({ cache: z.number(), cachetime: z.number(), subfilter: z.string() }),
});

export type SiteProxy = z.infer<typeof proxySchema>;

const proxyRow = z
  .object({
    proxyname: text,
    proxydir: text,
    proxysite: text,
    todomain: optionalText,
    type: flag.catch(true),
    cache: numeric.catch(0),
    cachetime: numeric.catch(1),
    subfilter: z.array(z.unknown()).catch([]),
  })
  .transform(({ cache, cachetime, subfilter, ...row }): SiteProxy => ({
    name: row.proxyname,
    path: row.proxydir,
    target: row.proxysite,
    sentHost: row.todomain,
    isOn: row.type,
    options: { cache, cachetime, subfilter: JSON.stringify(subfilter) },
  }));

export const coversSite = ({ path }: Pick<SiteProxy, 'path'>) => path === '/';

/** The panel writes no Host header into Apache's rule. */
export const sendsHostHeader = (setup?: Setup) => setup !== undefined && setup.webServer !== 'apache';

export const listProxies = (panel: Panel, site: SiteRef) =>
  panel.read('/site?action=GetProxyList', { sitename: site.name }, z.array(proxyRow));

const proxyRecords = z.array(z.object({ sitename: text, proxydir: text, type: flag.catch(true) }));

/** The names of the sites that are proxied whole, which the site list calls "Static". One read covers them all. */
export async function listProxiedSites(panel: Panel) {
  const file = await readSystemFile(panel, `${PANEL_FOLDER}/data/proxyfile.json`);
  const records = proxyRecords.parse(JSON.parse(file || '[]'));
  return records.filter(({ proxydir, type }) => proxydir === '/' && type).map(({ sitename }) => sitename);
}

/** The panel forgets the PHP version that a proxy on `/` turns off, so the proxy's name keeps it. */
export const newProxy = (site: Site, typed: NewProxy): SiteProxy => ({
  ...typed,
  name: coversSite(typed) ? `site-was-php-${site.phpVersion}` : `path-${Date.now()}`,
  isOn: true,
  options: { cache: 0, cachetime: 1, subfilter: '[]' },
});

/** What the site ran before this proxy, or else the newest installed: never source served as text by default. */
export function phpVersionBefore({ name }: SiteProxy, installed: string[]) {
  return installed.find((version) => name === `site-was-php-${version}`) ?? installed[0] ?? STATIC;
}

interface ProxySubject {
  site: SiteRef;
  proxy: SiteProxy;
  /** What the site runs without the proxy. It matters for a proxy on `/` only. */
  phpVersion: string;
}

/** Without that folder, this release lists the proxy and then crashes before it writes the rule. */
const needsRuleFolder = ({ edition }: Panel) => edition.family === 'baota' && !isOlderThan(edition, '11.8');

async function prepareAddition(panel: Panel, { site, proxy, phpVersion }: ProxySubject): Promise<Write> {
  const [others, current, isApache, passOnPhp] = await Promise.all([
    listProxies(panel, site),
    requireRunning(panel, site),
    runsApache(panel),
    coversSite(proxy) ? prepareVhostEdit(panel, site, withoutSourceGuard) : undefined,
  ]);
  if (others.some(({ path }) => path === proxy.path)) {
    throw new FieldError('path', msg('sites.proxies.pathTaken', { path: proxy.path }));
  }
  if (coversSite(proxy) && current.phpVersion !== phpVersion) {
    throw new PanelError('invalid', msg('sites.live.changedMeanwhile'));
  }
  const params = {
    ...proxy.options,
    sitename: site.name,
    proxyname: proxy.name,
    proxydir: proxy.path,
    // The panel adds a slash for Apache, even after another.
    proxysite: isApache ? proxy.target.replace(/\/$/, '') : proxy.target,
    todomain: proxy.sentHost,
    type: Number(proxy.isOn),
    advanced: coversSite(proxy) ? 0 : 1,
  };
  return async (job) => {
    if (needsRuleFolder(panel)) await writeConfigs(panel, { folders: [ruleFolder(site, 'proxy')] }, job);
    await updateCover(panel, site, job);
    await writeSite(panel, 'CreateProxy', params);
    await passOnPhp?.(job);
    await editApache(panel, site, withRules(site, 'proxy'), job);
  };
}

async function prepareRemoval(panel: Panel, { site, proxy, phpVersion }: ProxySubject): Promise<Write> {
  const remove: Write = async (job) => {
    const isLast = (await runsApache(panel)) && (await listProxies(panel, site)).length === 1;
    if (isLast) await editApache(panel, site, withoutRules('proxy'), job);
    await writeSite(panel, 'RemoveProxy', { sitename: site.name, proxyname: proxy.name });
  };
  if (!coversSite(proxy) || (await readPhpVersion(panel, site)) !== STATIC) return remove;

  // Without PHP, the web server would hand out `.php` files as source from the moment the proxy is gone.
  if (phpVersion === STATIC) return inOrder(await prepareVhostEdit(panel, site, withSourceHidden), remove);
  const restorePhp = await preparePhpVersion(panel, site, parseOrThrow(phpVersionRule, phpVersion));
  return async (job) => {
    const restored = await writeAndVerify({
      send: () => restorePhp(job),
      readBack: async () => (await readPhpVersion(panel, site)) === phpVersion,
    });
    if (!restored.verified) throw new PanelError('failed', msg('sites.proxies.phpUnconfirmed'));
    await remove(job);
  };
}

/** Whether the site has this proxy. */
export const proxySetting: Setting<ProxySubject, boolean> = {
  rule: z.boolean(),
  read: async (panel, { site, proxy }) =>
    (await listProxies(panel, site)).some(({ name }) => name === proxy.name),
  prepare: (panel, subject, isWanted) => (isWanted ? prepareAddition : prepareRemoval)(panel, subject),
  isRemoval: (isWanted) => !isWanted,
  async findHarm(panel, { site }) {
    if (!needsRuleFolder(panel)) return undefined;
    const [proxies, rules] = await Promise.all([
      listProxies(panel, site),
      findFolder(panel, ruleFolder(site, 'proxy')),
    ]);
    const hasEveryRule = (rules?.total ?? 0) >= proxies.filter(({ isOn }) => isOn).length;
    return hasEveryRule ? undefined : msg('sites.proxies.notApplied');
  },
};
