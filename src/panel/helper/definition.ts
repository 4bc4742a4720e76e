import type { z } from 'zod';

import type { Message } from '../../locales';
import type { PanelError } from '../client/errors';
import type { Failure, Progress } from './states';

/** Words a job's own error codes, or a common one differently. A PanelError is thrown as it is. */
export type ErrorWording = Partial<Record<string, (data: Failure['data']) => Message | PanelError>>;

/** The app's side of one module of `helper/`. */
export interface JobDefinition<Result> {
  /** `files.rename` is helper/pilotlight/files/rename.py. */
  name: string;
  result: z.ZodType<Result>;
  /** The label of each step that the job reports. */
  steps?: Partial<Record<string, (progress: Progress) => Message>>;
  errors?: ErrorWording;
  /** Its request holds a password or a file's text, so it is uploaded and stays out of `ps` and the logs. */
  secret?: boolean;
}

export const defineJob = <Result>(definition: JobDefinition<Result>) => definition;
