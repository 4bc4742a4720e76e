import { allDatabasesQuery } from '../../hooks/databases/queries';
import { useConcernQuery } from '../../hooks/overview/useConcerns';
import { t } from '../../locales';
import type { Concern } from '../overview/concern';
import { useServerNavigation } from '../routes';

export function useBackupConcerns(isDue: boolean): Concern[] | undefined {
  const navigation = useServerNavigation();
  return useConcernQuery(allDatabasesQuery, isDue)
    ?.filter(({ backupCount }) => backupCount === 0)
    .map(({ id, name }) => ({
      subject: name,
      state: 'no-backup',
      icon: 'database-alert-outline',
      iconTone: 'warning',
      title: t('databases.backups.concern', { name }),
      onPress: () => navigation.navigate('DatabaseDetail', { id, name }),
    }));
}
