import { List } from '../../components/list/List';
import { Screen } from '../../components/screen/Screen';
import { useBackupList } from '../../hooks/backups/useBackupList';
import { usePanelQuery } from '../../hooks/panel/usePanelQuery';
import { useRefresh } from '../../hooks/panel/useRefresh';
import { useServerClock } from '../../hooks/panel/useServerClock';
import { useText } from '../../locales/useText';
import { siteOwner } from '../../panel/backups/owner';
import type { Site } from '../../panel/sites/sites';
import { siteBackupsQuery, siteCopiesQuery, siteSizeQuery } from '../../state/backups/queries';
import { siteBackup } from '../../state/backups/siteBackup';
import { allDatabasesQuery } from '../../state/databases/queries';
import { queryKeys } from '../../state/queryKeys';
import { MINUTE_MS } from '../../utils/durations';
import { formatBytes } from '../../utils/sizes';
import { describeServerZone } from '../../utils/times';
import type { ServerScreenProps } from '../routes';
import { BackupCard } from './BackupCard';
import { BackupsHeading } from './BackupsHeading';
import { FaultNotice } from './FaultNotice';
import { ScheduleSwitch } from './ScheduleSwitch';
import { SiteBackupRow } from './SiteBackupRow';

function SiteFacts({ site }: { site: Site }) {
  const t = useText();
  const databases = usePanelQuery(allDatabasesQuery).data?.filter(({ siteId }) => siteId === site.id);
  const space = usePanelQuery(siteSizeQuery(site), { staleTime: MINUTE_MS }).data;
  const names = databases?.map(({ name }) => name).join(', ');
  const size = space && (space.sizeBytes === null ? t('backups.site.noRoot') : formatBytes(space.sizeBytes));

  return (
    <>
      <BackupCard
        facts={[
          { label: t('backups.site.files'), value: size },
          { label: t('backups.site.database'), value: names === '' ? t('backups.site.noDatabase') : names },
          { label: t('backups.site.freeSpace'), value: space && formatBytes(space.freeBytes) },
        ]}
        backup={siteBackup({ site, databases: databases ?? [] })}
      />
      <ScheduleSwitch
        owner={siteOwner(site)}
        loss={names ? t('backups.loss.database', { names }) : undefined}
      />
      <FaultNotice owner={siteOwner(site)} />
    </>
  );
}

export function SiteBackupsScreen({ route }: ServerScreenProps<'SiteBackups'>) {
  const { site } = route.params;
  const t = useText();
  const zone = useServerClock()?.zone;
  const { listing, ...counts } = useBackupList(siteBackupsQuery(site), siteCopiesQuery(site));
  const refresh = useRefresh(queryKeys.backups, queryKeys.databases, queryKeys.tasks);

  return (
    <Screen title={t('backups.title')} subtitle={site.label} onRefresh={refresh}>
      <List
        query={{ ...listing, refetch: refresh }}
        keyOf={({ path }) => path}
        header={
          <>
            <SiteFacts site={site} />
            <BackupsHeading {...counts} clock={zone && describeServerZone(zone)} />
          </>
        }
        renderRow={(backup) => <SiteBackupRow site={site} backup={backup} zone={zone} />}
        empty={{ icon: 'archive-outline', title: t('backups.empty'), message: t('backups.site.emptyHint') }}
      />
    </Screen>
  );
}
