import { createMultibyteDecoder, createMultibyteEncoder } from '@exodus/bytes/multi-byte.js';
import { createSinglebyteDecoder, createSinglebyteEncoder } from '@exodus/bytes/single-byte.js';
import { utf16fromString, utf16toStringLoose } from '@exodus/bytes/utf16.js';
import { utf8fromString, utf8toStringLoose } from '@exodus/bytes/utf8.js';
import { concatBytes } from '@noble/ciphers/utils.js';

import { strayByte, strayByteOf, strayCharacterOf } from './strayBytes';

/** With more than this, a file is plainly in another encoding. */
const MOST_STRAY_BYTES = 2000;
const RUN_BYTES = 1024;

interface Codec {
  /** Gives U+FFFD for what it cannot read, and keeps a BOM. */
  decode(bytes: Uint8Array): string;
  /** Throws for a character that the encoding lacks. */
  encode(text: string): Uint8Array;
}

const utf16 = (format: 'uint8-le' | 'uint8-be'): Codec => ({
  decode: (bytes) => utf16toStringLoose(bytes.slice(0, bytes.length & ~1), format),
  encode: (text) => utf16fromString(text, format) as Uint8Array,
});
const singleByte = (id: string): Codec => ({
  decode: (bytes) => createSinglebyteDecoder(id, true)(bytes),
  encode: (text) => createSinglebyteEncoder(id)(text),
});
const multiByte = (id: string): Codec => ({
  decode: (bytes) => createMultibyteDecoder(id, true)(bytes),
  encode: (text) => createMultibyteEncoder(id)(text),
});

/** By the name that is shown and stored, in the order in which they are offered. */
export const encodings = {
  GBK: { script: 'simplifiedChinese', ...multiByte('gbk') },
  'Windows-1252': { script: 'western', ...singleByte('windows-1252') },
  'UTF-8': { script: 'unicode', decode: utf8toStringLoose, encode: (text) => utf8fromString(text) },
  'Windows-1251': { script: 'cyrillic', ...singleByte('windows-1251') },
  Big5: { script: 'traditionalChinese', ...multiByte('big5') },
  'Shift-JIS': { script: 'japanese', ...multiByte('shift_jis') },
  'EUC-JP': { script: 'japanese', ...multiByte('euc-jp') },
  'EUC-KR': { script: 'korean', ...multiByte('euc-kr') },
  GB18030: { script: 'simplifiedChinese', ...multiByte('gb18030') },
  'Windows-1250': { script: 'centralEuropean', ...singleByte('windows-1250') },
  'ISO-8859-2': { script: 'centralEuropean', ...singleByte('iso-8859-2') },
  'ISO-8859-15': { script: 'western', ...singleByte('iso-8859-15') },
  'Mac Roman': { script: 'western', ...singleByte('macintosh') },
  'KOI8-R': { script: 'cyrillic', ...singleByte('koi8-r') },
  'Windows-1253': { script: 'greek', ...singleByte('windows-1253') },
  'Windows-1254': { script: 'turkish', ...singleByte('windows-1254') },
  'Windows-1255': { script: 'hebrew', ...singleByte('windows-1255') },
  'Windows-1256': { script: 'arabic', ...singleByte('windows-1256') },
  'Windows-1257': { script: 'baltic', ...singleByte('windows-1257') },
  'Windows-1258': { script: 'vietnamese', ...singleByte('windows-1258') },
  'Windows-874': { script: 'thai', ...singleByte('windows-874') },
  'UTF-16 LE': { script: 'unicode', ...utf16('uint8-le') },
  'UTF-16 BE': { script: 'unicode', ...utf16('uint8-be') },
} as const satisfies Record<string, Codec & { script: string }>;

export type Encoding = keyof typeof encodings;

export const encodingNames = Object.keys(encodings) as Encoding[];

export const isUtf16 = (encoding: Encoding) => encoding.startsWith('UTF-16');

function tryEncode(text: string, encoding: Encoding) {
  try {
    return encodings[encoding].encode(text);
  } catch {
    return null;
  }
}

export function startsWith(bytes: Uint8Array, start: ArrayLike<number>) {
  for (let index = 0; index < start.length; index += 1) if (bytes[index] !== start[index]) return false;
  return true;
}

/** Some text from the start of `bytes` that encodes back to those very bytes; null if there is none. */
function exactRun(bytes: Uint8Array, encoding: Encoding) {
  const [readable = ''] = encodings[encoding].decode(bytes.subarray(0, RUN_BYTES)).split('\ufffd', 1);
  for (let text = readable; text !== ''; text = firstHalf(text)) {
    const encoded = tryEncode(text, encoding);
    if (encoded && startsWith(bytes, encoded)) return { text, length: encoded.length };
  }
  return null;
}

function firstHalf(text: string) {
  const characters = [...text];
  return characters.slice(0, characters.length >> 1).join('');
}

/** Null unless every byte is part of a character that encodes back to it. */
export function decodeExactly(bytes: Uint8Array, encoding: Encoding) {
  const text = encodings[encoding].decode(bytes);
  if (encoding === 'UTF-8' && !text.includes('\ufffd')) return text;
  const encoded = tryEncode(text, encoding);
  return encoded?.length === bytes.length && startsWith(bytes, encoded) ? text : null;
}

/** A text from which `encodeText` gives back the same bytes, stray ones too. Null if too many are stray. */
export function decodeText(bytes: Uint8Array, encoding: Encoding) {
  const exact = decodeExactly(bytes, encoding);
  if (exact !== null) return exact;

  let text = '';
  let strays = 0;
  for (let at = 0; at < bytes.length;) {
    const run = exactRun(bytes.subarray(at), encoding);
    const stray = run ? [] : [...bytes.subarray(at, at + (isUtf16(encoding) ? 2 : 1))];
    text += run?.text ?? stray.map(strayCharacterOf).join('');
    at += run?.length ?? stray.length;
    strays += stray.length;
    if (strays > MOST_STRAY_BYTES) return null;
  }
  return text;
}

/** Some encoders put a look-alike in place of a character, such as \ for ¥. */
function encodeExactly(text: string, encoding: Encoding) {
  const bytes = tryEncode(text, encoding);
  return bytes && (encoding === 'UTF-8' || encodings[encoding].decode(bytes) === text) ? bytes : null;
}

/** Null if the encoding lacks one of the characters. */
export function encodeText(text: string, encoding: Encoding): Uint8Array | null {
  const parts = text
    .split(new RegExp(`(${strayByte.source})`, 'u'))
    .map((part, index) => (index % 2 ? Uint8Array.of(strayByteOf(part)) : encodeExactly(part, encoding)));
  return parts.every((part) => part !== null) ? concatBytes(...parts) : null;
}

export const charactersMissingFrom = (encoding: Encoding, text: string) =>
  [...new Set(text.match(/[^\0-\x7f]/gu))].filter((character) => encodeText(character, encoding) === null);
