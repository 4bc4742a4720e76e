import type { Message } from '../../locales';
import { PanelError } from './errors';

export interface Confirmation {
  title: string;
  message: string;
  /** Shown under the message exactly as it will run. */
  code?: string;
  /** The verb on the confirming button. */
  action: string;
  destructive?: boolean;
  /** A name that has to be typed before the button works. */
  typedName?: string;
  /** In place of "Cancel". */
  decline?: string;
}

/** How work of several steps tells the app what it is doing. */
export interface Job {
  /** Names the current step. `fraction` runs from 0 to 1 where the size of the work is known. */
  step(label: Message, fraction?: number): void;
  /** Asks the user midway, in a dialog that names the server. */
  confirm(confirmation: Confirmation): Promise<boolean>;
  /** Fetches the job's lists again now, to show a result that is already there. */
  refresh(): void;
  /** Aborted when the user cancels. */
  signal: AbortSignal;
  /**
   * The point of no return: throws if the job has been cancelled, and takes Cancel away. With `force`, the
   * server is past that point already, so a Cancel has come too late.
   */
  commit(options?: { force: boolean }): void;
  /**
   * Stores what a resumer of this kind needs in order to find out, after a lost link or a restart of the
   * app, how the work ended. Await it before sending the write. It is kept as plain JSON: no secrets.
   */
  saveCheckpoint(kind: string, data: unknown): Promise<void>;
}

export async function agreeOrCancel(job: Job, confirmation: Confirmation) {
  if (!(await job.confirm(confirmation))) throw new PanelError('cancelled');
}
