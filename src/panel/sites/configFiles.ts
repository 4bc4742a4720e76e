import { z } from 'zod';

import { text } from '../client/fields';
import type { Panel } from '../client/panel';
import { knownSetup } from '../system/setup';
import { readSystemFile } from '../system/systemFile';
import type { Site } from './sites';

const PANEL_FOLDER = '/www/server/panel';

export async function findConfigFile(panel: Panel, { name }: Site) {
  const { webServer } = await knownSetup(panel);
  const folder = webServer === 'openlitespeed' ? 'openlitespeed/detail' : webServer;
  return `${PANEL_FOLDER}/vhost/${folder}/${name}.conf`;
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
    path: sitePath
      ? `${sitePath.replace(/\/+$/, '')}/.htaccess`
      : `${PANEL_FOLDER}/vhost/rewrite/${name}.conf`,
    // "0.Current", in the panel's language, stands for the site's own rules.
    templates: rewrite
      .filter((template) => !template.startsWith('0.'))
      .map((template) => ({ name: template, path: `${templateFolder}/${template}.conf` })),
  };
}

export async function countRuleLines(panel: Panel, path: string) {
  const rules = (await readSystemFile(panel, path)) ?? '';
  return rules.split('\n').filter((line) => line.trim()).length;
}
