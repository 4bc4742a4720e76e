import PQueue from 'p-queue';

import { t } from '../../locales';
import { sleep } from '../../utils/sleep';
import { hasCode, PanelError } from '../client/errors';
import type { Job } from '../client/job';
import type { Panel } from '../client/panel';
import type { LocalFile } from '../files/upload';
import { readSystemFile } from '../system/systemFile';
import { jobScript } from './generated/jobScript';
import { parseJobReport, type JobReport } from './jobReport';

const SCRIPT_NAME = 'db-job.sh';
const LONGEST_PAUSE_MS = 1500;
/** Counted in looks, not in time, which runs on while the app is suspended. */
const patience = { forStart: 8, forLink: 4, betweenLifeSigns: 4 };

/** What a job needs from the phone. */
export interface JobTools {
  files: { stage(name: string, text: string): LocalFile; discard(uri: string): void };
  crypto: { uuid(): string };
}

export interface JobOrder {
  mode: 'check' | 'restore';
  database: string;
  file: string;
  safetyCopy?: string;
}

/** Every argument reaches a root shell. */
export const isShellSafe = (word: string) => /^(?!-)[\w./-]*$/.test(word);

export function jobFolder(id: string) {
  if (!/^[\w-]+(\/[\w-]+)?$/.test(id)) throw new PanelError('invalid');
  return `/root/.pilotlight/${id}`;
}

// The panel passes every command through one file, so of two at once one could run twice and one never.
const shellQueues = new WeakMap<Panel, PQueue>();

function runInShell(panel: Panel, shell: string) {
  const queue = shellQueues.get(panel) ?? new PQueue({ concurrency: 1 });
  shellQueues.set(panel, queue);
  return queue.add(() => panel.write('/files?action=ExecShell', { path: '/root', shell }));
}

export async function uploadScript(panel: Panel, { files }: JobTools, id: string) {
  const { uri, sizeBytes } = files.stage(SCRIPT_NAME, jobScript);
  try {
    await panel.upload(
      '/files?action=upload',
      { f_path: jobFolder(id), f_name: SCRIPT_NAME, f_size: sizeBytes, f_start: 0 },
      { field: 'blob', fileUri: uri, offset: 0, length: sizeBytes },
    );
  } finally {
    files.discard(uri);
  }
}

export const hasScript = async (panel: Panel, id: string) =>
  (await readSystemFile(panel, `${jobFolder(id)}/${SCRIPT_NAME}`)) !== null;

/** From here on the job needs no link. Without a clear answer, `followJob` finds out whether it started. */
export async function startJob(
  panel: Panel,
  id: string,
  { mode, database, file, safetyCopy = '' }: JobOrder,
) {
  const unsafe = [database, file, safetyCopy].find((word) => !isShellSafe(word));
  if (unsafe !== undefined) throw new PanelError('invalid', t('databases.job.unsafe', { word: unsafe }));
  const folder = jobFolder(id);
  const command = `bash ${folder}/${SCRIPT_NAME} ${mode} '${database}' '${file}' '${safetyCopy}'`;
  try {
    await runInShell(panel, `setsid ${command} > ${folder}/out 2>&1 < /dev/null &`);
  } catch (error) {
    if (!hasCode(error, 'unknown')) throw error;
  }
}

/** Resolves once the job has ended or died, or with null if it never started. */
export async function followJob(panel: Panel, id: string, job: Job): Promise<JobReport | null> {
  const folder = jobFolder(id);
  let pid: number | undefined;

  async function readReport() {
    const report = parseJobReport((await readSystemFile(panel, `${folder}/out`)) ?? '');
    // Output that was there and is gone must not pass for a job that never started.
    if (pid !== undefined && report.pid === undefined) throw new PanelError('bad-reply');
    pid = report.pid;
    if (report.step) job.step(t(`databases.job.steps.${report.step}`));
    return report;
  }
  const isAlive = async () => (await readSystemFile(panel, `/proc/${pid}/cmdline`))?.includes(folder);

  for (let look = 1, failures = 0; ; look += 1) {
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
    await sleep(Math.min(200 * look, LONGEST_PAUSE_MS));
  }
}

/** Nobody waits for it: a folder that is left behind harms nothing. */
export const removeJob = (panel: Panel, id: string) =>
  void runInShell(panel, `rm -rf '${jobFolder(id)}'`).catch(() => undefined);

/** Reads a file through on the server, changing nothing. Null where this panel will not run the script. */
export async function checkFile(
  panel: Panel,
  tools: JobTools,
  job: Job,
  id: string,
  order: Omit<JobOrder, 'mode'>,
) {
  job.step(t('databases.job.steps.check'));
  try {
    await uploadScript(panel, tools, id);
    await startJob(panel, id, { ...order, mode: 'check' });
    return await followJob(panel, id, job);
  } catch (error) {
    if (hasCode(error, 'no-access')) throw error;
    return null;
  }
}
