import { pause } from '../core/link';
import type { Machine } from '../machine/machine';

type Data = Record<string, unknown>;

const REPORT_MS = 200;

/** Acts out one module of `helper/`: it returns, or resolves to, what that module's `run` would. */
export type JobHandler = (params: never, machine: Machine, job: ActedJob) => unknown;

export class JobError extends Error {
  constructor(
    readonly code: string,
    readonly data: Data = {},
  ) {
    super(code);
  }
}

/** Thrown at a cancelled job's next step. */
export class Cancelled extends Error {}

/** As the helper's `describe`, for a job's end or for one item of its result. */
export function describe(error: unknown) {
  if (error instanceof Cancelled) return { code: 'cancelled', data: {} };
  if (error instanceof JobError) return { code: error.code, data: error.data };
  console.error('A job of the stand-in threw', error);
  return { code: 'crashed', data: { reason: String(error) } };
}

export function freeBytesAt({ profile }: Machine, path: string): number {
  const disk = profile.disks.findLast((one) => one.path === '/' || `${path}/`.startsWith(`${one.path}/`));
  return disk ? Math.max(0, Math.floor((disk.sizeGB * 2 ** 30 * (100 - disk.usedPct)) / 100)) : Infinity;
}

/** Refuses what would not fit on the profile's disk. A disk with `usedPct: 100` takes nothing. */
export function requireSpace(machine: Machine, path: string, neededBytes: number): void {
  const freeBytes = freeBytesAt(machine, path);
  if (neededBytes > freeBytes) throw new JobError('noSpace', { path, neededBytes, freeBytes });
}

interface Host {
  report(state: Data): void;
  /** Resolves once no test holds the job at this step. */
  pass(step: string): Promise<void>;
  isTimed(): boolean;
  isLocked(name: string): boolean;
}

/** The counterpart of the helper's `Job`. */
export class ActedJob {
  readonly locks = new Set<string>();
  /** Set by `journal`. */
  recover: (() => unknown) | null = null;
  isKilled = false;
  private verdict: 'cancel' | 'commit' | null = null;
  private state: Data = {};

  constructor(
    readonly id: string,
    readonly name: string,
    private readonly host: Host,
  ) {}

  /** Reports a step at once. Throws `Cancelled`. */
  progress(step: string, done: number | null = null, total: number | null = null, data: Data = {}): void {
    if (this.verdict === 'cancel') throw new Cancelled();
    this.report({ progress: { step, done, total, data } });
  }

  /** A step that takes `ms` where the link has `panelTime`. A test can hold, cancel or kill the job here. */
  async step(step: string, ms = 0, total: number | null = null, data: Data = {}): Promise<void> {
    this.progress(step, total && 0, total, data);
    await this.host.pass(step);
    for (let spent = 0; this.host.isTimed() && spent < ms && !this.isKilled; spent += REPORT_MS) {
      this.progress(step, total && Math.round((total * spent) / ms), total, data);
      await pause(Math.min(REPORT_MS, ms - spent));
    }
    // Nothing more of a killed process runs, not even its `finally`.
    if (this.isKilled) await new Promise(() => undefined);
    if (this.verdict === 'cancel') throw new Cancelled();
  }

  commit(): void {
    if ((this.verdict ??= 'commit') === 'cancel') throw new Cancelled();
    this.report({ committed: true });
  }

  cancel(): void {
    this.verdict ??= 'cancel';
  }

  get isCancelled(): boolean {
    return this.verdict === 'cancel';
  }

  lock(name: string): void {
    if (!this.locks.has(name) && this.host.isLocked(name)) throw new JobError('busy', { name });
    this.locks.add(name);
  }

  /** `recover` runs if the job now throws or is killed. It returns a result, or nothing if it put things back. */
  journal(recover: (() => unknown) | null): void {
    this.recover = recover;
  }

  private report(news: Data): void {
    if (!this.isKilled) this.host.report((this.state = { ...this.state, ...news }));
  }
}
