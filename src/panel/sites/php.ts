import { z } from 'zod';

import { msg, t } from '../../locales';
import { PanelError } from '../client/errors';
import { text } from '../client/fields';
import type { Panel } from '../client/panel';
import { parseOrThrow } from '../client/rules';
import { writeAndVerify } from '../client/writeAndVerify';
import { phpVersionRule } from './rules';
import { STATIC, writeSite, type Site } from './sites';

const versionsReply = z.array(z.object({ version: text })).transform((rows) =>
  rows
    .map(({ version }) => version)
    .filter((version) => phpVersionRule.safeParse(version).success)
    .sort((a, b) => Number(b) - Number(a)),
);

/** The installed versions, newest first, and then `STATIC`. */
export const listPhpVersions = (panel: Panel) => panel.read('/site?action=GetPHPVersion', {}, versionsReply);

export function phpName(version: string) {
  if (version === STATIC) return t('sites.php.static');
  return /^\d+$/.test(version) ? `PHP ${version[0]}.${version.slice(1)}` : t('sites.php.custom');
}

const siteVersionReply = z.object({ phpversion: text }).transform(({ phpversion }) => phpversion);

export const readPhpVersion = (panel: Panel, site: Site) =>
  panel.read('/site?action=GetSitePHPVersion', { siteName: site.name }, siteVersionReply);

export async function setPhpVersion(panel: Panel, site: Site, chosen: string) {
  const version = parseOrThrow(phpVersionRule, chosen);
  // The panel accepts a version that is not installed, and the site then answers 502.
  if (!(await listPhpVersions(panel)).includes(version)) {
    throw new PanelError('invalid', msg('sites.php.notInstalled', { php: phpName(version) }));
  }
  return writeAndVerify({
    send: () => writeSite(panel, 'SetPHPVersion', { siteName: site.name, version }),
    readBack: async () => (await readPhpVersion(panel, site)) === version,
  });
}
