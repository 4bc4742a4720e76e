import { useMemo } from 'react';

import { List } from '../../components/list/List';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/screen/Screen';
import { useScan } from '../../hooks/disks/useScan';
import { useLocalPages } from '../../hooks/panel/useLocalPages';
import { usePanelQuery } from '../../hooks/panel/usePanelQuery';
import { useText } from '../../locales/useText';
import { isLog } from '../../panel/disks/freeing';
import { reviewBackups, reviewLogs, type ReviewedFile } from '../../panel/disks/review';
import { backupFileDeletion, entryDeletion, logEmptying } from '../../state/disks/changes';
import { backupRowsQuery } from '../../state/disks/queries';
import { layout } from '../../styles/layout';
import { formatBytes } from '../../utils/sizes';
import type { ServerScreenProps } from '../routes';
import { ReviewRow } from './ReviewRow';

function LogRow({ entry }: ReviewedFile) {
  const t = useText();
  const canEmpty = isLog(entry.path);
  return (
    <ReviewRow
      entry={entry}
      icon="text-box-outline"
      action={t(canEmpty ? 'disks.empty' : 'common.delete')}
      change={canEmpty ? logEmptying(entry) : entryDeletion(entry, false)}
    />
  );
}

function BackupRow(file: ReviewedFile) {
  const t = useText();
  const warning = file.isNewest ? t('disks.backups.newest') : undefined;
  return (
    <ReviewRow
      entry={file.entry}
      icon="archive-outline"
      action={t('common.delete')}
      change={backupFileDeletion(file)}
      warning={warning}
    />
  );
}

export function DiskReviewScreen({ route }: ServerScreenProps<'DiskReview'>) {
  const { disk, place } = route.params;
  const t = useText();
  const { query } = useScan(disk, Infinity);
  const backupRows = usePanelQuery(backupRowsQuery, { enabled: place === 'backups' });
  const [scan, rows] = [query.data, backupRows.data];
  const files = useMemo(
    () => scan && (place === 'logs' ? reviewLogs(scan) : rows && reviewBackups(scan, rows)),
    [scan, rows, place],
  );
  const listing = useLocalPages(place === 'backups' && scan ? backupRows : query, files);
  const total = scan?.places[place];
  const FileRow = place === 'logs' ? LogRow : BackupRow;

  return (
    <Screen
      title={t(`disks.${place}.title`)}
      subtitle={total && formatBytes(total.bytes)}
      onRefresh={query.refetch}
    >
      <List
        query={listing}
        header={
          files?.length ? <Notice text={t(`disks.${place}.hint`)} style={layout.aboveContent} /> : undefined
        }
        keyOf={({ entry }) => entry.path}
        renderRow={(file) => <FileRow {...file} />}
        empty={{ icon: 'check-circle-outline', title: t(`disks.${place}.none`) }}
      />
    </Screen>
  );
}
