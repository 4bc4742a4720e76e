import PQueue from 'p-queue';

import { hasCode, PanelError } from '../client/errors';
import type { Panel } from '../client/panel';
import { readSystemFile } from './systemFile';

/** About six hours. */
const following = { attempts: 14_400, intervalMs: (look: number) => Math.min(200 * look, 1500) };
/** Counted in looks, not in time, which runs on while the app is suspended. */
const patience = { forStart: 8, forLink: 4, betweenLifeSigns: 4 };

/** Holds a script of ours, and its output. */
export function jobFolder(id: string) {
  if (!/^[\w-]+(\/[\w-]+)?$/.test(id)) throw new PanelError('invalid');
  return `/root/.pilotlight/${id}`;
}

// The panel passes every command through one file, so of two at once one could run twice and one never.
const createShellQueue = () => new PQueue({ concurrency: 1 });

function runInShell(panel: Panel, shell: string) {
  const queue = panel.shared(createShellQueue);
  return queue.add(() => panel.write('/files?action=ExecShell', { path: '/root', shell }));
}

/** From here on the job needs no link. Without a clear answer, `followOutput` finds out whether it started. */
export async function launch(panel: Panel, id: string, command: string) {
  try {
    await runInShell(panel, `setsid ${command} > ${jobFolder(id)}/out 2>&1 < /dev/null &`);
  } catch (error) {
    if (!hasCode(error, 'unknown')) throw error;
  }
}

/** Resolves once the job has ended or died, or with null if it never started. */
export async function followOutput<Report extends { pid?: number; exit?: number }>(
  panel: Panel,
  id: string,
  parse: (output: string) => Report,
): Promise<Report | null> {
  const folder = jobFolder(id);
  let pid: number | undefined;

  async function readReport() {
    const report = parse((await readSystemFile(panel, `${folder}/out`)) ?? '');
    // Output that was there and is gone must not pass for a job that never started.
    if (pid !== undefined && report.pid === undefined) throw new PanelError('bad-reply');
    pid = report.pid;
    return report;
  }
  const isAlive = async () => (await readSystemFile(panel, `/proc/${pid}/cmdline`))?.includes(folder);

  let failures = 0;
  const ended = await panel.poll(async (look) => {
    try {
      const report = await readReport();
      if (report.exit !== undefined) return report;
      if (pid === undefined && look >= patience.forStart) return null;
      // It may have ended between the two reads, so its output is read once more.
      if (pid !== undefined && look % patience.betweenLifeSigns === 0 && !(await isAlive()))
        return await readReport();
      failures = 0;
    } catch (error) {
      failures += 1;
      if (failures >= patience.forLink) throw error;
    }
    return undefined;
  }, following);
  if (ended === undefined) throw new PanelError('unknown');
  return ended;
}

/** Nobody waits for it: a folder that is left behind harms nothing. */
export const removeJob = (panel: Panel, id: string) =>
  void runInShell(panel, `rm -rf '${jobFolder(id)}'`).catch(() => undefined);
