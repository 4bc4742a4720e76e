import { List } from '../../components/list/List';
import { Screen } from '../../components/screen/Screen';
import { useApplications } from '../../hooks/applications/useApplications';
import { useLocalPages } from '../../hooks/panel/useLocalPages';
import { useRefresh } from '../../hooks/panel/useRefresh';
import { useText } from '../../locales/useText';
import { queryKeys } from '../../state/queryKeys';
import { ApplicationRow } from './ApplicationRow';

export function ApplicationsScreen() {
  const t = useText();
  const applications = useApplications();
  const refresh = useRefresh(queryKeys.applications);
  const pages = useLocalPages({ ...applications, refetch: refresh }, applications.data);

  return (
    <Screen
      title={t('applications.title')}
      subtitle={applications.data && t('applications.count', { count: applications.data.length })}
      onRefresh={refresh}
    >
      <List
        query={pages}
        keyOf={({ id }) => id}
        renderRow={(application) => <ApplicationRow application={application} />}
        empty={{ icon: 'apps', title: t('applications.empty'), message: t('applications.emptyHint') }}
      />
    </Screen>
  );
}
