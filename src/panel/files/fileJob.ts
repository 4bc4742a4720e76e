import { msg, t, verbatim } from '../../locales';
import { hasCode, PanelError } from '../client/errors';
import type { Panel } from '../client/panel';
import type { Changed } from '../client/writeAndVerify';
import { followOutput, jobFolder, launch, removeJob } from '../system/shellJob';
import { jobScript } from './generated/jobScript';
import { nameOf, parentOf, uniqueWord } from './paths';

const SCRIPT_NAME = 'file-job.sh';

/** Work that the panel's own calls would do harmfully, or without saying that it failed. */
type FileOrder =
  | ['copy' | 'move' | 'move_if_free' | 'replace', from: string, to: string]
  | ['unpack' | 'unpack_over', folder: string, archive: string, password: string, owner: string]
  | ['check', archive: string];

const quoted = (word: string) => `'${word.replaceAll("'", String.raw`'\''`)}'`;

/** The order goes inside the script, which root alone can read, and so through none of the panel's shells. */
export const scriptFor = (order: FileOrder) => `set -- ${order.map(quoted).join(' ')}\n${jobScript}`;

export function parseOutput(output: string) {
  const [, pid, rest = ''] = /^pid=(\d+)\n([^]*)$/.exec(output) ?? [];
  const [, words = '', exit] = /^([^]*)\nexit=(\d+)\n$/.exec(rest) ?? [];
  return { ...(pid && { pid: Number(pid) }), ...(exit && { exit: Number(exit) }), words: words.trim() };
}

function complaintOf(exit: number, reason: string) {
  const place = { name: nameOf(reason), folder: parentOf(reason) };
  const complaints: Partial<Record<number, string>> = {
    70: t('files.refused.otherKind', place),
    71: t('files.refused.sameFolder', place),
    72: t('files.job.partly', { reason }),
    73: t('files.unpack.wrongPassword'),
    74: t('files.unpack.nothing', { reason }),
    75: t('files.pack.cutShort', place),
    76: t('files.refused.taken', place),
  };
  return (complaints[exit] ?? t('files.job.failed', { reason })).trim();
}

export async function startFileJob(panel: Panel, id: string, order: FileOrder) {
  const bytes = new TextEncoder().encode(scriptFor(order));
  await panel.write('/files?action=upload', {
    f_path: jobFolder(id),
    f_name: SCRIPT_NAME,
    f_size: bytes.length,
    f_start: 0,
    b64_data: btoa(String.fromCharCode(...bytes)),
  });
  await launch(panel, id, `bash ${jobFolder(id)}/${SCRIPT_NAME}`);
}

export async function followFileJob(panel: Panel, id: string): Promise<Changed> {
  const report = await followOutput(panel, id, parseOutput);
  removeJob(panel, id);
  if (!report) throw new PanelError('no-effect', msg('files.job.notStarted'));
  if (report.exit === undefined) throw new PanelError('unknown', msg('files.job.interrupted'));
  if (report.exit !== 0) throw new PanelError('failed', verbatim(complaintOf(report.exit, report.words)));
  return { verified: true };
}

export async function runFileJob(panel: Panel, order: FileOrder) {
  const id = uniqueWord();
  await startFileJob(panel, id, order);
  return followFileJob(panel, id).catch((error: unknown) => {
    // The job carries on without the link.
    throw hasCode(error, 'no-access', 'bad-reply') ? new PanelError('unknown') : error;
  });
}

/** The panel ignores tar's exit code. A zip needs no check: it gets its name only once it is whole. */
export async function checkWhole(panel: Panel, archive: string): Promise<Changed> {
  if (!archive.endsWith('.tar.gz')) return { verified: true };
  return runFileJob(panel, ['check', archive]).catch((error: unknown) => {
    if (hasCode(error, 'failed')) throw error;
    return { verified: false };
  });
}
