import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { useDialog } from '../../components/DialogHost';
import { Fact } from '../../components/Fact';
import { Text } from '../../components/Text';
import { Warning } from '../../components/Warning';
import { useIsChanging } from '../../hooks/panel/useChanges';
import { usePanelQuery } from '../../hooks/panel/usePanelQuery';
import { useText } from '../../locales/useText';
import type { Database } from '../../panel/databases/list';
import { ANYWHERE } from '../../panel/databases/rules';
import { databaseBackup } from '../../state/databases/backup';
import { accessQuery } from '../../state/databases/queries';
import { databaseTarget } from '../../state/targets';
import { layout } from '../../styles/layout';
import { errorMessage } from '../../utils/errorMessage';
import { formatBytes } from '../../utils/sizes';
import { BackupCard } from '../backups/BackupCard';
import { useServerNavigation } from '../routes';
import { ConnectionDetailsDialog } from './ConnectionDetailsDialog';

/** A longer name is cut in the header. */
const LONGEST_TITLE = 20;

export function DatabaseCard({ database, sizeBytes }: { database: Database; sizeBytes: number | undefined }) {
  const { id, name, username, note, isRemote } = database;
  const t = useText();
  const dialog = useDialog();
  const navigation = useServerNavigation();
  const isChanging = useIsChanging(databaseTarget(database));
  const access = usePanelQuery(accessQuery(database));
  const hosts = access.data?.hosts.map((host) => (host === ANYWHERE ? t('databases.access.anywhere') : host));

  return (
    <BackupCard
      facts={[
        { label: t('databases.user'), value: username },
        { label: t('databases.access.short'), value: hosts?.join('\n') },
        { label: t('databases.size'), value: sizeBytes === undefined ? undefined : formatBytes(sizeBytes) },
      ]}
      remarks={
        <>
          {name.length > LONGEST_TITLE && <Fact mono label={t('databases.create.name')} value={name} />}
          {note !== '' && note !== name && <Text tone="muted">{note}</Text>}
          {isRemote && <Warning icon="lan-connect" tone="muted" text={t('databases.remoteHint')} />}
          {access.error && !access.data && <Warning text={errorMessage(access.error)} />}
        </>
      }
      backup={databaseBackup(database)}
    >
      <View style={[layout.wrap, styles.pair]}>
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
          needsHelper
          disabled={isChanging}
          onPress={() => navigation.navigate('DatabaseImport', { id, name })}
          style={styles.half}
        />
      </View>
    </BackupCard>
  );
}

const styles = StyleSheet.create({
  pair: { flexGrow: 1, flexShrink: 1, flexBasis: 320 },
  half: { flexGrow: 1, minWidth: '45%' },
});
