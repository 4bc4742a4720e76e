import { clearInterval, setInterval } from 'node:timers';

import { pause } from '../core/link';
import { json } from '../core/replies';
import type { Machine } from '../machine/machine';
import { type Command, type HelperProgram, type Request, requestFileOf, RUN_FOLDER } from './command';
import { ActedJob, Cancelled, describe, JobError, type JobHandler } from './job';

const LONGEST_LINE = 16_000;
const HEARTBEAT_MS = 3000;

type State = Record<string, unknown>;

interface Hold {
  name: string;
  step: string;
  onReached(): void;
  released: Promise<void>;
}

const failure = (code: string, data = {}) => ({ error: { code, data } });
const isFinal = (state: State) => 'result' in state || 'error' in state;
const encode = (state: State) => json(state).body.toString().replaceAll('tail: ', 'tail:\\u0020');

/** Behaves as helper/pilotlight/core does, with each area's `jobs` in place of the Python modules. */
export class ActedHelper implements HelperProgram {
  readonly running = new Map<string, ActedJob>();
  private readonly states = new Map<string, State>();
  private readonly followers = new Set<(id: string) => void>();
  private readonly cancelled = new Set<string>();
  private readonly holds = new Set<Hold>();
  private rebootedAt = -Infinity;

  constructor(
    private readonly machine: Machine,
    readonly handlers: Record<string, JobHandler>,
    private readonly isTimed: () => boolean,
  ) {}

  /** Keeps the next job of that name waiting at a step, or before its first. */
  holdAt(name: string, step = '') {
    let [onReached, release] = [() => {}, () => {}];
    const reached = new Promise<void>((resolve) => (onReached = resolve));
    const released = new Promise<void>((resolve) => (release = resolve));
    this.holds.add({ name, step, onReached, released });
    return { reached, release };
  }

  /** As the system does when memory runs out. */
  async killJobs(): Promise<void> {
    for (const job of [...this.running.values()]) {
      job.isKilled = true;
      await this.finish(job, failure(job.recover ? 'rolledBack' : 'interrupted'));
    }
  }

  /** Empties /run. Only a job with a journal is remembered. */
  async reboot(): Promise<void> {
    for (const job of this.running.values()) {
      job.isKilled = true;
      if (!job.recover) this.running.delete(job.id);
    }
    this.states.clear();
    this.machine.disk.remove(RUN_FOLDER);
    this.rebootedAt = Date.now();
    await this.killJobs();
  }

  async run(
    { program, mode, id, argument, request }: Command,
    print: (line: string) => void,
    hangUp: AbortSignal,
  ) {
    const { disk, isBaota } = this.machine;
    // Python's start, as recorded on an open socket.
    if (this.isTimed()) await pause(isBaota ? 107 : 80);
    if (!disk.exists(program)) return 2;
    if (mode === 'cancel') {
      this.cancelled.add(id);
      this.running.get(id)?.cancel();
      return 0;
    }
    disk.remove(requestFileOf(id));
    if (mode === 'forget') {
      this.forget(id);
      return 0;
    }

    if (!this.states.has(id)) {
      const isRemembered = mode !== 'follow' || Number(argument) * 1000 < Date.now() - this.rebootedAt;
      if (request) void this.start(id, request);
      else this.record(id, failure(isRemembered ? 'notStarted' : 'lost'));
    }
    const line = await this.follow(id, print, hangUp);
    if (mode === 'run' && request?.kind === 'read') {
      if (hangUp.aborted) this.running.get(id)?.cancel();
      else if (line.length <= LONGEST_LINE) this.forget(id);
    }
    return 0;
  }

  private follow(id: string, print: (line: string) => void, hangUp: AbortSignal) {
    return new Promise<string>((resolve) => {
      const end = (line = '') => {
        clearInterval(heartbeat);
        this.followers.delete(show);
        resolve(line);
      };
      const show = (changedId = id) => {
        const state = changedId === id && this.states.get(id);
        if (!state) return;
        const line = encode(state);
        print(line.length <= LONGEST_LINE ? line : encode({ id, inFile: true }));
        if (isFinal(state) || hangUp.aborted) end(line);
      };
      const heartbeat = setInterval(show, HEARTBEAT_MS).unref();
      this.followers.add(show);
      hangUp.addEventListener('abort', () => end());
      show();
    });
  }

  private async start(id: string, { job: name, params }: Request): Promise<void> {
    const job = new ActedJob(id, name, {
      report: (state) => this.record(id, state),
      pass: (step) => this.pass(name, step),
      isTimed: this.isTimed,
      isLocked: (lock) => [...this.running.values()].some(({ locks }) => locks.has(lock)),
    });
    this.running.set(id, job);
    this.record(id, {});
    let state: State;
    try {
      await this.pass(name, '');
      if (job.isKilled) return;
      if (job.isCancelled || this.cancelled.has(id)) throw new Cancelled();
      const handler = this.handlers[name];
      if (!handler) throw new JobError('crashed', { reason: `The stand-in has no job ${name}` });
      state = { result: (await handler(params as never, this.machine, job)) ?? null };
    } catch (error) {
      state = { error: describe(error) };
    }
    if (!job.isKilled) await this.finish(job, state);
  }

  private async finish(job: ActedJob, state: State): Promise<void> {
    let end = state;
    try {
      const result = 'error' in state ? await job.recover?.() : undefined;
      if (result) end = { result };
    } catch (error) {
      end = failure('recoveryFailed', { cause: describe(error) });
    }
    this.running.delete(job.id);
    this.record(job.id, end);
  }

  private async pass(name: string, step: string): Promise<void> {
    const hold = [...this.holds].find((one) => one.name === name && one.step === step);
    if (!hold) return;
    this.holds.delete(hold);
    hold.onReached();
    await hold.released;
  }

  private record(id: string, news: State): void {
    const state = { id, ...news };
    this.states.set(id, state);
    this.machine.disk.write(`${RUN_FOLDER}/jobs/${id}/state.json`, encode(state), { mode: 0o600 });
    [...this.followers].forEach((show) => show(id));
  }

  private forget(id: string): void {
    this.states.delete(id);
    this.machine.disk.remove(`${RUN_FOLDER}/jobs/${id}`);
  }
}
