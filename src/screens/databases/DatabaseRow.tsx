import { memo } from 'react';

import { Button } from '../../components/Button';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { Warning } from '../../components/Warning';
import { accessQuery, backupsQuery, databaseQuery } from '../../state/databases/queries';
import { useDatabaseJobs } from '../../hooks/databases/useDatabaseJobs';
import { useIsChanging } from '../../hooks/panel/useChanges';
import { useFetchAhead } from '../../hooks/panel/useFetchAhead';
import { useText } from '../../locales/useText';
import type { Database } from '../../panel/databases/list';
import { databaseTarget } from '../../state/targets';
import { useServerNavigation } from '../routes';

export const DatabaseRow = memo(function DatabaseRow({ database }: { database: Database }) {
  const { id, name, username, note, backupCount, isRemote } = database;
  const t = useText();
  const navigation = useServerNavigation();
  const { thenOpen } = useFetchAhead();
  const jobs = useDatabaseJobs();
  const isChanging = useIsChanging(databaseTarget(database));
  // The panel's web pages fill the note in with the name.
  const facts = [
    username && t('databases.userNamed', { username }),
    isRemote && t('databases.remote'),
    note !== name && note,
  ];
  const open = () =>
    thenOpen([backupsQuery(database), databaseQuery(database), accessQuery(database)], () =>
      navigation.navigate('DatabaseDetail', { id, name, listed: database }),
    );

  return (
    <Row
      icon="database-outline"
      title={name}
      onPress={open}
      detail={
        <>
          <Text variant="caption" tone="muted" numberOfLines={1}>
            {facts.filter(Boolean).join(' · ')}
          </Text>
          {backupCount === 0 ? (
            <Warning text={t('databases.backups.none')} />
          ) : (
            <Text variant="caption" tone="muted">
              {t('databases.backups.count', { count: backupCount })}
            </Text>
          )}
        </>
      }
      controls={
        <Button
          variant="text"
          label={t('databases.backUp.short')}
          spokenLabel={t('databases.backUp.title', { name })}
          writes
          disabled={isChanging}
          onPress={() => jobs.backUp(database)}
        />
      }
    />
  );
});
