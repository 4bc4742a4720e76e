import { z } from 'zod';

import { msg, t } from '../../locales';
import { isOlderThan, type Edition } from '../client/edition';
import { PanelError } from '../client/errors';
import type { Job } from '../client/job';
import type { Panel } from '../client/panel';
import { parseOrThrow, typedText } from '../client/rules';
import type { Changed } from '../client/writeAndVerify';
import { knownSetup } from '../system/setup';
import { readSystemFile } from '../system/systemFile';
import { checkSite } from './check';
import { testBeforeWriting, writeLive } from './live';
import { listProxies } from './proxies';
import { writeSite, type SiteRef } from './sites';
import { directivesIn, prepareVhostEdit, readVhost, withMarker } from './vhost';

const MARKER = '#error_page 404/404.html;';
const panelsBlock = /#AUTH_START[^]*?#AUTH_END/;

const challengeBlock = /location ~ \\\.well-known\s*\{/;

/** Without this, the password also shuts out the authority that renews the site's certificate. */
const withOpenChallenges = (vhost: string) =>
  vhost.replace(
    new RegExp(`${challengeBlock.source}(?![^}]*auth_basic)`, 'g'),
    '$&\n        auth_basic off;',
  );

/** These hash with DES and the password as its own salt: 8 characters count, and most symbols lock everyone out. */
export const hasShortPasswords = (edition: Edition) =>
  edition.family === 'baota' || isOlderThan(edition, '7.43');

const shortPassword = typedText.regex(/^[a-z\d]{3,8}$/i, { error: () => t('sites.password.shortRule') });

// bcrypt takes 72 bytes, and the panel removes the old password before it fails on more.
const longPassword = typedText.regex(/^[ -~]{3,64}$/, { error: () => t('sites.password.longRule') });

export const siteLoginRule = (edition: Edition) =>
  z.object({
    username: typedText.regex(/^[\w.@-]{3,32}$/, { error: () => t('sites.password.usernameRule') }),
    password: hasShortPasswords(edition) ? shortPassword : longPassword,
  });

export type SiteLogin = z.infer<ReturnType<typeof siteLoginRule>>;

/** `manual` is an `auth_basic` line written by hand, beside which the panel's would break nginx. */
export function protectionIn(vhost: string): 'on' | 'off' | 'manual' {
  if (directivesIn(vhost.replace(new RegExp(panelsBlock, 'g'), ''), 'auth_basic').length > 0) return 'manual';
  return panelsBlock.test(vhost) ? 'on' : 'off';
}

const readPasswordFile = (panel: Panel, { name }: SiteRef) =>
  readSystemFile(panel, `/www/server/pass/${name}.pass`);

/** The file also holds the password's hash, which stops here. */
export async function readSitePassword(panel: Panel, site: SiteRef) {
  const [vhost, file, { webServer }] = await Promise.all([
    readVhost(panel, site),
    readPasswordFile(panel, site),
    knownSetup(panel),
  ]);
  const protection = protectionIn(vhost);
  return {
    protection,
    username: (protection === 'on' && file?.split(':')[0]) || '',
    blocksRenewal: webServer !== 'nginx' || !challengeBlock.test(vhost),
  };
}

async function isFrontPageOpen(panel: Panel, site: SiteRef) {
  const { state, answer } = await checkSite(panel, site);
  return state === 'up' && 'status' in answer && answer.status < 300;
}

/** Apache's password covers only the site's folder, and a line such as `satisfy any` lifts nginx's. */
async function findOpenPaths(panel: Panel, site: SiteRef) {
  const [{ webServer }, proxies, seemsOpen] = await Promise.all([
    knownSetup(panel),
    listProxies(panel, site),
    isFrontPageOpen(panel, site),
  ]);
  // An old worker can still answer just after the reload.
  if (seemsOpen && (await isFrontPageOpen(panel, site))) return ['/'];
  return webServer === 'apache' ? proxies.filter(({ isOn }) => isOn).map(({ path }) => path) : [];
}

export async function setSitePassword(
  panel: Panel,
  site: SiteRef,
  typed: SiteLogin,
  job: Job,
): Promise<Changed> {
  const login = parseOrThrow(siteLoginRule(panel.edition), typed);
  const [vhost, oldFile, prepareConfig, config] = await Promise.all([
    readVhost(panel, site),
    readPasswordFile(panel, site),
    prepareVhostEdit(panel, site, (text) => withOpenChallenges(withMarker(MARKER)(text))),
    testBeforeWriting(panel),
  ]);
  const before = protectionIn(vhost);
  if (before === 'manual') throw new PanelError('invalid', msg('sites.password.manualMessage'));

  let isNew = before === 'off';
  const changed = await writeLive(panel, job, {
    config,
    send: () => prepareConfig(job).then(() => writeSite(panel, 'SetHasPwd', { id: site.id, ...login })),
    async readBack() {
      const [text, file] = await Promise.all([readVhost(panel, site), readPasswordFile(panel, site)]);
      isNew ||= file !== oldFile;
      return panelsBlock.test(text) && Boolean(file?.startsWith(`${login.username}:`));
    },
    takeBack: before === 'off' ? () => writeSite(panel, 'CloseHasPwd', { id: site.id }) : undefined,
  });
  // The same hash as before may be the same password, or a write that did nothing.
  if (!changed.verified || !isNew) return { ...changed, verified: false };

  const open = await findOpenPaths(panel, site).catch(() => null);
  if (!open?.length) return { ...changed, verified: open !== null };
  return { verified: false, warnings: [msg('sites.password.staysOpen', { paths: open.join(', ') })] };
}

export const removeSitePassword = async (panel: Panel, site: SiteRef, job: Job) =>
  writeLive(panel, job, {
    config: await testBeforeWriting(panel, { isRemoval: true }),
    send: () => writeSite(panel, 'CloseHasPwd', { id: site.id }),
    readBack: async () => !panelsBlock.test(await readVhost(panel, site)),
  });
