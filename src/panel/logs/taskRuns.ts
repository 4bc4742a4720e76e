import { t, translate } from '../../locales';
import type { ServerClock } from '../system/clock';
import type { ParsedEntry, RunOutcome } from './entry';
import { helperReportIn, outcomeOf } from './runOutcome';

/** The panel ends each run with this, whether or not the script failed, so only its time is kept. */
const RUN_END = /★\[([\d-]{10} [\d:]{8})\] Successful$/m;
/** aaPanel's backups have no such ending, and start with a banner instead. */
const BACKUP_START = /^(?=(?:★|\|-)(?:start backup|开始备份)\[)/im;
const BANNER_TIME = /^(?:★|☆|\|-)[^[\n]*\[([\d-]{10} [\d:]{8})\]$/gm;
/** The rule before an ending joins the last line of output that has no line break. */
const RULES = /^(?:={76,}|\|?-{76,})$\n?|-{76}$/gm;

const withoutRules = (output: string) => output.replace(RULES, '').replace(/^\n+/, '').trimEnd();
const lastBannerTime = (output: string) => [...output.matchAll(BANNER_TIME)].at(-1)?.[1];

function summaryOf(output: string, outcome?: RunOutcome) {
  if (outcome && helperReportIn(output))
    return outcome.kind === 'failed' ? translate(outcome.reason) : t('tasks.outcome.backedUp');
  return output.replace(BANNER_TIME, '').replace(/^\|-/gm, '').trim() || output;
}

/** One entry for each run, at the time when it ended. */
export function parseTaskLog(log: string, clock: ServerClock): ParsedEntry[] {
  const outputsAndEndTimes = log.split(RUN_END);
  return outputsAndEndTimes.flatMap((output, index) => {
    if (index % 2 === 1) return [];
    const endTime = outputsAndEndTimes[index + 1];
    const runs = output.split(BACKUP_START).map(withoutRules).filter(Boolean);
    if (endTime && runs.length === 0) runs.push('');
    return runs.map((text, place) => {
      const localTime = (place === runs.length - 1 ? endTime : undefined) ?? lastBannerTime(text);
      const outcome = outcomeOf(text);
      return { time: clock.parse(localTime ?? ''), text, summary: summaryOf(text, outcome), outcome };
    });
  });
}
