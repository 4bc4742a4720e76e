import { posix } from 'node:path';

import type { Search, searchLimits } from '../../../../src/panel/files/search';
import { decodeDeclared } from '../../../../src/utils/encodingChoices';
import { decodeText, encodingNames, isUtf16 } from '../../../../src/utils/encodings';
import { sizeOf, type Entry } from '../../machine/entries';
import type { Machine } from '../../machine/machine';
import { requireFolder, rowOf } from './entries';

type Params = Search & typeof searchLimits;

function excerpt(line: string, text: string) {
  const start = Math.max(0, line.toLowerCase().indexOf(text) - 24);
  return (start ? '…' : '') + line.slice(start, start + 120);
}

function readingsOf(bytes: Buffer) {
  const declared = decodeDeclared(bytes);
  if (declared) return [declared.text];
  return bytes.includes(0)
    ? []
    : encodingNames.filter((name) => !isUtf16(name)).map((name) => decodeText(bytes, name) ?? '');
}

/** Null for a text file that is too large. */
function matchingLines(entry: Entry, text: string, { largestBytes, mostLines }: Params) {
  const readings = entry.kind === 'file' ? readingsOf(entry.bytes) : [];
  if (readings.length > 0 && sizeOf(entry) > largestBytes) return null;
  return (readings.find((reading) => reading.toLowerCase().includes(text)) ?? '')
    .split(/\r\n?|\n/)
    .flatMap((line, index) =>
      line.toLowerCase().includes(text) ? { number: index + 1, text: excerpt(line.trim(), text) } : [],
    )
    .slice(0, mostLines);
}

export function search(params: Params, machine: Machine) {
  const { folder, mostHits } = params;
  const text = params.text.toLowerCase();
  requireFolder(machine, folder);
  const looked = (params.inSubfolders ? machine.disk.walk(folder) : machine.disk.list(folder))
    .map(({ path, entry }) => ({
      parent: posix.relative(folder, posix.dirname(path)),
      entry: rowOf(machine, path),
      lines: params.inContents ? matchingLines(entry, text, params) : [],
    }))
    .sort((a, b) => a.parent.localeCompare(b.parent) || (a.entry.name < b.entry.name ? -1 : 1));
  const hits = looked.filter(({ entry, lines }) => lines?.length || entry.name.toLowerCase().includes(text));
  return {
    hits: hits.slice(0, mostHits).map((hit) => ({ ...hit, lines: hit.lines ?? [] })),
    limit: hits.length > mostHits ? 'hits' : null,
    unread: looked.filter(({ lines }) => lines === null).length,
  };
}
