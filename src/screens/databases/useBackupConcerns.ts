import { allDatabasesQuery } from '../../state/databases/queries';
import { useConcernQuery } from '../../hooks/overview/useConcerns';
import { t } from '../../locales';
import type { Concern } from '../overview/concern';
import { useServerNavigation } from '../routes';

/** More than this are one row, so that they cannot crowd out everything else. */
const MOST_NAMED = 3;
const look = { icon: 'database-alert-outline', iconTone: 'warning' } as const;

export function useBackupConcerns(isDue: boolean): Concern[] | undefined {
  const navigation = useServerNavigation();
  const unprotected = useConcernQuery(allDatabasesQuery, isDue)?.filter(
    ({ backupCount }) => backupCount === 0,
  );
  const total = unprotected?.length ?? 0;

  if (total > MOST_NAMED) {
    const title = t('databases.backups.manyConcerns', { total });
    return [
      { ...look, subject: '*', state: String(total), title, onPress: () => navigation.navigate('Databases') },
    ];
  }
  return unprotected?.map(({ id, name }) => ({
    ...look,
    subject: name,
    state: 'no-backup',
    title: t('databases.backups.concern', { name }),
    onPress: () => navigation.navigate('DatabaseDetail', { id, name }),
  }));
}
