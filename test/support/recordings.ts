import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { type EditionName, editionNames, latestEditionNames } from '../../dev/panel/editions';

export { expectRecordedShape, sendRecorded } from './recordedShape';
export { recordedRequest, replayTransport, toReply } from './replay';

/** One exchange with a real panel. A socket's has `frames` in place of `response`. */
export interface Recording {
  edition: EditionName;
  name: string;
  note?: string;
  request: {
    method?: string;
    path: string;
    form?: Record<string, string>;
    headers?: Record<string, string | null>;
    signed?: boolean;
  };
  response: {
    status: number;
    contentType: string;
    headers?: Record<string, string | string[]>;
    json?: unknown;
    text?: string;
    /** Set when no HTTP reply came. */
    error?: string;
  };
}

/** The recordings in dev/recordings/<edition>/<stem>.json whose "edition/name" matches. None is an error. */
export function recordings(stem: string, pattern: RegExp | string = ''): Recording[] {
  const found = [...editionNames, ...latestEditionNames]
    .flatMap((edition) => load(stem, edition))
    .filter(({ edition, name }) => new RegExp(pattern).test(`${edition}/${name}`));
  if (found.length === 0) throw new Error(`No recording in ${stem} matches ${pattern}`);
  return found;
}

export function recording(stem: string, edition: EditionName, name: string): Recording {
  const found = load(stem, edition).find((candidate) => candidate.name === name);
  if (!found) throw new Error(`No recording ${name} in ${edition}/${stem}`);
  return found;
}

function load(stem: string, edition: EditionName): Recording[] {
  const file = join(__dirname, '../../dev/recordings', edition, `${stem}.json`);
  const stored: Omit<Recording, 'edition'>[] = existsSync(file) ? JSON.parse(readFileSync(file, 'utf8')) : [];
  return stored.map((one) => ({ edition, ...one }));
}
