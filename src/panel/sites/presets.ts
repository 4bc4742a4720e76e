import type { Job } from '../client/job';
import type { Panel } from '../client/panel';
import { knownSetup } from '../system/setup';
import { readConfigs, writeConfigs } from './configEdits';
import { vhostPath } from './configFiles';
import { servedFolderEdits, servedPath } from './servedFolder';
import type { SiteRef } from './sites';

export const presetNames = ['none', 'wordpress', 'laravel', 'thinkphp', 'spa'] as const;
export type PresetName = (typeof presetNames)[number];

const fallBackTo = (page: string) => `location / {\n    try_files $uri $uri/ ${page};\n}\n`;

const htaccess = (rule: string) => `<IfModule mod_rewrite.c>
    RewriteEngine On
    RewriteRule .* - [E=HTTP_AUTHORIZATION:%{HTTP:Authorization}]
    RewriteCond %{REQUEST_FILENAME} !-f
    RewriteCond %{REQUEST_FILENAME} !-d
    RewriteRule ${rule}
</IfModule>
`;

const frontController = { nginx: fallBackTo('/index.php$is_args$args'), apache: htaccess('^ index.php [L]') };

export const presets = {
  wordpress: { folder: '/', ...frontController },
  laravel: { folder: '/public', ...frontController },
  thinkphp: {
    folder: '/public',
    nginx: fallBackTo('/index.php?s=$uri&$args'),
    apache: htaccess('^(.*)$ index.php?s=/$1 [QSA,L]'),
  },
  spa: { folder: '/', nginx: fallBackTo('/index.html'), apache: htaccess('^ index.html [L]') },
};

/** For a site that has just been made. Rules that its folder already has, in an `.htaccess`, stay. */
export async function applyPreset(panel: Panel, site: SiteRef, name: keyof typeof presets, job: Job) {
  const { folder, nginx, apache } = presets[name];
  const served = servedPath(site, folder);
  const hasNginx = (await knownSetup(panel)).webServer === 'nginx';
  const [{ rules }, edits] = await Promise.all([
    readConfigs(panel, { rules: hasNginx ? vhostPath(site, 'rewrite') : `${served}/.htaccess` }),
    servedFolderEdits(panel, site, '/', folder),
  ]);
  if (!rules.before?.trim()) edits.push({ ...rules, after: hasNginx ? nginx : apache });
  await writeConfigs(panel, { folders: [served], edits, reload: true }, job);
}
