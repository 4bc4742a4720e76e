import { ActionMenu } from '../../components/ActionMenu';
import { Fab } from '../../components/Fab';
import { IconButton } from '../../components/IconButton';
import { List } from '../../components/list/List';
import { Row } from '../../components/Row';
import { Screen } from '../../components/screen/Screen';
import { Text } from '../../components/Text';
import { useServices } from '../../hooks/app/useRuntime';
import { fileDownload } from '../../hooks/files/download';
import { useIsChanging, useStartChange } from '../../hooks/panel/useChanges';
import { useLocalPages } from '../../hooks/panel/useLocalPages';
import { usePanelQuery } from '../../hooks/panel/usePanelQuery';
import { siteBackup, siteBackupDeletion, siteBackupTarget } from '../../hooks/sites/backupChanges';
import { siteBackupsQuery } from '../../hooks/sites/queries';
import { useText } from '../../locales/useText';
import type { BackupRow } from '../../panel/backups/backupRows';
import { parentOf } from '../../panel/files/paths';
import { formatBytes } from '../../utils/sizes';
import { formatWhen } from '../../utils/times';
import { useServerNavigation, type ServerScreenProps } from '../routes';

export function SiteBackupsScreen({ route }: ServerScreenProps<'SiteBackups'>) {
  const { site } = route.params;
  const t = useText();
  const navigation = useServerNavigation();
  const start = useStartChange();
  const { files } = useServices();
  const backups = usePanelQuery(siteBackupsQuery(site));
  const listing = useLocalPages(backups, backups.data);

  const backUp = {
    label: t('sites.backups.now'),
    writes: true,
    disabled: useIsChanging(siteBackupTarget(site)),
    onPress: () => start(siteBackup(site)),
  };
  const schedule = () => navigation.navigate('TaskForm', { backup: { type: 'site', target: site.name } });

  function renderRow(backup: BackupRow) {
    const { path, fileName, isMissing: disabled } = backup;
    const size = disabled ? t('sites.backups.notOnServer') : formatBytes(backup.sizeBytes);
    return (
      <Row
        icon={disabled ? 'archive-off-outline' : 'archive-outline'}
        iconTone={disabled ? 'muted' : undefined}
        title={[formatWhen(backup.madeAt), backup.note].filter(Boolean).join(' · ')}
        detail={
          <Text oneLine variant="caption" tone="muted">
            {`${size} · ${fileName}`}
          </Text>
        }
        controls={
          <ActionMenu
            name={fileName}
            actions={[
              {
                label: t('common.download'),
                icon: 'download',
                disabled,
                writes: true,
                onPress: () => start(fileDownload(files, path)),
              },
              {
                label: t('sites.backups.showInFiles'),
                icon: 'folder-open-outline',
                disabled,
                onPress: () => navigation.navigate('Files', { path: parentOf(path) }),
              },
              {
                label: t('common.delete'),
                icon: 'trash-can-outline',
                destructive: true,
                writes: true,
                onPress: () => start(siteBackupDeletion(site, backup)),
              },
            ]}
          />
        }
      />
    );
  }

  return (
    <Screen
      title={t('sites.backups.title')}
      subtitle={site.label}
      onRefresh={backups.refetch}
      actions={
        <IconButton writes icon="calendar-plus" label={t('sites.backups.schedule')} onPress={schedule} />
      }
      fab={!!backups.data?.length && <Fab {...backUp} icon="archive-plus-outline" showsLabel />}
    >
      <List
        query={listing}
        keyOf={({ id }) => id}
        renderRow={renderRow}
        empty={{
          icon: 'archive-outline',
          title: t('sites.backups.empty'),
          message: t('sites.backups.emptyHint'),
          action: backUp,
        }}
      />
    </Screen>
  );
}
