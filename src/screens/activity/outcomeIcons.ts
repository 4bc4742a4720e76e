import { outcomeOf } from '../../state/activity/history';
import type { ActivityEntry } from '../../storage/activity';

const icons = {
  done: { icon: 'check-circle-outline', tone: 'good' },
  accepted: { icon: 'send-check-outline', tone: 'second' },
  stopped: { icon: 'stop-circle-outline', tone: 'warning' },
  failed: { icon: 'alert-circle-outline', tone: 'bad' },
  cancelled: { icon: 'cancel', tone: 'muted' },
  unknown: { icon: 'help-circle-outline', tone: 'warning' },
  undone: { icon: 'undo-variant', tone: 'muted' },
} as const;

const doneWithWarnings = { icon: 'alert-outline', tone: 'warning' } as const;

export function iconOf(entry: ActivityEntry) {
  const outcome = outcomeOf(entry);
  return outcome === 'done' && entry.warnings?.length ? doneWithWarnings : icons[outcome];
}
