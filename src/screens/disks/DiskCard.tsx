import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { Badge } from '../../components/Badge';
import { Button, type ButtonProps } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon, type IconName } from '../../components/Icon';
import { Meter } from '../../components/Meter';
import { Text } from '../../components/Text';
import { useIsChanging, useStartChange } from '../../hooks/panel/useChanges';
import { useFetchAhead } from '../../hooks/panel/useFetchAhead';
import { useText } from '../../locales/useText';
import type { Place, Scan } from '../../panel/disks/scan';
import type { DiskSummary } from '../../panel/disks/summary';
import type { Disk } from '../../panel/system/status';
import { usageLevelOf } from '../../panel/system/usage';
import { binEmptying } from '../../state/files/recycleBin';
import { backupRowsQuery } from '../../state/disks/queries';
import { layout } from '../../styles/layout';
import { space, TOUCH_TARGET } from '../../styles/tokens';
import { formatBytes, formatPercent } from '../../utils/sizes';
import { useServerNavigation } from '../routes';
import { toneOf, usedOf } from '../servers/readings';

/** Programs always have a few small deleted files open. */
const NOTABLE_BYTES = 50 * 1024 * 1024;
const levelTones = { normal: 'good', high: 'warning', critical: 'bad' } as const;
const placeIcons = { logs: 'text-box-outline', backups: 'archive-outline' } as const;
const placeNames: Place[] = ['logs', 'backups'];

interface LineProps {
  icon: IconName;
  title: string;
  bytes: number;
  note?: string;
  action: ButtonProps;
}

function Line({ icon, title, bytes, note, action }: LineProps) {
  return (
    <View style={styles.line}>
      <Icon name={icon} size={20} />
      <View accessible style={layout.fill}>
        <Text>{`${title} · ${formatBytes(bytes)}`}</Text>
        {note !== undefined && (
          <Text variant="caption" tone="muted">
            {note}
          </Text>
        )}
      </View>
      <Button variant="text" spokenLabel={`${action.label}: ${title}`} {...action} />
    </View>
  );
}

function BinLine({ bin: { bytes, items, databaseBytes } }: Pick<DiskSummary, 'bin'>) {
  const t = useText();
  const start = useStartChange();
  const change = binEmptying();
  const loading = useIsChanging(...change.touches);
  return (
    <Line
      icon="delete-outline"
      title={t('disks.bin')}
      bytes={bytes}
      note={databaseBytes > 0 ? t('disks.binnedDatabases', { size: formatBytes(databaseBytes) }) : undefined}
      action={{
        label: t('disks.empty'),
        writes: true,
        disabled: items === 0,
        loading,
        onPress: () => void start(change),
      }}
    />
  );
}

interface Props {
  disk: Disk;
  summary?: DiskSummary;
  places?: Scan['places'];
}

/** How full the disk is, and the usual ways to free space. */
export function DiskCard({ disk, summary, places }: Props) {
  const t = useText();
  const navigation = useServerNavigation();
  const { thenOpen } = useFetchAhead();
  const { usedBytes, totalBytes, usedPct, inodesUsedPct = 0 } = disk;
  const inodeLevel = usageLevelOf(inodesUsedPct);
  const review = (place: Place) =>
    thenOpen(place === 'backups' ? [backupRowsQuery] : [], () =>
      navigation.navigate('DiskReview', { disk: disk.path, place }),
    );

  return (
    <Card flush style={layout.aboveContent}>
      <View style={styles.figures}>
        <View style={layout.spread}>
          <Text variant="headline" mono strong maxFontSizeMultiplier={1.2}>
            {usedOf(usedBytes, totalBytes)}
          </Text>
          <Badge label={formatPercent(usedPct)} tone={levelTones[usageLevelOf(usedPct)]} />
        </View>
        <Meter percent={usedPct} tone={toneOf(usedPct, true)} />
        <View style={layout.spread}>
          <Text variant="caption" tone="muted">
            {summary && t('disks.free', { size: formatBytes(summary.freeBytes) })}
          </Text>
          <Text variant="caption" tone={inodeLevel === 'normal' ? 'muted' : levelTones[inodeLevel]}>
            {t('disks.inodes', { percent: formatPercent(inodesUsedPct) })}
          </Text>
        </View>
      </View>
      {(summary ?? places) && <Divider />}
      {summary && <BinLine bin={summary.bin} />}
      {placeNames.map(
        (place) =>
          places?.[place] && (
            <Line
              key={place}
              icon={placeIcons[place]}
              title={t(`disks.${place}.title`)}
              bytes={places[place].bytes}
              action={{
                label: t('alerts.review'),
                onPress: () => review(place),
              }}
            />
          ),
      )}
      {summary && summary.held.bytes > NOTABLE_BYTES && (
        <Line
          icon="file-hidden"
          title={t('disks.held')}
          bytes={summary.held.bytes}
          note={t('disks.heldBy', { program: summary.held.program })}
          action={{ label: t('alerts.review'), onPress: () => navigation.navigate('Applications') }}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  figures: { gap: space.sm, padding: space.lg, paddingBottom: space.md },
  line: {
    ...layout.row,
    gap: space.md,
    minHeight: TOUCH_TARGET,
    paddingLeft: space.lg,
    paddingRight: space.xs,
    paddingVertical: 2,
  },
});
