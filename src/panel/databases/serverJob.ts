import { msg } from '../../locales';
import { hasCode, PanelError } from '../client/errors';
import type { Job } from '../client/job';
import type { Panel } from '../client/panel';
import type { LocalFile } from '../files/upload';
import { followOutput, jobFolder, launch } from '../system/shellJob';
import { readSystemFile } from '../system/systemFile';
import { jobScript } from './generated/jobScript';
import { parseJobReport } from './jobReport';

const SCRIPT_NAME = 'db-job.sh';

/** What a job needs from the phone. */
export interface JobTools {
  files: { stage(name: string, text: string): LocalFile; discard(uri: string): void };
  crypto: { uuid(): string };
}

interface JobOrder {
  mode: 'check' | 'restore';
  database: string;
  file: string;
  safetyCopy?: string;
}

/** Every argument reaches a root shell. */
export const isShellSafe = (word: string) => /^(?!-)[\w./-]*$/.test(word);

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

export async function startJob(
  panel: Panel,
  id: string,
  { mode, database, file, safetyCopy = '' }: JobOrder,
) {
  const unsafe = [database, file, safetyCopy].find((word) => !isShellSafe(word));
  if (unsafe !== undefined) throw new PanelError('invalid', msg('databases.job.unsafe', { word: unsafe }));
  await launch(
    panel,
    id,
    `bash ${jobFolder(id)}/${SCRIPT_NAME} ${mode} '${database}' '${file}' '${safetyCopy}'`,
  );
}

export const followJob = (panel: Panel, id: string, job: Job) =>
  followOutput(panel, id, (output) => {
    const report = parseJobReport(output);
    if (report.step) job.step(msg(`databases.job.steps.${report.step}`));
    return report;
  });

/** Reads a file through on the server, changing nothing. Null where this panel will not run the script. */
export async function checkFile(
  panel: Panel,
  tools: JobTools,
  job: Job,
  id: string,
  order: Omit<JobOrder, 'mode'>,
) {
  job.step(msg('databases.job.steps.check'));
  try {
    await uploadScript(panel, tools, id);
    await startJob(panel, id, { ...order, mode: 'check' });
    return await followJob(panel, id, job);
  } catch (error) {
    if (hasCode(error, 'no-access')) throw error;
    return null;
  }
}
