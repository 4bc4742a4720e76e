import { Text } from '../../components/Text';
import { Warning } from '../../components/Warning';
import { useLastOutcome } from '../../hooks/tasks/useLastOutcome';
import { useText } from '../../locales/useText';
import type { Task } from '../../panel/tasks/list';

const appearances = {
  succeeded: { icon: 'check-circle-outline', tone: 'good' },
  failed: { icon: 'alert-circle-outline', tone: 'bad' },
  unfinished: { icon: 'progress-clock', tone: 'warning' },
  unchecked: { icon: 'help-circle-outline', tone: 'muted' },
} as const;

/** How the last run ended. With `explains`, it also says when nothing tells. */
export function LastOutcome({ task, explains }: { task: Task; explains?: boolean }) {
  const t = useText();
  const outcome = useLastOutcome(task);
  if (outcome === null && explains) {
    return (
      <Text variant="caption" tone="muted">
        {t('tasks.outcome.unknown')}
      </Text>
    );
  }
  if (!outcome) return null;
  const text =
    outcome.kind === 'failed'
      ? t('tasks.outcome.withReason', { reason: outcome.reason })
      : t(`tasks.outcome.${outcome.kind}`);
  return <Warning {...appearances[outcome.kind]} text={text} />;
}
