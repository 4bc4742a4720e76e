import { decodeHTML } from 'entities';

import { msg } from '../../locales';
import type { Edition } from '../client/edition';
import { PanelError } from '../client/errors';

export const SITES_FOLDER = '/www/wwwroot';

export const nameOf = (path: string) => path.slice(path.lastIndexOf('/') + 1);
export const parentOf = (path: string) => path.slice(0, Math.max(0, path.lastIndexOf('/'))) || '/';
export const joinPath = (folder: string, name: string) => `${folder === '/' ? '' : folder}/${name}`;
export const isWithin = (path: string, folder: string) => `${path}/`.startsWith(joinPath(folder, ''));

/** `site.tar.gz` gives `site` and `.tar.gz`; `.env` has no extension. */
export function splitExtension(name: string) {
  const stem = name.replace(/(.)(\.tar)?\.[^.]+$/, '$1');
  return { stem, extension: name.slice(stem.length) };
}

/** The name itself if it is free, or else `name-2.ext` and so on. */
export function freeName(name: string, taken: Set<string>) {
  const { stem, extension } = splitExtension(name);
  let candidate = name;
  for (let number = 2; taken.has(candidate); number += 1) candidate = `${stem}-${number}${extension}`;
  return candidate;
}

/** For the name of something temporary. */
export const uniqueWord = () => `${Date.now()}-${Math.random().toString(16).slice(2)}`;

const escapeOnce = (path: string) =>
  path.replaceAll('&', '&amp;').replaceAll('>', '&gt;').replaceAll('\\', '&#92;');

/**
 * A path as it must be sent in `path`, `filename`, `sfile` or `dfile`. The panels cut it at `->`, turn `\`
 * into `/` and decode HTML entities, which would reach another file. Escaping is proven only on aaPanel 7 on.
 */
export function sentPath(edition: Edition, path: string, decoded: 'once' | 'twice' = 'once') {
  if (!path.startsWith('/')) throw new PanelError('invalid', msg('rules.pathAbsolute'));
  if (path.includes('./')) throw new PanelError('invalid', msg('rules.pathEndsInDot'));
  if (/\p{Cs}/u.test(path)) throw new PanelError('invalid', msg('rules.notUnicode'));
  if (!/->|\\/.test(path) && decodeHTML(path) === path) return path;
  if (!edition.hasV2) throw misread(path);
  return decoded === 'twice' ? escapeOnce(path.replaceAll('&', '&amp;')) : escapeOnce(path);
}

/** For `GetFileBody`, which decodes once more: entities on aaPanel, and percent signs on BaoTa. */
export function pathForReading(edition: Edition, path: string) {
  const sent = sentPath(edition, path, 'twice');
  if (edition.family !== 'baota') return sent;
  if (/["']/.test(path)) throw misread(path);
  return sent.replace(/%(?=[\da-f]{2})/gi, '%25');
}

/** `/download` keeps one side of a `|`, and only some releases decode entities there. */
export function pathForDownload(path: string) {
  if (path.includes('|') || decodeHTML(path) !== path) throw misread(path);
  return path;
}

const misread = (path: string) => new PanelError('invalid', msg('files.refused.misread', { path }));
