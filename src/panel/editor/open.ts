import { msg } from '../../locales';
import { BOM } from '../../utils/edits';
import { decodeDeclared, encodingChoices } from '../../utils/encodingChoices';
import { decodeText, encodeText, type Encoding } from '../../utils/encodings';
import { strayByte } from '../../utils/strayBytes';
import { PanelError } from '../client/errors';
import type { Panel } from '../client/panel';
import { nameOf } from '../files/paths';
import { printable } from '../helper';
import { readFile, type RawFile, type ReadOptions } from './read';

/** A file's content at one moment. */
export interface TextFile extends Pick<RawFile, 'path' | 'perms' | 'isLocked'> {
  /** With its BOM, if it has one. */
  text: string;
  encoding: Encoding;
  /** In Unix seconds; null for a file that is yet to be made. */
  mtime: number | null;
  /** Null for its folder's owner. */
  owner: string | null;
}

export type Opened =
  | { kind: 'text'; file: TextFile }
  | { kind: 'undeclared'; file: RawFile; choices: ReturnType<typeof encodingChoices> }
  | { kind: 'large' | 'binary'; file: RawFile };

interface Options extends ReadOptions {
  /** The one that was chosen earlier, for a file that declares none. */
  encoding?: Encoding;
}

const withText = (
  { path, mtime, perms, owner, isLocked }: RawFile,
  text: string,
  encoding: Encoding,
): TextFile => ({
  path,
  mtime,
  perms,
  owner,
  isLocked,
  text,
  encoding,
});

/** Null if too much of the file is not valid in that encoding. */
export function decodeAs(file: RawFile, encoding: Encoding) {
  const text = file.bytes && decodeText(file.bytes, encoding);
  return text === null ? null : withText(file, text, encoding);
}

export const hasChosenEncoding = ({ text, encoding }: TextFile) =>
  !text.startsWith(BOM) && (encoding !== 'UTF-8' || strayByte.test(text));

/** Back to its bytes, to choose another encoding. */
export function undecode({ text, encoding, mtime, owner, ...facts }: TextFile) {
  const bytes = encodeText(text, encoding) ?? new Uint8Array();
  const file: RawFile = { ...facts, bytes, sizeBytes: bytes.length, mtime: mtime ?? 0, owner: owner ?? '' };
  return { file, choices: encodingChoices(bytes) };
}

export function decodeFile(file: RawFile, encoding?: Encoding): Opened {
  if (!file.bytes) return { kind: 'large', file };
  const declared = decodeDeclared(file.bytes);
  if (declared) return { kind: 'text', file: withText(file, declared.text, declared.encoding) };

  const choices = encodingChoices(file.bytes);
  const chosen =
    encoding && choices.some((choice) => choice.encoding === encoding) && decodeAs(file, encoding);
  if (chosen) return { kind: 'text', file: chosen };
  return choices.length > 0 ? { kind: 'undeclared', file, choices } : { kind: 'binary', file };
}

export async function openFile(
  panel: Panel,
  path: string,
  { encoding, ...options }: Options = {},
): Promise<Opened> {
  const file = await readFile(panel, path, options);
  if (file) return decodeFile(file, encoding);
  // An Apache site has no .htaccess until it has rules.
  if (nameOf(path) !== '.htaccess') {
    throw new PanelError('failed', msg('editor.refused.missing', { path: printable(path) }));
  }
  return {
    kind: 'text',
    file: { path, text: '', encoding: 'UTF-8', mtime: null, perms: '644', owner: null, isLocked: false },
  };
}

export function requireText(opened: Opened) {
  if (opened.kind === 'text') return opened.file;
  throw new PanelError('failed', msg('editor.refused.notText', { path: printable(opened.file.path) }));
}

/** For what must be text, such as a template or an earlier version. */
export const openText = async (panel: Panel, path: string, options?: Options) =>
  requireText(await openFile(panel, path, options));
