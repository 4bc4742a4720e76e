import type { Panel } from '../client/panel';
import { writeAndVerify, type Changed } from '../client/writeAndVerify';
import { readIsEnabled, taskIsGone, taskRoute } from './list';

/** The panel's call only flips the state, so it is sent only if the state is the other one right now. */
export async function setTaskEnabled(panel: Panel, id: number, enabled: boolean): Promise<Changed> {
  const current = await readIsEnabled(panel, id);
  if (current === undefined) throw taskIsGone();
  if (current === enabled) return { verified: true };
  return writeAndVerify({
    send: () => panel.write(taskRoute(panel, 'set_cron_status'), { id }),
    readBack: async () => (await readIsEnabled(panel, id)) === enabled,
  });
}

/** Never verified: the panel answers before the task has run, and logs "Successful" however it ends. */
export async function runTask(panel: Panel, id: number): Promise<Changed> {
  await panel.write(taskRoute(panel, 'StartTask'), { id });
  return { verified: false };
}

export const deleteTask = (panel: Panel, id: number) =>
  writeAndVerify({
    send: () => panel.write(taskRoute(panel, 'DelCrontab'), { id }),
    readBack: async () => (await readIsEnabled(panel, id)) === undefined,
  });
