import type { Panel } from '../client/panel';
import { entryIn, rowSchema } from './entries';
import { defineFileJob, nameErrors, runFileJob, type FileJob, type FilesResult } from './jobs';
import { parentOf } from './paths';

const createJob = defineFileJob({ name: 'files.create', result: rowSchema, errors: nameErrors });

/** It takes its folder's owner. */
export async function createEntry(
  panel: Panel,
  path: string,
  isDir: boolean,
  job: FileJob,
): Promise<FilesResult> {
  const row = await runFileJob(panel, createJob, { path, isDir }, job);
  return { verified: true, entries: [entryIn(parentOf(path), row)] };
}
