import { z } from 'zod';

import { encodingNames, isUtf16 } from '../../utils/encodings';
import type { Panel } from '../client/panel';
import { helperRead } from '../helper';
import { entryIn, rowSchema } from './entries';
import { defineFileJob } from './jobs';
import { joinPath } from './paths';

export const searchLimits = { mostHits: 200, mostLines: 3, seconds: 20, largestBytes: 2 * 1024 * 1024 };

/** The editor's, by names that Python knows. */
const encodings = encodingNames
  .filter((name) => !isUtf16(name))
  .map((name) => name.replace('Windows-', 'cp'));

export interface Search {
  folder: string;
  text: string;
  inSubfolders: boolean;
  inContents: boolean;
}

const searchJob = defineFileJob({
  name: 'files.search',
  result: z.object({
    hits: z.array(
      z.object({
        /** Relative to the folder that is searched. */
        parent: z.string(),
        entry: rowSchema,
        lines: z.array(z.object({ number: z.number(), text: z.string() })),
      }),
    ),
    /** The limit that ended the search early. */
    limit: z.enum(['hits', 'time']).nullable(),
    /** Text files that were too large to search. */
    unread: z.number(),
  }),
});

export async function searchFiles(panel: Panel, search: Search, signal?: AbortSignal) {
  // People search their files for passwords and keys.
  const definition = { ...searchJob, secret: search.inContents };
  const params = { ...search, ...searchLimits, encodings };
  const { hits, ...limits } = await helperRead(panel, definition, params, { signal });
  const folderOf = (parent: string) => (parent ? joinPath(search.folder, parent) : search.folder);
  return {
    ...limits,
    hits: hits.map((hit) => ({ ...hit, entry: entryIn(folderOf(hit.parent), hit.entry) })),
  };
}

export type SearchResult = Awaited<ReturnType<typeof searchFiles>>;
export type SearchHit = SearchResult['hits'][number];
