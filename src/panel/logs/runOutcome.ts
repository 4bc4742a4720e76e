import { verbatim } from '../../locales';
import { siteBackupJob } from '../backups/siteJobs';
import { describeFailure } from '../helper';
import { parseState } from '../helper/states';
import type { RunOutcome } from './entry';
import { linesOf } from './lines';

const BACKUP_START = /^(?:★|\|-)(?:start backup|开始备份)\[/i;
const BACKUP_END = /^(?:☆|\|-)(?:backup is complete|backup completed|备份完成)\[/i;
const PANEL_ERROR = /^\|-(?:Error|错误)[：:] *(.+)/i;
/** The last words of bash, of a command that met a system error, and of Python, PHP and curl. */
const FATAL_LINE =
  /^\S+: line \d+: |: (command not found|No such file or directory|Permission denied|No space left on device)$|\[Errno \d+\]|^[\w.]+(Error|Exception): |^(PHP )?(Fatal|Parse) error: |^ +thrown in \/|^curl: \(\d+\)/;
const LONGEST_REASON = 300;

const failedWith = (line: string): RunOutcome => ({
  kind: 'failed',
  reason: verbatim(line.trim().slice(0, LONGEST_REASON)),
});

/** What our helper prints as a scheduled task: one line of JSON. */
export const helperReportIn = (output: string) => {
  const line = linesOf(output).at(-1);
  return line?.startsWith('{"id"') ? parseState(line) : undefined;
};

/** Undefined where the output does not tell. The panel records no exit status, and calls every run successful. */
export function outcomeOf(output: string): RunOutcome | undefined {
  const report = helperReportIn(output);
  // A site's backup can pack its files and yet fail on a database. Its wording covers a database's own job too.
  const failure =
    report && (report.error ?? siteBackupJob.result.safeParse(report.result).data?.failures[0]?.cause);
  if (failure) return { kind: 'failed', reason: describeFailure(failure, siteBackupJob.errors) };
  if (report?.result !== undefined || report?.inFile) return { kind: 'succeeded' };

  const lines = linesOf(output);
  const panelError = lines.map((line) => PANEL_ERROR.exec(line)?.[1]).find(Boolean);
  if (panelError) return failedWith(panelError);
  // Only the last line counts, since a script can go on after an error.
  const last = lines.at(-1) ?? '';
  if (FATAL_LINE.test(last.slice(0, 2000))) {
    return failedWith(
      (last.includes('thrown in') && lines.find((line) => line.includes('Fatal error'))) || last,
    );
  }
  // Without its start, the part that was cut off could contain an error.
  if (!BACKUP_START.test(lines[0] ?? '')) return undefined;
  return { kind: lines.some((line) => BACKUP_END.test(line)) ? 'succeeded' : 'unfinished' };
}
