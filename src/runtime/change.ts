import type { QueryKey } from '@tanstack/react-query';

import type { Services } from '../device/services';
import type { Message } from '../locales';
import type { Confirmation, Job } from '../panel/client/job';
import type { Panel } from '../panel/client/panel';
import type { Changed } from '../panel/client/writeAndVerify';
import type { ActivityEntry } from '../storage/activity';

export type ChangeResult<Result> =
  | { kind: 'done'; result: Result }
  | { kind: 'failed'; error: unknown; message: string }
  /** Declined, cancelled or already under way. */
  | { kind: 'skipped' };

/** A write as the user sees it. The runner confirms it, runs it once, reports it and refreshes after it. */
export interface Change<Result extends Changed = Changed> {
  /** All that it alters or relies on, from `state/targets.ts`. It is refused while an overlapping one runs. */
  touches: string[];
  /** A command, such as "Restart nginx". */
  title: Message;
  /** What tells it from another change of the same title, such as the text being saved. Never stored. */
  input?: unknown;
  confirm?: Confirmation;
  /** The steps ahead, which Activity lists and `job.step` moves through. */
  steps?: Message[];
  run(panel: Panel, job: Job): Promise<Result>;
  /** What happened, once the result has been read back, such as "Restarted nginx". */
  done(result: Result): Message;
  /** Its screen shows the result, so a toast is needed only if that screen has been left. */
  quiet?: boolean;
  /** Redraws cached reads from the result, ahead of the refresh. `patch` takes a key or its beginning. */
  update?(result: Result, patch: <Data>(key: QueryKey, change: (cached: Data) => Data) => void): void;
  /** Keys, or their beginnings, of the reads to fetch again however it ends. */
  refresh: QueryKey[];
  /** Shows a progress toast with the step and the time so far. */
  long?: boolean;
  /** Any change can be cancelled until its first write. This one heeds `job.signal` until `job.commit()`. */
  cancellable?: boolean;
  /** Leaves it out of Activity, for a job that changes nothing on the server, such as a download. */
  unlisted?: boolean;
  /** How to reverse it, from `defineUndo`. The closing toast and Activity offer it. */
  undo?(outcome: ChangeResult<Result>): ActivityEntry['undo'];
  /** Another change to offer on the closing toast instead, such as a second way to try. */
  offer?(outcome: ChangeResult<Result>): { label: string; change: Change } | undefined;
}

/** What the form that starts a change tells the runner. */
export interface StartOptions {
  /** Aborted when the form is left. That stops a change that has not been sent; one that has goes on. */
  signal?: AbortSignal;
  /** The form's values, so that only the same change counts as a double tap. */
  input?: unknown;
  /** From here on, leaving no longer stops it. */
  onSent?: () => void;
}

/**
 * Turns a stored checkpoint back into a change that only looks at the server and reports how the job ended.
 * While its `run` throws `no-access`, the checkpoint is kept and tried again when the server is next reached.
 */
export interface Resumer {
  kind: string;
  resume(data: unknown, services: Services): Change;
}
