import type { Job } from '../client/job';
import type { Panel } from '../client/panel';
import { eachHost, editApache, endingWith, runsApache } from './apache';
import type { SiteRef } from './sites';
import { readVhost, withLastLine, type Vhosts } from './vhost';

export const passwordPath = ({ name }: SiteRef) => `/www/server/pass/${name}.pass`;

/** The panel goes by its nginx file under every web server. */
export const hasPassword = (nginx: string) => nginx.includes('#AUTH_START');

// Not `\w`: the panel uses a config as the replacement of a pattern, where that is an error.
const CHALLENGE = String.raw`^/\.well-known/(acme-challenge|pki-validation)/[A-Za-z0-9_-]+(\.txt)?$`;

const challengeBlock = /^[ \t]*location\s(?:~ \\\.well-known\s*|[^{;]*acme-challenge[^{;]*)\{([^}]*)/gm;

/** Without this, nginx also shuts out the authority that renews the site's certificate. */
export function withOpenChallenges(nginx: string) {
  if (!nginx.match(challengeBlock)) return withLastLine(nginx, `location ~ ${CHALLENGE} { auth_basic off; }`);
  return nginx.replace(challengeBlock, (block, body: string) =>
    body.includes('auth_basic') ? block : block.replace('{', '{\n        auth_basic off;'),
  );
}

/** The panel deletes `AUTH` blocks of up to 200 characters with its own. `HOLD` ones outlast a change of login. */
type Mark = 'AUTH' | 'HOLD';

const ownBlocks = /\n\s*#(AUTH|HOLD)_START Pilotlight[^]*?#\1_END/g;

/** On Apache, the panel's own block covers only the served folder, where an `.htaccess` can lift it. */
function apacheBlocks(site: SiteRef, mark: Mark) {
  const login = ['AuthType basic', 'AuthName "Authorization "', `AuthUserFile ${passwordPath(site)}`];
  const block = (section: string, scope: string, lines: string[]) => [
    `#${mark}_START Pilotlight`,
    `<${section} ${scope}>`,
    ...lines.map((line) => `    ${line}`),
    `</${section}>`,
    `#${mark}_END`,
  ];
  return [
    '',
    // The login is not named in the Location, where it would replace a folder's own.
    ...block('Directory', '/', login),
    ...block('Proxy', '*', login),
    ...block('Location', '/', ['AuthMerging And', 'Require valid-user']),
    ...block('LocationMatch', `"${CHALLENGE}"`, ['Require all granted', 'ProxyPass !']),
  ].join('\n    ');
}

const withCover = (site: SiteRef, mark: Mark) => (config: string) => {
  const blocks = apacheBlocks(site, mark);
  return eachHost(config, (host) =>
    host.includes(blocks) ? host : endingWith(host.replace(ownBlocks, ''), blocks),
  );
};

/** The panel removes the old login before it sets a new one. This keeps the site closed meanwhile. */
export const holdCover = (panel: Panel, site: SiteRef, job: Job) =>
  editApache(panel, site, withCover(site, 'HOLD'), job);

/** Makes Apache ask for the site's password everywhere if it has one, and nowhere if it has none. */
export async function updateCover(panel: Panel, site: SiteRef, job: Job) {
  if (!(await runsApache(panel))) return;
  const isOn = hasPassword(await readVhost(panel, site));
  await editApache(panel, site, isOn ? withCover(site, 'AUTH') : (text) => text.replace(ownBlocks, ''), job);
}

/** What is wrong with a password that was set in the panel, or whose change was interrupted. */
export type PasswordGap = 'partial' | 'renewal' | 'unfinished';

export function findPasswordGap({ webServer, nginx, live }: Vhosts, site: SiteRef): PasswordGap | null {
  if (live.includes('#HOLD_START')) return 'unfinished';
  if (!hasPassword(nginx)) return null;
  if (webServer === 'apache') return withCover(site, 'AUTH')(live) === live ? null : 'partial';
  return webServer === 'nginx' && withOpenChallenges(nginx) !== nginx ? 'renewal' : null;
}
