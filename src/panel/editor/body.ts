import { z } from 'zod';

import { msg } from '../../locales';
import { PanelError } from '../client/errors';
import { flag, numeric } from '../client/fields';
import type { Panel } from '../client/panel';
import { pathForReading, sentPath } from '../files/paths';
import { whyReadOnly, type ReadOnlyReason } from './fidelity';

export const MOST_OPENED_BYTES = 2 * 1024 * 1024;
/** Past this, the panel neither reads a file whole nor saves it. */
export const MOST_BODY_BYTES = 3 * 1024 * 1024;
/** Saving a config also tests and reloads the web server. */
const SAVE_MS = 60_000;
/** Some BaoTa set-ups refuse a URL-encoded form over 4 MB, in which a character takes up to 9 bytes. */
const MOST_FORM_CHARACTERS = 400_000;

/** A file's content at one moment. */
export interface Version {
  path: string;
  text: string;
  /** As the panel names it. */
  encoding: string;
  /** In Unix seconds; null where the panel gave none, or the file is yet to be made. */
  mtime: number | null;
}

export interface TextFile extends Version {
  readOnly: ReadOnlyReason | null;
}

const bodyReply = z
  .object({
    data: z.string(),
    encoding: z.string().catch('utf-8'),
    size: numeric.optional(),
    only_read: flag.catch(false),
    st_mtime: numeric.nullable().catch(null),
  })
  .nullable();

/** Null for a file that is too large, of which the panel may have sent only the end. */
export async function readBody(panel: Panel, path: string, signal?: AbortSignal): Promise<TextFile | null> {
  // The panel puts the web server's name in place of "null" here.
  if (/\/(rewrite|vhost)\/null\//.test(path))
    throw new PanelError('invalid', msg('files.refused.misread', { path }));
  // It would read a device for ever.
  if (/^\/(dev\/(?!shm\/)|proc\/kmsg)/.test(path))
    throw new PanelError('invalid', msg('editor.refused.device'));

  const params = { path: pathForReading(panel.edition, path) };
  const body = await panel.read('/files?action=GetFileBody', params, bodyReply, { signal });
  if (!body || (body.size ?? body.data.length) > MOST_BODY_BYTES) return null;
  const { data: text, encoding } = body;
  const readOnly = body.only_read ? 'locked' : whyReadOnly(path, text, encoding);
  return { path, text, encoding, mtime: body.st_mtime, readOnly };
}

/** The plain save. Given an `mtime`, newer panels refuse if the file has another. */
export async function sendBody(panel: Panel, { path, text, encoding, mtime }: Version) {
  const params = {
    path: sentPath(panel.edition, path),
    data: text,
    encoding,
    ...(mtime !== null && { st_mtime: mtime }),
  };
  const multipart = panel.edition.family === 'baota' && text.length > MOST_FORM_CHARACTERS;
  await panel.write('/files?action=SaveFileBody', params, { timeoutMs: SAVE_MS, multipart });
}
