import { decodeHTML } from 'entities';

export const SITES_FOLDER = '/www/wwwroot';

export const nameOf = (path: string) => path.slice(path.lastIndexOf('/') + 1);
export const parentOf = (path: string) => path.slice(0, Math.max(0, path.lastIndexOf('/'))) || '/';
export const joinPath = (folder: string, name: string) => `${folder === '/' ? '' : folder}/${name}`;
export const isWithin = (path: string, folder: string) => `${path}/`.startsWith(joinPath(folder, ''));

/**
 * Whether a panel's own calls could reach another file with this path, or none. They cut it at `->`, turn
 * `\` into `/`, decode HTML entities, refuse `./`, trim it, and take only UTF-8.
 */
export const isAlteredByPanel = (path: string) =>
  /->|\\|\.\/|\s$|[\p{Cc}\p{Cs}]/u.test(path) || decodeHTML(path) !== path;
