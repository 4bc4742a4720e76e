import type { z } from 'zod';

import { msg, type Message } from '../../locales';
import type { Panel } from '../../panel/client/panel';
import type { Folder } from '../../panel/files/entries';
import type { BatchResult, FileJob, FilesResult } from '../../panel/files/jobs';
import { parentOf } from '../../panel/files/paths';
import type { Ticket } from '../../panel/helper';
import type { Change } from '../../runtime/change';
import { helperResumer } from '../helperResumer';
import { queryKeys } from '../queryKeys';
import { pathTarget } from '../targets';
import { foldersKey } from './queries';

export const changeAt = (...paths: string[]) => ({
  touches: paths.map(pathTarget),
  refresh: [queryKeys.files],
});

function redraw(folder: Folder, { entries = [], removedPaths = [] }: FilesResult): Folder {
  const arrived = entries.filter(({ path }) => parentOf(path) === folder.path);
  const outdated = new Set([...removedPaths, ...arrived.map(({ path }) => path)]);
  const others = folder.entries.filter(({ path }) => !outdated.has(path));
  if (arrived.length === 0 && others.length === folder.entries.length) return folder;
  const rows = [...others, ...arrived];
  return { ...folder, entries: rows, total: folder.total + rows.length - folder.entries.length };
}

interface Description<Result extends FilesResult> extends Omit<
  Change<Result>,
  'touches' | 'refresh' | 'run'
> {
  paths: string[];
  run(panel: Panel, job: FileJob): Promise<Result>;
}

/**
 * A change that the helper makes, and whose result redraws the rows. What `schema` keeps of the request is
 * stored, so that `resumer` can report the job's end after a lost link or a restart.
 */
export function defineFileChange<Request, Result extends FilesResult>(
  kind: string,
  schema: z.ZodType<NoInfer<Request>>,
  describe: (request: Request) => Description<Result>,
) {
  function change(request: Request, ticket?: Ticket): Change<Result> {
    const { paths, run, update, ...wording } = describe(request);
    const checkpoint = { kind, data: schema.parse(request) };
    // A job that is only followed must not lead to a second one.
    const following = ticket && { ticket, confirm: async () => false };
    return {
      ...wording,
      ...changeAt(...paths),
      input: checkpoint.data,
      run: (panel, job) => run(panel, { ...job, checkpoint, ...following }),
      update(result, patch) {
        patch<Folder>(foldersKey, (folder) => redraw(folder, result));
        update?.(result, patch);
      },
    };
  }
  return { change: (request: Request) => change(request), resumer: helperResumer(kind, schema, change) };
}

export const stoppedOr = ({ stopped, progress }: BatchResult, done: Message) =>
  stopped ? msg('files.stopped', progress) : done;
