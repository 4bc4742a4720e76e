import { z } from 'zod';

import { msg } from '../../locales';
import { MINUTE_MS } from '../../utils/durations';
import type { PollOptions } from '../../utils/poll';
import { hasCode, nullIfAbsent, PanelError } from '../client/errors';
import type { Job } from '../client/job';
import type { Panel } from '../client/panel';
import { isBlocking } from '../client/problem';
import type { Changed } from '../client/writeAndVerify';
import { readRecording, restoreRecording } from '../monitoring/recording';
import { readPidFile } from './systemFile';
import { readBootTime } from './uptime';

export const RESTART_CHECKPOINT = 'restart';

/** What was true before a restart, from which its result is proved. */
export const restartSchema = z.object({
  subject: z.enum(['panel', 'server']),
  sentAt: z.number(),
  panelPid: z.number().nullable(),
  recording: z.object({ isOn: z.boolean(), daysKept: z.number() }).nullable(),
});

type Restart = z.infer<typeof restartSchema>;
export type RestartSubject = Restart['subject'];

const routes = { panel: '/system?action=ReWeb', server: '/system?action=RestartServer' };

/** At least one minute for the panel, and five for the server. */
const waits: Record<RestartSubject, PollOptions> = {
  panel: { attempts: 25, intervalMs: (attempt) => (attempt <= 12 ? 1000 : 4000) },
  server: { attempts: 45, intervalMs: (attempt) => (attempt <= 20 ? 3000 : 10_000) },
};

const readPanelPid = (panel: Panel) => readPidFile(panel, '/www/server/panel/logs/panel.pid');

async function hasRestarted(panel: Panel, { subject, sentAt, panelPid }: Restart) {
  if (subject === 'server') return ((await readBootTime(panel)) ?? 0) >= sentAt;
  const pid = await readPanelPid(panel);
  return pid !== null && pid !== panelPid;
}

/** Waits for a new panel process or a new boot. It never sends the restart. */
export async function awaitRestart(panel: Panel, restart: Restart, job: Job): Promise<Changed> {
  const { subject, sentAt, recording } = restart;
  let isAnswering = true;

  async function check() {
    try {
      const isDone = await hasRestarted(panel, restart);
      isAnswering = true;
      return isDone || undefined;
    } catch (error) {
      if (hasCode(error, 'no-access') && error.problem && isBlocking(error.problem)) throw error;
      isAnswering = false;
      job.step(msg(`restart.${subject}.returning`));
      return undefined;
    }
  }

  job.step(msg(`restart.${subject}.stopping`));
  if (!(await panel.poll(check, waits[subject]))) {
    const count = Math.max(1, Math.round((Date.now() - sentAt) / MINUTE_MS));
    if (!isAnswering) throw new PanelError('failed', msg(`restart.${subject}.notBack`, { count }));
    if (subject === 'panel' && restart.panelPid === null) return { verified: false };
    throw new PanelError('no-effect', msg(`restart.${subject}.noEffect`));
  }
  const isKept =
    !recording ||
    (await restoreRecording(panel, recording).then(
      ({ verified }) => verified,
      () => false,
    ));
  return { verified: true, ...(!isKept && { warnings: [msg('restart.monitoringChanged')] }) };
}

export async function restart(panel: Panel, subject: RestartSubject, job: Job) {
  // aaPanel 6.8 switches monitoring on as it restarts, and cuts its history to 30 days.
  const [panelPid, recording] =
    subject === 'panel'
      ? await Promise.all([readPanelPid(panel), readRecording(panel).catch(nullIfAbsent)])
      : [null, null];
  const before = { subject, sentAt: Date.now(), panelPid, recording };
  await job.saveCheckpoint(RESTART_CHECKPOINT, before);
  await panel.write(routes[subject], {}).catch((error: unknown) => {
    // It can go down before its answer is out.
    if (!hasCode(error, 'unknown')) throw error;
  });
  return awaitRestart(panel, before, job);
}
