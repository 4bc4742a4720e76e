import { z } from 'zod';

import { BOM } from '../../utils/edits';
import { encodeText, type Encoding } from '../../utils/encodings';
import { flag, numeric } from '../client/fields';
import type { Panel } from '../client/panel';

export const MOST_OPENED_BYTES = 2 * 1024 * 1024;

/** Of the panel's guesses, those whose text gives back the bytes. */
const reversible: Partial<Record<string, Encoding>> = {
  ascii: 'UTF-8',
  'utf-8': 'UTF-8',
  'utf-8-sig': 'UTF-8',
  gbk: 'GBK',
};

const bodyReply = z
  .object({
    data: z.string(),
    encoding: z.string().toLowerCase().catch(''),
    size: numeric.optional(),
    only_read: flag.catch(false),
    st_mtime: numeric.optional().catch(undefined),
  })
  .nullable();

/**
 * The panels decode, cut or refuse many symbols, put the web server's name in place of "null", and would
 * read a device for ever.
 */
export const isReadableByPanel = (path: string) =>
  /^\/[\w /.,+=@~()[\]\u00a1-\ud7ff-]+$/.test(path) &&
  !/\.\/|\/(rewrite|vhost)\/null\/|^\/(dev\/(?!shm\/)|proc\/kmsg)|\s$/.test(path);

/** A file as the panel reads it. `bytes` is null unless the reply proves what they are. */
export async function readBody(panel: Panel, path: string, signal?: AbortSignal) {
  const body = await panel.read('/files?action=GetFileBody', { path }, bodyReply, { signal });
  if (!body) return null;
  const encoding = reversible[body.encoding];
  const bytes = encoding && encodeText((body.encoding === 'utf-8-sig' ? BOM : '') + body.data, encoding);
  // Of a large file the panel sends only the end. Those under /proc have the size 0.
  const isWhole = bytes && (!body.size || body.size === bytes.length);
  return { bytes: isWhole ? bytes : null, mtime: body.st_mtime, isLocked: body.only_read };
}
