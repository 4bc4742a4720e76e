import { Card } from '../../components/Card';
import { Fact } from '../../components/Fact';
import { RetryNotice } from '../../components/RetryNotice';
import { Text } from '../../components/Text';
import { usePanelQuery } from '../../hooks/panel/usePanelQuery';
import { storedTaskQuery } from '../../state/tasks/queries';
import { t } from '../../locales';
import { useText } from '../../locales/useText';
import { ALL_TARGETS } from '../../panel/tasks/list';
import type { StoredTask } from '../../panel/tasks/stored';
import { errorMessage } from '../../utils/errorMessage';
import { targetLabel } from './taskAppearance';

function factsOf(task: StoredTask) {
  const { ownBackup: own, body, url, sudoUser, backupTo } = task;
  // Our own backup is a script to the panel, but not one that anybody wants to read.
  const { type, target, copies } = own ? { type: own.kind, target: own.name, copies: own.copies } : task;
  const isBackup = type === 'site' || type === 'database';
  return [
    isBackup
      ? { label: t(`tasks.${type}.label`), value: targetLabel(type, target) }
      : { label: t('tasks.target'), value: target === ALL_TARGETS ? t('tasks.allTargets') : target },
    { label: t('tasks.form.copies'), value: String(copies ?? '') },
    { label: t('tasks.storedIn'), value: isBackup && backupTo !== 'localhost' ? backupTo : '' },
    { label: t('tasks.form.url'), value: url, mono: true },
    { label: t('tasks.runsAs'), value: sudoUser },
    { label: t('tasks.form.script'), value: type === 'script' ? body : '', mono: true },
  ].filter(({ value }) => value !== '');
}

/** What a task does: its script, its URL, or what it backs up. */
export function TaskWork({ taskId }: { taskId: number }) {
  const t = useText();
  const { data: task, error, isPaused, refetch } = usePanelQuery(storedTaskQuery(taskId));

  if (task) {
    const facts = factsOf(task).map((fact) => <Fact key={fact.label} {...fact} />);
    return (
      facts.length > 0 && (
        <Card>
          {facts}
          {task.ownBackup && (
            <Text variant="caption" tone="muted">
              {t('tasks.ownBackup')}
            </Text>
          )}
        </Card>
      )
    );
  }
  return error ? (
    <RetryNotice tone="warning" text={errorMessage(error)} onRetry={refetch} />
  ) : (
    <Card>
      <Text tone="muted">{t(isPaused ? 'common.waitingForLink' : 'common.loading')}</Text>
    </Card>
  );
}
