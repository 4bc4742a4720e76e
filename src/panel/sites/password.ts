import { z } from 'zod';

import { msg, t } from '../../locales';
import { isOlderThan, type Edition } from '../client/edition';
import { PanelError } from '../client/errors';
import type { Job } from '../client/job';
import type { Panel } from '../client/panel';
import { parseOrThrow, typedText } from '../client/rules';
import type { Changed } from '../client/writeAndVerify';
import { readSystemFile } from '../system/systemFile';
import { checkSite } from './check';
import { testBeforeWriting, writeLive } from './live';
import {
  findPasswordGap,
  hasPassword,
  holdCover,
  passwordPath,
  updateCover,
  withOpenChallenges,
} from './passwordCover';
import { writeSite, type SiteRef } from './sites';
import { directivesIn, prepareVhostEdit, readVhost, readVhosts, withMarker, type Vhosts } from './vhost';

const MARKER = '#error_page 404/404.html;';
const panelsBlock = /#AUTH_START[^]*?#AUTH_END/g;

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
export function protectionIn({ webServer, nginx }: Vhosts): 'on' | 'off' | 'manual' | 'unsupported' {
  if (webServer === 'openlitespeed') return 'unsupported';
  if (directivesIn(nginx.replace(panelsBlock, ''), 'auth_basic').length > 0) return 'manual';
  return hasPassword(nginx) ? 'on' : 'off';
}

const readProtection = async (panel: Panel, site: SiteRef) => {
  const [vhosts, file] = await Promise.all([
    readVhosts(panel, site),
    readSystemFile(panel, passwordPath(site)),
  ]);
  return { protection: protectionIn(vhosts), gap: findPasswordGap(vhosts, site), file };
};

/** The file also holds the password's hash, which stops here. */
export async function readSitePassword(panel: Panel, site: SiteRef) {
  const { protection, file } = await readProtection(panel, site);
  return { protection, username: (protection === 'on' && file?.split(':')[0]) || '' };
}

/** A line such as `satisfy any` lifts a password, and only a visit shows that. */
async function confirmByVisit(panel: Panel, site: SiteRef, changed: Changed): Promise<Changed> {
  async function isOpen() {
    const { state, answer } = await checkSite(panel, site);
    return state === 'up' && 'status' in answer && answer.status < 300;
  }
  if (!changed.verified) return changed;
  // An old worker can still answer just after the reload.
  const staysOpen = await isOpen()
    .then((seemsOpen) => seemsOpen && isOpen())
    .catch(() => null);
  if (staysOpen) return { verified: false, warnings: [msg('sites.password.lifted')] };
  return { ...changed, verified: staysOpen !== null };
}

export async function setSitePassword(
  panel: Panel,
  site: SiteRef,
  typed: SiteLogin,
  job: Job,
): Promise<Changed> {
  const login = parseOrThrow(siteLoginRule(panel.edition), typed);
  const [before, prepareNginx, config] = await Promise.all([
    readProtection(panel, site),
    prepareVhostEdit(panel, site, (text) => withOpenChallenges(withMarker(MARKER)(text))),
    testBeforeWriting(panel),
  ]);
  if (before.protection === 'unsupported')
    throw new PanelError('unsupported', msg('sites.password.unsupported'));
  if (before.protection === 'manual') throw new PanelError('invalid', msg('sites.password.manualMessage'));

  let isNew = before.protection === 'off';
  const changed = await writeLive(panel, job, {
    config,
    async send() {
      await prepareNginx(job);
      await holdCover(panel, site, job);
      await writeSite(panel, 'SetHasPwd', { id: site.id, ...login }).catch(async (error: unknown) => {
        await updateCover(panel, site, job).catch(() => undefined);
        throw error;
      });
      await updateCover(panel, site, job);
    },
    async readBack() {
      const { protection, gap, file } = await readProtection(panel, site);
      isNew ||= file !== before.file;
      return protection === 'on' && !gap && Boolean(file?.startsWith(`${login.username}:`));
    },
    takeBack: before.protection === 'off' ? () => sendRemoval(panel, site, job) : undefined,
  });
  // The same hash as before may be the same password, or a write that did nothing.
  return confirmByVisit(panel, site, { ...changed, verified: changed.verified && isNew });
}

/** Closes what `findPasswordGap` found, and keeps the login. */
export async function fixSitePassword(panel: Panel, site: SiteRef, job: Job) {
  const [openChallenges, config] = await Promise.all([
    prepareVhostEdit(panel, site, withOpenChallenges),
    testBeforeWriting(panel),
  ]);
  return writeLive(panel, job, {
    config,
    send: () => openChallenges(job).then(() => updateCover(panel, site, job)),
    readBack: async () => !findPasswordGap(await readVhosts(panel, site), site),
  });
}

async function sendRemoval(panel: Panel, site: SiteRef, job: Job) {
  await writeSite(panel, 'CloseHasPwd', { id: site.id });
  await updateCover(panel, site, job);
}

export const removeSitePassword = async (panel: Panel, site: SiteRef, job: Job) =>
  writeLive(panel, job, {
    config: await testBeforeWriting(panel, { isRemoval: true }),
    send: () => sendRemoval(panel, site, job),
    readBack: async () => !hasPassword(await readVhost(panel, site)),
  });
