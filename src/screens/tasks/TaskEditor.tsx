import { useState } from 'react';

import { EmptyState } from '../../components/list/EmptyState';
import { Loaded } from '../../components/list/Loaded';
import { Screen } from '../../components/screen/Screen';
import { useIsChanging, useStartChange } from '../../hooks/panel/useChanges';
import { usePanelQuery } from '../../hooks/panel/usePanelQuery';
import { useServer } from '../../hooks/panel/useServer';
import { taskTarget } from '../../state/targets';
import { taskSwitch } from '../../state/tasks/changes';
import { taskToEditQuery } from '../../state/tasks/queries';
import { useText } from '../../locales/useText';
import { obstacleToEditing } from '../../panel/tasks/save';
import type { StoredTask } from '../../panel/tasks/stored';
import { storedTaskFields } from './taskFields';
import { TaskForm } from './TaskForm';

/** Reads a task, then shows its form or why it has none. */
export function TaskEditor({ taskId }: { taskId: number }) {
  const t = useText();
  const { edition } = useServer();
  const start = useStartChange();
  const isChanging = useIsChanging(taskTarget({ id: taskId }));
  // Once the form is up, no later read may take it away with what was typed.
  const [opened, setOpened] = useState<StoredTask>();
  const query = usePanelQuery(taskToEditQuery(taskId), { gcTime: 0, enabled: !opened });
  const obstacle = query.data && obstacleToEditing(query.data, edition);
  if (!opened && obstacle === null) setOpened(query.data);

  if (opened) return <TaskForm task={opened} defaults={storedTaskFields(opened)} />;
  const enable = (task: StoredTask) => ({
    label: t('tasks.enable.action'),
    writes: true,
    loading: isChanging,
    onPress: () => start(taskSwitch(task, true)),
  });
  return (
    <Screen isForm title={t('tasks.edit.action')}>
      <Loaded query={query}>
        {(task) =>
          obstacle && (
            <EmptyState
              icon="pencil-off-outline"
              tone="muted"
              title={t('tasks.notEditable.title')}
              message={t(`tasks.notEditable.${obstacle}`)}
              action={obstacle === 'disabled' ? enable(task) : undefined}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
