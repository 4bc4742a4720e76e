import { z } from 'zod';

import { text } from '../client/fields';
import type { Panel } from '../client/panel';
import { knownSetup } from '../system/setup';
import { readSystemFile } from '../system/systemFile';
import type { Site } from './sites';

export const PANEL_FOLDER = '/www/server/panel';
export const LOGS_FOLDER = '/www/wwwlogs';

/** The panel keeps a site's file for each web server up to date, whichever one is installed. */
export const vhostPath = ({ name }: Pick<Site, 'name'>, folder = 'nginx') =>
  `${PANEL_FOLDER}/vhost/${folder}/${name}.conf`;

export type RuleKind = 'proxy' | 'redirect';

export const ruleFolder = ({ name }: Pick<Site, 'name'>, kind: RuleKind, webServer = 'nginx') =>
  `${PANEL_FOLDER}/vhost/${webServer}/${kind}/${name}`;

export async function findConfigFile(panel: Panel, site: Site) {
  const { webServer } = await knownSetup(panel);
  return vhostPath(site, webServer === 'openlitespeed' ? 'openlitespeed/detail' : webServer);
}

const rewriteReply = z.object({ rewrite: z.array(text), sitePath: z.string().optional() });

/** Where the site's rules and the panel's templates are. Only Apache and OpenLiteSpeed give a `sitePath`. */
export async function findRewriteFiles(panel: Panel, { name }: Site) {
  const { rewrite, sitePath } = await panel.read(
    '/site?action=GetRewriteList',
    { siteName: name },
    rewriteReply,
  );
  const templateFolder = `${PANEL_FOLDER}/rewrite/${sitePath ? 'apache' : 'nginx'}`;
  return {
    path: sitePath ? `${sitePath.replace(/\/+$/, '')}/.htaccess` : vhostPath({ name }, 'rewrite'),
    // "0.Current", in the panel's language, stands for the site's own rules. The others have our presets.
    templates: rewrite
      .filter((template) => !/^(0\..*|wordpress|laravel5|thinkphp)$/.test(template))
      .map((template) => ({ name: template, path: `${templateFolder}/${template}.conf` })),
    dialect: sitePath ? ('apache' as const) : ('nginx' as const),
  };
}

export async function countRuleLines(panel: Panel, path: string) {
  const rules = (await readSystemFile(panel, path)) ?? '';
  return rules.split('\n').filter((line) => line.trim()).length;
}
