import { msg } from '../../locales';
import { PanelError } from '../client/errors';

// Each pattern is a path without its first slash.

/** Folders whose whole contents belong to the system or the panel. */
const system =
  /boot|etc|lib(32|64)?|proc|root|run|s?bin|sys|usr|var\/(lib|log|run|spool)|www\/(server|\.Recycle_bin)/;

/** Folders that hold the things of many owners. */
const shared = /dev|home|media|mnt|opt|srv|tmp|var|www|www\/wwwlogs/;

const anyOf = (patterns: RegExp[]) => patterns.map(({ source }) => source).join('|');
const isOneOf = (path: string, ...folders: RegExp[]) => new RegExp(`^/(${anyOf(folders)})$`).test(path);
const isInOneOf = (path: string, ...trees: RegExp[]) => new RegExp(`^/(${anyOf(trees)})(/|$)`).test(path);

export const isBarredToFtp = (path: string) =>
  path === '/' ||
  isOneOf(path, shared, /selinux|www\/wwwroot/) ||
  isInOneOf(path, system, /dev|lib\w*|www\/(backup|php_session|wwwlogs)/);

export const isBarredToSites = (path: string) =>
  path === '/' ||
  isOneOf(path, shared, /www\/wwwroot/) ||
  isInOneOf(path, system, /srv|tmp|var|www\/(backup|php_session|wwwlogs)/);

/** Such a folder stays where it is, though what it holds may go. */
export const isNeededByServer = (path: string) =>
  isOneOf(
    path,
    system,
    shared,
    /var\/(lock|mail)|www\/(wwwroot|backup|server\/(data|panel))/,
    /(usr\/(local\/)?)?(s?bin|lib(x?32|64|exec)?)/,
  );

type Refusal = 'files.refused.system' | 'files.permissions.system';

export function refuseSystemFolders(paths: string[], refusal: Refusal = 'files.refused.system') {
  const path = paths.find(isNeededByServer);
  if (path) throw new PanelError('invalid', msg(refusal, { path }));
}
