import { t, translate } from '../../locales';
import { matcherFor } from '../../panel/client/search';
import type { ActivityEntry } from '../../storage/activity';
import { joinFacts } from '../../utils/joinFacts';
import { formatNearDay, formatTime } from '../../utils/times';

export type PastChange = ActivityEntry & { serverName: string };

const isSummed = ({ outcome }: ActivityEntry) => outcome === 'done' || outcome === 'stopped';

export function headlineOf(entry: ActivityEntry) {
  const { outcome, title, summary = title } = entry;
  if (outcome === 'failed') return t('activity.couldNot', { title });
  return translate(isSummed(entry) ? summary : title);
}

/** Why it failed, or why its outcome is not known. */
export const causeOf = ({ outcome, summary }: ActivityEntry) =>
  summary && (outcome === 'failed' || outcome === 'unknown') ? translate(summary) : undefined;

export const outcomeOf = ({ outcome, undoneAt }: ActivityEntry) =>
  undoneAt === undefined ? outcome : 'undone';

/** The line under the headline, which already says whether it was done or failed. */
export function factsOf(entry: PastChange) {
  const outcome = outcomeOf(entry);
  const isInHeadline = outcome === 'done' || outcome === 'stopped' || outcome === 'failed';
  const [warning] = entry.warnings ?? [];
  return joinFacts([
    entry.serverName,
    formatTime(entry.startedAt),
    !isInHeadline && t(`activity.outcome.${outcome}`),
    causeOf(entry) ?? (warning && translate(warning)),
  ]);
}

/** The entries that match a search, each day's under its heading. */
export function byDay(entries: PastChange[], search: string): (string | PastChange)[] {
  const matches = matcherFor(search);
  const found = search
    ? entries.filter((entry) => matches(`${translate(entry.title)} ${headlineOf(entry)} ${factsOf(entry)}`))
    : entries;
  const days = found.map(({ startedAt }) => formatNearDay(startedAt));
  return found.flatMap((entry, index) => {
    const day = days[index];
    return day === undefined || day === days[index - 1] ? [entry] : [day, entry];
  });
}
