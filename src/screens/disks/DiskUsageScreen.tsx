import { useState } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/list/EmptyState';
import { Loaded } from '../../components/list/Loaded';
import { RecyclingList } from '../../components/list/RecyclingList';
import { Notice } from '../../components/Notice';
import { OverflowMenu } from '../../components/OverflowMenu';
import { Screen } from '../../components/screen/Screen';
import { useHardwareBack } from '../../components/screen/useHardwareBack';
import { Text } from '../../components/Text';
import { useNow } from '../../components/useNow';
import { useScan } from '../../hooks/disks/useScan';
import { usePanelQuery } from '../../hooks/panel/usePanelQuery';
import { useServer } from '../../hooks/panel/useServer';
import { useFromSnapshot } from '../../hooks/servers/useServers';
import { useText } from '../../locales/useText';
import { isUsedBySystem } from '../../panel/disks/freeing';
import { levelOf, type Measure } from '../../panel/disks/scan';
import { isWithin, parentOf } from '../../panel/files/paths';
import { isCritical } from '../../panel/system/usage';
import { diskSummaryQuery } from '../../state/disks/queries';
import { layout } from '../../styles/layout';
import { TOUCH_TARGET } from '../../styles/tokens';
import { formatBytes } from '../../utils/sizes';
import { formatAgo } from '../../utils/times';
import { Breadcrumbs } from '../files/Breadcrumbs';
import type { ServerScreenProps } from '../routes';
import { DiskCard } from './DiskCard';
import { DiskChips } from './DiskChips';
import { ScanProgress } from './ScanProgress';
import { UsageRow } from './UsageRow';

const measures: Measure[] = ['bytes', 'files'];

export function DiskUsageScreen({ route }: ServerScreenProps<'DiskUsage'>) {
  const mount = route.params?.disk ?? '/';
  const t = useText();
  const now = useNow(30_000);
  const listedDisk = useFromSnapshot(useServer().id, ({ disks }) => disks.find(({ path }) => path === mount));
  const summary = usePanelQuery(diskSummaryQuery(mount));
  const lacksInodes = isCritical(listedDisk?.inodesUsedPct) && !isCritical(listedDisk?.usedPct);
  const [measure, setMeasure] = useState<Measure>(lacksInodes ? 'files' : 'bytes');
  // `top` is the mount, or a folder too small for the disk's scan to list, which the user has had scanned.
  const [{ top, folder }, setPlace] = useState({ top: mount, folder: mount });
  const [ofDisk, ofFolder] = [useScan(mount), useScan(top, Infinity)];
  const { query, counted, cancel } = top === mount ? ofDisk : ofFolder;
  const diskScan = ofDisk.query.data;
  const scan = query.data;
  const level = scan && levelOf(scan, folder, measure);

  const open = (path: string) =>
    setPlace({ top: isWithin(path, top) ? top : mount, folder: isWithin(path, mount) ? path : mount });
  useHardwareBack(folder === mount ? null : () => open(parentOf(folder)));
  const refresh = () => Promise.all([summary.refetch(), query.refetch({ cancelRefetch: false })]);
  const disk = summary.data ? { ...summary.data, path: mount } : listedDisk;
  const expected = diskScan?.entries.find(({ path }) => path === top)?.bytes ?? disk?.usedBytes ?? 0;

  const header = (
    <>
      {folder === mount && <DiskChips mount={mount} />}
      {disk && folder === mount && <DiskCard disk={disk} summary={summary.data} places={diskScan?.places} />}
      {query.isFetching && <ScanProgress counted={counted} expectedBytes={expected} onCancel={cancel} />}
      {scan?.unreadable ? (
        <Notice
          tone="warning"
          text={t('disks.unreadable', { count: scan.unreadable })}
          style={layout.aboveContent}
        />
      ) : null}
      {diskScan && <Breadcrumbs path={folder} onOpen={open} />}
      {!query.isFetching && (
        <Loaded
          query={query}
          skeleton={
            <EmptyState
              icon="harddisk"
              tone="muted"
              title={t('disks.cancelled')}
              action={{ label: t('disks.scanAgain'), variant: 'outlined', onPress: () => void refresh() }}
            />
          }
        >
          {() => null}
        </Loaded>
      )}
    </>
  );

  const footer = level && (level.rest.files > 0 || level.listed.length === 0) && (
    <View style={styles.rest}>
      <Text tone="muted">
        {level.rest.files > 0
          ? t('disks.rest', { count: level.rest.files, size: formatBytes(level.rest.bytes) })
          : t('disks.emptyFolder')}
      </Text>
      {level.rest.files > 0 && folder !== top && (
        <Button
          variant="text"
          label={t('disks.scanFolder')}
          onPress={() => setPlace({ top: folder, folder })}
        />
      )}
    </View>
  );

  return (
    <Screen
      title={t('disks.title')}
      subtitle={scan && t('disks.scanned', { ago: formatAgo(scan.scannedAt, now) })}
      onRefresh={refresh}
      actions={
        <OverflowMenu
          button={{ icon: 'sort', label: t('processes.sortBy') }}
          actions={measures.map((one) => ({
            label: t(`disks.by.${one}`),
            icon: one === measure ? 'radiobox-marked' : 'radiobox-blank',
            onPress: () => setMeasure(one),
          }))}
        />
      }
    >
      <RecyclingList
        key={folder}
        data={level?.listed}
        keyExtractor={({ path }) => path}
        renderItem={({ item }) => (
          <UsageRow
            key={item.path}
            entry={item}
            measure={measure}
            largest={level?.listed[0]?.[measure] ?? 0}
            hasBin={summary.data?.bin.isOn ?? false}
            isProtected={isUsedBySystem(item.path, scan?.programFolders ?? [])}
            onOpen={open}
          />
        )}
        ListHeaderComponent={header}
        ListFooterComponent={footer || null}
        refreshControl={<RefreshControl refreshing={false} onRefresh={() => void refresh()} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ rest: { ...layout.spread, ...layout.margins, minHeight: TOUCH_TARGET } });
