import { EmptyState } from '../../components/list/EmptyState';
import { Loaded } from '../../components/list/Loaded';
import { Screen } from '../../components/screen/Screen';
import { ScrollBody } from '../../components/screen/ScrollBody';
import { useRefresh } from '../../hooks/panel/useRefresh';
import { useTasks } from '../../hooks/tasks/useTasks';
import { useText } from '../../locales/useText';
import { queryKeys } from '../../state/queryKeys';
import { describeServerZone } from '../../utils/times';
import type { ServerScreenProps } from '../routes';
import { TaskDetail } from './TaskDetail';
import { taskAppearance } from './taskAppearance';

export function TaskDetailScreen({ route }: ServerScreenProps<'TaskDetail'>) {
  const t = useText();
  const query = useTasks();
  const refresh = useRefresh(queryKeys.tasks);
  const task = query.data?.tasks.find(({ id }) => id === route.params.taskId);

  return (
    <Screen
      title={task ? taskAppearance(task).type : t('tasks.title')}
      subtitle={query.data && describeServerZone(query.data.zone)}
      onRefresh={refresh}
    >
      <Loaded query={query}>
        {({ zone }) =>
          task ? (
            <ScrollBody onRefresh={refresh}>
              <TaskDetail task={task} zone={zone} />
            </ScrollBody>
          ) : (
            <EmptyState icon="calendar-remove-outline" tone="muted" title={t('tasks.gone')} />
          )
        }
      </Loaded>
    </Screen>
  );
}
