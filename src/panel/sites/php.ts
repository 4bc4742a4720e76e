import { z } from 'zod';

import { msg, verbatim } from '../../locales';
import { PanelError } from '../client/errors';
import { text } from '../client/fields';
import type { Panel } from '../client/panel';
import { phpVersionRule } from './rules';
import type { Write } from './setting';
import { requireSite, STATIC, writeSite, type SiteRef } from './sites';

const versionsReply = z.array(z.object({ version: text })).transform((rows) =>
  rows
    .map(({ version }) => version)
    .filter((version) => phpVersionRule.safeParse(version).success)
    .sort((a, b) => Number(b) - Number(a)),
);

/** The installed versions, newest first, and then `STATIC`. */
export const listPhpVersions = (panel: Panel) => panel.read('/site?action=GetPHPVersion', {}, versionsReply);

/** Whether it is one of the panel's PHPs, rather than none or one of the user's own. */
export const isPanelPhp = (version: string) => version !== STATIC && /^\d+$/.test(version);

export function phpLabel(version: string) {
  if (isPanelPhp(version)) return verbatim(`PHP ${version[0]}.${version.slice(1)}`);
  return msg(version === STATIC ? 'sites.php.static' : 'sites.php.custom');
}

export const phpName = (version: string) => phpLabel(version).text;

const siteVersionReply = z.object({ phpversion: text }).transform(({ phpversion }) => phpversion);

export const readPhpVersion = (panel: Panel, site: SiteRef) =>
  panel.read('/site?action=GetSitePHPVersion', { siteName: site.name }, siteVersionReply);

export async function preparePhpVersion(panel: Panel, site: SiteRef, version: string): Promise<Write> {
  // The call goes by name, which a newer site may have taken over.
  const [installed] = await Promise.all([listPhpVersions(panel), requireSite(panel, site)]);
  // The panel accepts a version that is not installed, and the site then answers 502.
  if (!installed.includes(version)) {
    throw new PanelError('invalid', msg('sites.php.notInstalled', { php: phpLabel(version) }));
  }
  return () => writeSite(panel, 'SetPHPVersion', { siteName: site.name, version });
}
