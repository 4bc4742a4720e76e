import { z } from 'zod';

import { msg, t } from '../../locales';
import { FieldError, hasCode, PanelError } from '../client/errors';
import type { Job } from '../client/job';
import type { Panel } from '../client/panel';
import { tidy, typedText } from '../client/rules';
import { findFolder } from '../files/listing';
import { isWithin } from '../files/paths';
import { realPath } from '../files/realPath';
import { isBarredToSites } from '../files/systemFolders';
import { defineJob, helperWrite } from '../helper';
import { withRoot } from './apache';
import { edited, readConfigs, writeConfigs } from './configEdits';
import { vhostPath } from './configFiles';
import type { Setting } from './setting';
import { requireRunning, type SiteRef } from './sites';
import { moveUserIni } from './userIni';
import { plainPath, readVhosts, replaceDirectives, rootIn } from './vhost';

/** The panel finds this in the config by pattern and unquoted, so with any other character it cannot stop the site. */
const folderRule = typedText
  .overwrite((typed) => `/${typed}/`.replace(/\/(\.?\/)+/g, '/').replace(/(.)\/$/, '$1'))
  .refine((folder) => !folder.includes('..'), { error: () => t('rules.pathDots') })
  .regex(/^[\p{L}\p{N}._/-]{1,200}$/u, { error: () => t('sites.rules.servedFolder') });

/** Also takes the folder's whole path. */
export const servedFolderRule = ({ path }: SiteRef) =>
  z
    .string()
    .overwrite((typed) => folderWithin(path, tidy(typed)) ?? typed)
    .pipe(folderRule);

function folderWithin(root: string, written: string) {
  const [top, path] = [plainPath(root), plainPath(written)];
  return isWithin(path, top) ? path.slice(top.length) || '/' : null;
}

export const servedPath = ({ path }: SiteRef, folder: string) => plainPath(plainPath(path) + folder);

/** Null while the site is stopped, or where its config was pointed outside its root by hand. */
export const servedFolderIn = (vhost: string, { path }: SiteRef) => folderWithin(path, rootIn(vhost));

/** Unlike the panel's SetSiteRunPath, these leave alone every other path in a config that was edited by hand. */
export async function servedFolderEdits(panel: Panel, site: SiteRef, from: string, to: string) {
  if (from === to) return [];
  const [oldPath, newPath] = [servedPath(site, from), servedPath(site, to)];
  const files = await readConfigs(panel, {
    nginx: vhostPath(site),
    apache: vhostPath(site, 'apache'),
    openLiteSpeed: vhostPath(site, 'openlitespeed'),
    oldIni: `${oldPath}/.user.ini`,
    newIni: `${newPath}/.user.ini`,
  });
  const moved = (written: string) => (plainPath(written) === oldPath ? newPath : written);
  return [
    edited(files.nginx, (text) => replaceDirectives(text, 'root', moved)),
    edited(files.apache, withRoot(oldPath, newPath)),
    edited(files.openLiteSpeed, (text) =>
      text.replace(/^([ \t]*vhRoot[ \t]+)(\S+)/m, (_, lead: string, path: string) => lead + moved(path)),
    ),
    ...moveUserIni(files.oldIni, files.newIni),
  ];
}

const forgetting = defineJob({ name: 'sites.forget_served_folder', result: z.object({}) });

/** At each start, BaoTa goes back to the last folder other than `/` that the site was ever stopped with. */
export async function forgetServedFolder(panel: Panel, { id, name }: SiteRef, job: Job) {
  if (panel.edition.family !== 'baota') return;
  // A site must be stoppable on a server where the helper cannot run or cannot find the panel's records.
  await helperWrite(panel, forgetting, { id, name }, job).catch((error: unknown) => {
    if (hasCode(error, 'cancelled')) throw error;
  });
}

async function readServedFolder(panel: Panel, site: SiteRef) {
  const [{ live }] = await Promise.all([readVhosts(panel, site), requireRunning(panel, site)]);
  const folder = servedFolderIn(live, site);
  if (folder === null) throw new PanelError('invalid', msg('sites.folder.outside'));
  return folder;
}

async function inspectFolder(panel: Panel, site: SiteRef, path: string) {
  const [listed, real] = await Promise.all([findFolder(panel, path), realPath(panel, path)]);
  if (!listed) throw new FieldError('folder', msg('sites.folder.missing', { path }));
  if (isBarredToSites(real) && !isWithin(real, site.path)) {
    throw new FieldError('folder', msg('sites.rules.systemFolder'));
  }
}

export const servedFolderSetting: Setting<SiteRef, string> = {
  rule: folderRule,
  read: readServedFolder,
  async prepare(panel, site, folder) {
    const [edits] = await Promise.all([
      readServedFolder(panel, site).then((current) => servedFolderEdits(panel, site, current, folder)),
      inspectFolder(panel, site, servedPath(site, folder)),
    ]);
    return async (job) => {
      if (folder === '/') await forgetServedFolder(panel, site, job);
      await writeConfigs(panel, { edits, reload: true }, job);
    };
  },
};

/** The folders directly in the root that could be served, the usual ones first. */
export async function listServableFolders(panel: Panel, { path }: SiteRef) {
  const isUsual = (folder: string) => Number(/^\/(public|public_html|web|www|dist|build|html)$/.test(folder));
  const folders = ((await findFolder(panel, path))?.entries ?? [])
    .filter(({ isDir, name }) => isDir && !name.startsWith('.') && folderRule.safeParse(name).success)
    .map(({ name }) => `/${name}`);
  return ['/', ...folders.sort((a, b) => isUsual(b) - isUsual(a))];
}
