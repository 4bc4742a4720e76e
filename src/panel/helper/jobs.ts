import { z } from 'zod';

import { PanelError } from '../client/errors';
import type { Job } from '../client/job';
import type { Panel } from '../client/panel';
import type { JobDefinition } from './definition';
import { deliver, type Order, type Ticket } from './delivery';
import { errorOf } from './errors';
import type { JobState, Progress } from './states';

export interface ReadOptions {
  signal?: AbortSignal;
  onProgress?: (progress: Progress) => void;
}

export interface WriteOptions {
  /** With one, the `helperResumer` of that kind reports the job's end after a lost link or a restart. */
  checkpoint?: { kind: string; data: unknown };
}

/** A checkpoint as `helperWrite` stores it. */
export const checkpointSchema = <Data>(data: z.ZodType<Data>) =>
  z.object({ ticket: z.object({ id: z.string().regex(/^[a-z\d]+$/), sentAt: z.number() }), data });

const randomHex = () => Math.random().toString(16).slice(2, 10);
const newId = () => Date.now().toString(16) + randomHex() + randomHex();

/** ASCII. A byte of a name that is not UTF-8 is a lone \udcXX, which only an escape can carry. */
export function requestOf(
  { name, secret }: Pick<JobDefinition<unknown>, 'name' | 'secret'>,
  kind: 'read' | 'write',
  params: object,
) {
  const escape = (character: string) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`;
  const text = JSON.stringify({ job: name, kind, params }).replace(/[\u0080-\uffff]/g, escape);
  return { text, isSecret: Boolean(secret) };
}

function resultOf<Result>(
  { result, errors }: JobDefinition<Result>,
  end: JobState,
  ifUnreadable: PanelError['code'],
): Result {
  if (end.error) throw errorOf(end.error, errors);
  const parsed = result.safeParse(end.result);
  if (!parsed.success) throw new PanelError(ifUnreadable);
  return parsed.data;
}

/** Runs a job that changes nothing. */
export async function helperRead<Result>(
  panel: Panel,
  definition: JobDefinition<Result>,
  params: object,
  { signal, onProgress }: ReadOptions = {},
): Promise<Result> {
  const ask = () =>
    deliver(panel, {
      id: newId(),
      request: requestOf(definition, 'read', params),
      isWrite: false,
      signal,
      onState: ({ progress }) => progress && onProgress?.(progress),
    });
  const end = await ask();
  // A read ends with its connection, so one that lost it starts again.
  const wasCutOff = ['cancelled', 'lost', 'notStarted'].includes(end.error?.code ?? '') && !signal?.aborted;
  return resultOf(definition, wasCutOff ? await ask() : end, 'bad-reply');
}

async function followWrite<Result>(
  panel: Panel,
  definition: JobDefinition<Result>,
  order: Pick<Order, 'id' | 'request' | 'sentAt'>,
  job: Job,
) {
  function onState({ progress, committed }: JobState) {
    const label = progress && definition.steps?.[progress.step]?.(progress);
    if (label)
      job.step(label, progress.total ? Math.min(1, (progress.done ?? 0) / progress.total) : undefined);
    if (committed) job.commit({ force: true });
  }
  const end = await deliver(panel, { ...order, isWrite: true, signal: job.signal, onState });
  return resultOf(definition, end, 'unknown');
}

/** Runs a job that changes the server, at most once. It goes on there whatever happens to the connection. */
export async function helperWrite<Result>(
  panel: Panel,
  definition: JobDefinition<Result>,
  params: object,
  job: Job,
  { checkpoint }: WriteOptions = {},
): Promise<Result> {
  const ticket: Ticket = { id: newId(), sentAt: Date.now() };
  if (checkpoint) await job.saveCheckpoint(checkpoint.kind, { ticket, data: checkpoint.data });
  return followWrite(
    panel,
    definition,
    { id: ticket.id, request: requestOf(definition, 'write', params) },
    job,
  );
}

/** Follows a write that was sent earlier, and gives what `helperWrite` would have. It never starts one. */
export const reattach = <Result>(panel: Panel, definition: JobDefinition<Result>, ticket: Ticket, job: Job) =>
  followWrite(panel, definition, ticket, job);
