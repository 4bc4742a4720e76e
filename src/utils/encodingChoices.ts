import { decodeExactly, decodeText, encodingNames, isUtf16, startsWith, type Encoding } from './encodings';
import { showStrayBytes } from './strayBytes';

const SAMPLE_BYTES = 1500;
const SAMPLE_LINES = 2;
const LEAD_IN = 16;
const LONGEST_LINE = 80;

const byteOrderMarks: [Encoding, number[]][] = [
  ['UTF-8', [0xef, 0xbb, 0xbf]],
  ['UTF-16 LE', [0xff, 0xfe]],
  ['UTF-16 BE', [0xfe, 0xff]],
];

/** A file with a BOM, or valid UTF-8. Any other would be a guess, so its user chooses. */
export function decodeDeclared(bytes: Uint8Array) {
  const marked = byteOrderMarks.find(([, mark]) => startsWith(bytes, mark))?.[0];
  const text = marked ? decodeText(bytes, marked) : decodeExactly(bytes, 'UTF-8');
  return text === null || text.includes('\0') ? null : { text, encoding: marked ?? ('UTF-8' as const) };
}

/** The first lines in which encodings differ, each from just before where they do. */
function sampleOf(text: string) {
  const lines = text.split(/[\r\n]+/).filter((line) => line.trim());
  const telling = lines.filter((line) => /[^\0-\x7f]/.test(line));
  return (telling.length > 0 ? telling : lines)
    .slice(0, SAMPLE_LINES)
    .map((line) => [...line.slice(Math.max(0, line.search(/[^\0-\x7f]/) - LEAD_IN)).trim()])
    .map((characters) => showStrayBytes(characters.slice(0, LONGEST_LINE).join('')))
    .join('\n');
}

/** The encodings that these bytes could be text in, each with a sample. None for a binary file. */
export function encodingChoices(bytes: Uint8Array) {
  // Of all texts, only UTF-16 holds zeros.
  const hasZero = bytes.includes(0);
  const from = hasZero ? 0 : Math.max(0, bytes.findIndex((byte) => byte > 0x7f) - LEAD_IN);
  return encodingNames
    .filter((encoding) => isUtf16(encoding) === hasZero)
    .flatMap((encoding) => {
      const text = decodeText(bytes.subarray(from, from + SAMPLE_BYTES), encoding) ?? '';
      const isText = !hasZero || (text.includes('\n') && !/[^\t-\uffff]/.test(text));
      return isText ? { encoding, sample: sampleOf(text) } : [];
    });
}
