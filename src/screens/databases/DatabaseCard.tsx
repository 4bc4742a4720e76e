import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { useDialog } from '../../components/DialogHost';
import { Fact } from '../../components/Fact';
import { Text } from '../../components/Text';
import { Warning } from '../../components/Warning';
import type { Database } from '../../panel/databases/list';
import { accessQuery } from '../../state/databases/queries';
import { useBackupTask } from '../../hooks/databases/useBackupTask';
import { useDatabaseJobs } from '../../hooks/databases/useDatabaseJobs';
import { useIsChanging } from '../../hooks/panel/useChanges';
import { usePanelQuery } from '../../hooks/panel/usePanelQuery';
import { useText } from '../../locales/useText';
import { ANYWHERE } from '../../panel/databases/rules';
import { databaseTarget } from '../../state/targets';
import { layout } from '../../styles/layout';
import { space } from '../../styles/tokens';
import { errorMessage } from '../../utils/errorMessage';
import { ConnectionDetailsDialog } from './ConnectionDetailsDialog';

const NOT_KNOWN = '–';
/** A longer name is cut in the header. */
const LONGEST_TITLE = 20;

export function DatabaseCard({ database }: { database: Database }) {
  const { name, username, note, isRemote } = database;
  const t = useText();
  const dialog = useDialog();
  const jobs = useDatabaseJobs();
  const isChanging = useIsChanging(databaseTarget(database));
  const access = usePanelQuery(accessQuery(database));
  const { task, timing, isKnown } = useBackupTask(name);

  const hosts = access.data?.hosts.map((host) => (host === ANYWHERE ? t('databases.access.anywhere') : host));
  const facts = [
    { label: t('databases.user'), value: username || NOT_KNOWN },
    { label: t('databases.access.short'), value: hosts?.join('\n') ?? NOT_KNOWN },
    {
      label: t('databases.schedule.short'),
      value: task?.enabled ? timing : isKnown ? t('databases.schedule.off') : NOT_KNOWN,
    },
  ];

  return (
    <Card style={layout.margins}>
      {name.length > LONGEST_TITLE && <Fact mono label={t('databases.create.name')} value={name} />}
      <View style={styles.facts}>
        {facts.map((fact) => (
          <Fact key={fact.label} {...fact} />
        ))}
      </View>
      {note !== '' && note !== name && <Text tone="muted">{note}</Text>}
      {isRemote && <Warning icon="lan-connect" tone="muted" text={t('databases.remoteHint')} />}
      {access.error && !access.data && <Warning text={errorMessage(access.error)} />}
      <Button
        icon="database-arrow-down-outline"
        label={t('databases.backUp.action')}
        writes
        disabled={isChanging}
        onPress={() => jobs.backUp(database)}
      />
      <View style={layout.wrap}>
        <Button
          variant="outlined"
          icon="key-outline"
          label={t('common.password')}
          onPress={() => dialog.open(<ConnectionDetailsDialog database={database} />)}
          style={styles.half}
        />
        <Button
          variant="outlined"
          icon="tray-arrow-up"
          label={t('databases.import.action')}
          writes
          disabled={isChanging}
          onPress={() => jobs.importFile(database)}
          style={styles.half}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.lg,
    rowGap: space.sm,
  },
  half: { flexGrow: 1, minWidth: '45%' },
});
