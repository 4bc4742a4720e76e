import { z } from 'zod';

import { msg } from '../../locales';
import { formatBytes } from '../../utils/sizes';
import { FieldError } from '../client/errors';
import type { Job } from '../client/job';
import type { Panel } from '../client/panel';
import type { Changed } from '../client/writeAndVerify';
import {
  defineJob,
  describeFailure,
  failureSchema,
  helperWrite,
  reattach,
  valuesOf,
  type ErrorWording,
  type Failure,
  type JobDefinition,
  type Progress,
  type Ticket,
} from '../helper';
import type { FileEntry } from './entries';
import { shown, someNames } from './names';
import { nameOf, parentOf } from './paths';

export interface FileJob extends Job {
  checkpoint?: { kind: string; data: unknown };
  /** Set when the work was sent before a lost link or a restart. It is then only followed. */
  ticket?: Ticket;
}

/** What a change did to the rows of the Files list. */
export interface FilesResult extends Changed {
  /** New or changed. */
  entries?: FileEntry[];
  removedPaths?: string[];
}

const ownCodes = [
  'damagedArchive',
  'emptyArchive',
  'fileChanged',
  'fileLocked',
  'intoItself',
  'ontoOwnParent',
  'otherKind',
  'permissionsOfLink',
  'unsafeArchive',
  'uploadIncomplete',
  'wrongPassword',
  'zipEncoding',
  'zipMethod',
] as const;

export const fileErrors: ErrorWording = Object.fromEntries(
  ownCodes.map((code) => [code, (data: Failure['data']) => msg(`files.errors.${code}`, valuesOf(data))]),
);

export const nameTaken = (path: string) =>
  msg('files.refused.taken', { name: shown(nameOf(path)), folder: shown(parentOf(path)) });

/** For a job whose form has a `name` field. */
export const nameErrors: ErrorWording = {
  exists: ({ path }) => new FieldError('name', nameTaken(String(path))),
};

/** A `context` changes the words and keeps the key, so that Activity shows one step. */
export const bytesDone = (done: number, total: number | null, options?: { context: 'waiting' }) =>
  total
    ? msg('files.progress.partOf', { done: formatBytes(done), total: formatBytes(total), ...options })
    : msg('files.progress.soFar', { done: formatBytes(done), ...options });

const bytesStep = ({ done, total }: Progress) => bytesDone(done ?? 0, total);

export const fileSteps: JobDefinition<unknown>['steps'] = {
  copying: bytesStep,
  packing: bytesStep,
  unpacking: bytesStep,
  items: ({ done, total }) => msg('files.progress.partOf', { done: (done ?? 0) + 1, total: total ?? 1 }),
  entries: ({ done }) => msg('files.items', { count: done ?? 0 }),
};

const jobErrors: ErrorWording = { ...fileErrors, interrupted: () => msg('files.errors.interrupted') };

export const defineFileJob = <Result>(definition: JobDefinition<Result>) =>
  defineJob({ steps: fileSteps, ...definition, errors: { ...jobErrors, ...definition.errors } });

export const runFileJob = <Result>(
  panel: Panel,
  definition: JobDefinition<Result>,
  params: object,
  job: FileJob,
) =>
  job.ticket
    ? reattach(panel, definition, job.ticket, job)
    : helperWrite(panel, definition, params, job, { checkpoint: job.checkpoint });

/** For housekeeping on the server, which no one watches and Cancel must not stop. */
export const unwatchedJob = (): Job => ({
  signal: new AbortController().signal,
  step() {},
  refresh() {},
  commit() {},
  confirm: async () => false,
  async saveCheckpoint() {},
});

/** The result of a job that works through several items. */
export const batchSchema = z.object({ done: z.number(), total: z.number(), stop: failureSchema.nullable() });

export function batchResult({ done, total, stop }: z.infer<typeof batchSchema>) {
  const warnings = stop && stop.code !== 'cancelled' ? [describeFailure(stop, jobErrors)] : [];
  return { verified: true, warnings, stopped: stop !== null, progress: { done, total } };
}

export type BatchResult = ReturnType<typeof batchResult>;

export const keptUserIni = (paths: string[]) =>
  paths.length > 0 ? [msg('files.keptUserIni', { folders: someNames(paths.map(parentOf)) })] : [];
