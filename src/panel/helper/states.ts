import { z } from 'zod';

import { PanelError } from '../client/errors';

const dataSchema = z.record(z.string(), z.unknown());

/** Why a job failed. A result can hold these too, one for each item that failed. */
export const failureSchema = z.object({ code: z.string(), data: dataSchema });

const progressSchema = z.object({
  step: z.string(),
  done: z.number().nullable(),
  total: z.number().nullable(),
  data: dataSchema,
});

const stateSchema = z.object({
  id: z.string(),
  progress: progressSchema.optional(),
  committed: z.boolean().optional(),
  result: z.unknown().optional(),
  error: failureSchema.optional(),
  /** The job has ended, and its state is too long for the socket. */
  inFile: z.boolean().optional(),
});

export type Failure = z.infer<typeof failureSchema>;
export type Progress = z.infer<typeof progressSchema>;
export type JobState = z.infer<typeof stateSchema>;

export const isFinal = ({ result, error, inFile }: JobState) =>
  result !== undefined || error !== undefined || inFile === true;

/** Undefined for any other text, such as a warning from Python. */
export function parseState(text: string) {
  try {
    return stateSchema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

export function parseStateFile(text: string) {
  const state = parseState(text);
  if (!state) throw new PanelError('bad-reply');
  return state;
}
