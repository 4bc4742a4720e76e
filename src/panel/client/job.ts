/** How work of several steps tells the app what it is doing. */
export interface Job {
  /** Names the current step. `fraction` runs from 0 to 1 where the size of the work is known. */
  step(label: string, fraction?: number): void;
  /** Aborted when the user cancels a job that allows it. */
  signal: AbortSignal;
  /**
   * Stores what a resumer of this kind needs in order to find out, after a lost link or a restart of the
   * app, how the work ended. Await it before sending the write. It is kept as plain JSON: no secrets.
   */
  leaveTrail(kind: string, data: unknown): Promise<void>;
}
