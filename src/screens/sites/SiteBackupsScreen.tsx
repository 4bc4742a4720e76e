import { Fab } from '../../components/Fab';
import { IconButton } from '../../components/IconButton';
import { List } from '../../components/list/List';
import { Screen } from '../../components/screen/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { useIsChanging, useStartChange } from '../../hooks/panel/useChanges';
import { useLocalPages } from '../../hooks/panel/useLocalPages';
import { usePanelQuery } from '../../hooks/panel/usePanelQuery';
import { useServerClock } from '../../hooks/panel/useServerClock';
import { siteBackup, siteBackupDeletion } from '../../state/sites/backupChanges';
import { siteBackupsQuery } from '../../state/sites/queries';
import { useText } from '../../locales/useText';
import type { BackupRow } from '../../panel/backups/backupRows';
import { siteBackupTarget } from '../../state/targets';
import { describeServerZone, formatWhen } from '../../utils/times';
import { useServerNavigation, type ServerScreenProps } from '../routes';
import { BackupFileRow } from '../shared/BackupFileRow';

export function SiteBackupsScreen({ route }: ServerScreenProps<'SiteBackups'>) {
  const { site } = route.params;
  const t = useText();
  const navigation = useServerNavigation();
  const start = useStartChange();
  const zone = useServerClock()?.zone;
  const backups = usePanelQuery(siteBackupsQuery(site));
  const listing = useLocalPages(backups, backups.data);
  const count = backups.data?.length ?? 0;
  const heading = [t('sites.backups.count', { count }), zone && describeServerZone(zone)];

  const backUp = {
    label: t('sites.backups.now'),
    writes: true,
    disabled: useIsChanging(siteBackupTarget(site)),
    onPress: () => start(siteBackup(site)),
  };
  const schedule = () => navigation.navigate('TaskForm', { backup: { type: 'site', target: site.name } });

  const renderRow = (backup: BackupRow) => (
    <BackupFileRow
      backup={backup}
      title={formatWhen(backup.madeAt, zone)}
      name={backup.fileName}
      deletion={{ onPress: () => start(siteBackupDeletion(site, backup)) }}
    />
  );

  return (
    <Screen
      title={t('sites.backups.title')}
      subtitle={site.label}
      onRefresh={backups.refetch}
      actions={
        <IconButton writes icon="calendar-plus" label={t('sites.backups.schedule')} onPress={schedule} />
      }
      fab={count > 0 && <Fab {...backUp} icon="archive-plus-outline" showsLabel />}
    >
      <List
        query={listing}
        keyOf={({ id }) => id}
        header={count > 0 ? <SectionTitle>{heading.filter(Boolean).join(' · ')}</SectionTitle> : undefined}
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
