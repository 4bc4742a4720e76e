import { z } from 'zod';

import { msg } from '../../locales';
import { PanelError } from '../client/errors';
import { numeric } from '../client/fields';
import type { Job } from '../client/job';
import type { Panel } from '../client/panel';
import { totalSize } from './listing';

/** About six hours. */
const waiting = { attempts: 14_400, intervalMs: 1500 };
/** The panel lists no more, so a later task may be waiting unseen. */
const MOST_LISTED = 10;

/** A pack's details are an object, and those of other tasks its JSON or a bare path. */
function parsedIfJson(details: unknown): unknown {
  try {
    return typeof details === 'string' ? JSON.parse(details) : details;
  } catch {
    return null;
  }
}

const unfinishedTasks = z.array(
  z.object({
    status: numeric,
    other: z.preprocess(parsedIfJson, z.object({ dfile: z.string() }).nullable().catch(null)),
  }),
);

async function until(panel: Panel, isOver: () => Promise<boolean>) {
  if (!(await panel.poll(async () => (await isOver()) || undefined, waiting)))
    throw new PanelError('unknown');
}

/** A large job is queued, and only the translated text of the reply says so. */
export const untilOutOfQueue = (panel: Panel, resultPath: string, job: Job) =>
  until(panel, async () => {
    const tasks = await panel.read('/task?action=get_task_lists', { status: -3 }, unfinishedTasks);
    const own = tasks.find(({ other }) => other?.dfile === resultPath);
    if (!own && tasks.length < MOST_LISTED) return true;
    job.step(msg(own?.status === -1 ? 'files.progress.working' : 'files.progress.queued'));
    return false;
  });

/** After a lost answer the panel may still be at work inside the request, where only growth shows it. */
export async function untilAtRest(panel: Panel, resultPath: string, job: Job) {
  await untilOutOfQueue(panel, resultPath, job);
  let size = -1;
  await until(panel, async () => {
    const before = size;
    size = await totalSize(panel, resultPath);
    return size === before;
  });
}
