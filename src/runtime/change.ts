import type { QueryKey } from '@tanstack/react-query';

import type { Services } from '../device/services';
import type { Confirmation, Job } from '../panel/client/job';
import type { Panel } from '../panel/client/panel';
import type { Changed } from '../panel/client/writeAndVerify';

export type ChangeResult<Result> =
  | { kind: 'done'; result: Result }
  | { kind: 'failed'; error: unknown; message: string }
  /** Declined, cancelled or already under way. */
  | { kind: 'skipped' };

/** A write as the user sees it. The runner confirms it, runs it once, reports it and refreshes after it. */
export interface Change<Result extends Changed = Changed> {
  /** What it acts on, such as `database:shop`. One change at a time runs on a target of a server. */
  target: string;
  /** For Activity and the progress toast, such as "Restart nginx". Stored, so it holds no secret. */
  title: string;
  confirm?: Confirmation;
  run(panel: Panel, job: Job): Promise<Result>;
  /** The toast once the result has been read back; null where the screen itself shows it. */
  done(result: Result): string | null;
  /** Keys, or their beginnings, of the reads to fetch again however it ends. */
  refresh: QueryKey[];
  /** Shows a progress toast with the step and the time so far. */
  long?: boolean;
  /** Puts Cancel on that toast, which aborts `job.signal`. */
  cancellable?: boolean;
  /** Leaves it out of Activity, for a job that changes nothing on the server, such as a download. */
  unlisted?: boolean;
  /** A further change to offer on the closing toast, such as Undo. */
  offer?(outcome: ChangeResult<Result>): { label: string; change: Change } | undefined;
}

/**
 * Turns a stored checkpoint back into a change that only looks at the server and reports how the job ended.
 * While its `run` throws `no-access`, the checkpoint is kept and tried again when the server is next reached.
 */
export interface Resumer {
  kind: string;
  resume(data: unknown, services: Services): Change;
}
