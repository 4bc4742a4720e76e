import { EmptyState } from '../../components/list/EmptyState';
import { Loaded } from '../../components/list/Loaded';
import { Screen } from '../../components/screen/Screen';
import { ScrollBody } from '../../components/screen/ScrollBody';
import { useTasks } from '../../hooks/tasks/useTasks';
import { useText } from '../../locales/useText';
import { describeServerZone } from '../../utils/times';
import type { ServerScreenProps } from '../routes';
import { TaskDetail } from './TaskDetail';
import { taskAppearance } from './taskAppearance';

export function TaskDetailScreen({ route }: ServerScreenProps<'TaskDetail'>) {
  const t = useText();
  const query = useTasks();
  const task = query.data?.tasks.find(({ id }) => id === route.params.taskId);

  return (
    <Screen
      title={task ? taskAppearance(task).type : t('tasks.title')}
      subtitle={query.data && describeServerZone(query.data.zone)}
      onRefresh={query.refetch}
    >
      <Loaded query={query}>
        {({ zone }) =>
          task ? (
            <ScrollBody onRefresh={query.refetch}>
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
