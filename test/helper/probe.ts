import { z } from 'zod';

import { verbatim } from '../../src/locales';
import { defineFileJob } from '../../src/panel/files/jobs';
import { defineJob, helperWrite } from '../../src/panel/helper';
import { watchedJob } from '../support/panel';

export const echo = defineJob({ name: 'probe.echo', result: z.object({ text: z.string() }) });

export const steps = defineJob({
  name: 'probe.steps',
  result: z.unknown(),
  steps: { waiting: () => verbatim('Waiting') },
  errors: { custom: ({ name }) => verbatim(`No ${name}`) },
});

export const COUNT = '/www/wwwroot/count';
export const GO = '/www/wwwroot/go';

/** Starts the steps of jobs/probe/steps.py. `ended` resolves to the result or to the error. */
export function startSteps(panel, ...list: unknown[][]) {
  const canceller = new AbortController();
  const job = watchedJob(canceller.signal);
  const checkpoint = { kind: 'probe', data: null };
  const ended = helperWrite(panel, steps, { steps: list }, job, { checkpoint }).catch((error) => error);
  return { job, ended, cancel: () => canceller.abort(), ticket: () => job.checkpoints[0].data.ticket };
}

const killed = defineFileJob({ name: 'probe.killed', result: z.looseObject({}) });

/** Runs a job that dies at its n-th call of an `os` function, and lets the helper recover it. */
export const runKilled = (
  panel,
  job: string,
  params: object,
  at: number,
  signal = 'SIGKILL',
  call = 'rename',
) => helperWrite(panel, killed, { job, params, at, signal, call }, watchedJob());
