import { msg, translate } from '../locales';
import { hasCode, PanelError, reasonOf } from '../panel/client/errors';
import type { Changed } from '../panel/client/writeAndVerify';
import type { ActivityEntry } from '../storage/activity';
import type { Change, ChangeResult } from './change';
import type { Toast } from './toasts';

export type Report = Pick<ActivityEntry, 'outcome' | 'summary' | 'warnings' | 'details' | 'keptFile'>;

/** How a change ended, in the words that both its toast and Activity use. */
export function reportOf<Result extends Changed>(
  change: Change<Result>,
  outcome: ChangeResult<Result>,
): Report {
  if (outcome.kind === 'skipped') return { outcome: 'cancelled', summary: undefined };
  if (outcome.kind === 'failed') {
    const { error } = outcome;
    const details = error instanceof PanelError ? error.details : undefined;
    return { outcome: hasCode(error, 'unknown') ? 'unknown' : 'failed', summary: reasonOf(error), details };
  }
  const { verified, stopped, warnings, details, keptFile } = outcome.result;
  const facts = { warnings, details, keptFile };
  if (!verified && !stopped) {
    return { outcome: 'accepted', summary: msg('changes.accepted', { title: change.title }), ...facts };
  }
  return { outcome: stopped ? 'stopped' : 'done', summary: change.done(outcome.result), ...facts };
}

export function toastOf({
  outcome,
  summary,
  warnings = [],
}: Report): Pick<Toast, 'text' | 'isError' | 'isWarning'> {
  return {
    text: [...(summary ? [summary] : []), ...warnings].map(translate).join('\n'),
    isError: outcome === 'failed' || outcome === 'unknown',
    isWarning: warnings.length > 0,
  };
}
