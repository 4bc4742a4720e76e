import { msg, t, verbatim } from '../../../locales';
import { PanelError } from '../../client/errors';
import type { Changed } from '../../client/writeAndVerify';
import { reached, wasInterrupted, type JobReport } from '../jobReport';
import type { RestoreCheckpoint, RestoreWay, ServerSource } from './request';

export interface Restored extends Changed {
  undo?: ServerSource;
}

/** A restore that failed, and what can be done about it. */
export class RestoreFailure extends PanelError {
  constructor(
    message: string,
    readonly remedy: { undo?: ServerSource; retry?: Exclude<RestoreWay, 'safe'> },
  ) {
    super('failed', verbatim(message));
  }
}

export const unchanged = (
  { database }: RestoreCheckpoint,
  cause: string,
  retry?: RestoreFailure['remedy']['retry'],
) => new RestoreFailure(t('databases.restore.unchanged', { name: database.name, cause }).trim(), { retry });

export const halfDone = ({ database, undo }: RestoreCheckpoint, cause: string) =>
  new RestoreFailure(t('databases.restore.halfDone', { name: database.name, cause }).trim(), { undo });

export const cannotTell = ({ database }: RestoreCheckpoint) =>
  new PanelError('unknown', msg('databases.restore.cannotTell', { name: database.name }));

export const failedItsCheck = (report: JobReport) => report.step === 'check' && !wasInterrupted(report);

export function flawOfFile({ file, sqlFiles, errors }: JobReport) {
  if (sqlFiles !== undefined) return t('databases.restore.cause.sqlFiles', { found: sqlFiles });
  if (file?.namesDatabase) return t('databases.restore.cause.namesDatabase');
  const isMissing = errors.some((error) => error.endsWith('No such file or directory'));
  return t(`databases.restore.cause.${isMissing ? 'missing' : 'damaged'}`);
}

function stoppedEarly(checkpoint: RestoreCheckpoint, report: JobReport) {
  const error = report.errors.at(-1) ?? '';
  if (wasInterrupted(report)) return unchanged(checkpoint, t('databases.restore.cause.interrupted'));
  switch (report.step) {
    case 'lock':
      return unchanged(checkpoint, error || t('databases.restore.cause.locked'));
    case 'check':
      return unchanged(checkpoint, flawOfFile(report));
    case 'connect':
      return unchanged(checkpoint, t('databases.restore.cause.connect', { error }), 'panel');
    case 'safety':
    case 'keep-triggers':
      return unchanged(checkpoint, t('databases.restore.cause.safety', { error }), 'withoutSafety');
    default:
      return unchanged(checkpoint, error);
  }
}

/** What the job's output means. Throws unless the database was restored. */
export function outcomeOf(checkpoint: RestoreCheckpoint, report: JobReport | null): Restored {
  if (!report) throw unchanged(checkpoint, t('databases.restore.cause.notStarted'));
  if (!reached(report, 'import')) throw stoppedEarly(checkpoint, report);
  if (wasInterrupted(report)) throw halfDone(checkpoint, t('databases.restore.cause.interrupted'));
  const { exit, errors, triggers, file } = report;
  if (exit !== 0 && exit !== 2)
    throw halfDone(checkpoint, errors.find((line) => /ERROR/.test(line)) ?? errors.at(-1) ?? '');

  const warnings = [
    triggers.length > 0 &&
      msg('databases.restore.keptTriggers', { count: triggers.length, names: triggers.join(', ') }),
    exit === 2 && msg('databases.restore.lostTrigger', { error: errors.at(-1) ?? '' }),
    exit === 2 && checkpoint.undo !== undefined && msg('databases.restore.safetyCopyHasIt'),
    !file?.isComplete && msg('databases.restore.noLastLine'),
  ];
  return { verified: true, undo: checkpoint.undo, warnings: warnings.filter((warning) => warning !== false) };
}
