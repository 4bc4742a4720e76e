import { msg } from '../../locales';
import { hasCode, nullIfAbsent, PanelError } from '../client/errors';
import type { Panel } from '../client/panel';
import { statPath, type FileEntry } from '../files/listing';
import { isWithin, nameOf } from '../files/paths';
import { realPath } from '../files/realPath';
import { MOST_BODY_BYTES, MOST_OPENED_BYTES, readBody, type TextFile } from './body';
import { plainSaveAlters, whyReadOnly } from './fidelity';
import { obstacleToCopy } from './staging';

const REWRITE_RULES = '/www/server/panel/vhost/rewrite';

export interface NotText {
  /** `undecoded` is the panel's refusal, of an extension or of an encoding. */
  kind: 'large' | 'binary' | 'undecoded';
  path: string;
  entry: FileEntry | null;
}

type Opened = { kind: 'text'; file: TextFile } | NotText;

/** An Apache site has no .htaccess until it has rules, and the panel's save makes that one file. */
function openMissing(path: string): Opened {
  if (nameOf(path) !== '.htaccess') throw new PanelError('failed', msg('editor.refused.missing', { path }));
  const readOnly = whyReadOnly(path, '', 'utf-8');
  return { kind: 'text', file: { path, text: '', encoding: 'utf-8', mtime: null, readOnly } };
}

/** One round trip for most files. A link opens its target, which is the only safe place to save to. */
async function readFile(
  panel: Panel,
  path: string,
  mostBytes: number,
  signal?: AbortSignal,
): Promise<Opened> {
  const looking = statPath(panel, path).catch(nullIfAbsent);
  const reading = new AbortController();
  signal?.addEventListener('abort', () => reading.abort());
  const read = () => readBody(panel, path, reading.signal);
  // Reading creates a missing file whose path holds "rewrite". Only a site's own rules should be.
  const earlyRead = path.includes('rewrite') && !isWithin(path, REWRITE_RULES) ? null : read();
  earlyRead?.catch(() => undefined);

  let entry: FileEntry | null = null;
  try {
    entry = await looking;
    if (entry?.linkTarget)
      return realPath(panel, path).then((target) => readFile(panel, target, mostBytes, signal));
    if (entry?.isDir) throw new PanelError('failed', msg('editor.refused.folder', { path }));
    if (entry && entry.sizeBytes > mostBytes) return { kind: 'large', path, entry };
    if (!entry && !earlyRead) return openMissing(path);

    const file = await (earlyRead ?? read());
    if (!file) return { kind: 'large', path, entry };
    return file.text.includes('\0') ? { kind: 'binary', path, entry } : { kind: 'text', file };
  } catch (error) {
    if (!hasCode(error, 'rejected')) throw error;
    return entry ? { kind: 'undecoded', path, entry } : openMissing(path);
  } finally {
    reading.abort();
  }
}

/** For editing. Only a file that must be saved through a copy takes a further look. */
export async function openFile(
  panel: Panel,
  path: string,
  { signal }: { signal?: AbortSignal } = {},
): Promise<Opened> {
  const opened = await readFile(panel, path, MOST_OPENED_BYTES, signal);
  if (opened.kind !== 'text') return opened;
  const { file } = opened;
  if (file.readOnly || !plainSaveAlters(file.path, file.text)) return opened;
  return { kind: 'text', file: { ...file, readOnly: await obstacleToCopy(panel, file.path) } };
}

/** For what must be text, such as a template, or one that has grown past the limit while open. */
export async function openText(panel: Panel, path: string) {
  const opened = await readFile(panel, path, MOST_BODY_BYTES);
  if (opened.kind !== 'text') throw new PanelError('failed', msg('editor.refused.notText', { path }));
  return opened.file;
}
