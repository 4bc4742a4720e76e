import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Gauge } from '../../components/Gauge';
import { useScreenWidth } from '../../components/screen/useScreenWidth';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useText } from '../../locales/useText';
import type { Snapshot } from '../../panel/system/status';
import { layout } from '../../styles/layout';
import { space } from '../../styles/tokens';
import { useServerNavigation } from '../routes';
import { readingsOf, toneOf, usedOf } from '../servers/readings';

const MB = 1024 * 1024;
const ONE_ROW_WIDTH = 640;

export function GaugeGrid({ snapshot, isLive }: { snapshot: Snapshot; isLive: boolean }) {
  const t = useText();
  const navigation = useServerNavigation();
  const fitsOneRow = useScreenWidth() >= ONE_ROW_WIDTH;
  const { cpuCores, memUsedMB, memTotalMB, load5, load15 } = snapshot;
  const [disk] = snapshot.disks;
  const gauges = {
    cpu: {
      caption: t('overview.cores', { count: cpuCores }),
      open: () => navigation.navigate('Processes', { sortBy: 'cpuPct' }),
    },
    memory: {
      caption: usedOf(memUsedMB * MB, memTotalMB * MB),
      open: () => navigation.navigate('Processes', { sortBy: 'memoryPct' }),
    },
    disk: {
      caption: disk && usedOf(disk.usedBytes, disk.totalBytes),
      open: () => navigation.navigate('DiskUsage', { disk: disk?.path ?? '/' }),
    },
    load: {
      caption: t('overview.loads', { five: load5.toFixed(2), fifteen: load15.toFixed(2) }),
      open: () => navigation.navigate('Monitoring'),
    },
  };

  return (
    <View style={styles.grid}>
      {readingsOf(snapshot).map(({ name, percent, pressure, figure }) => (
        <Card key={name} flush style={fitsOneRow ? layout.fill : styles.half}>
          <Touchable onPress={gauges[name].open} style={styles.content}>
            <Gauge
              percent={percent}
              figure={figure}
              label={t(`overview.${name}`)}
              tone={toneOf(pressure, isLive)}
            />
            <Text variant="caption" tone="muted" maxFontSizeMultiplier={1.4} style={styles.caption}>
              {gauges[name].caption}
            </Text>
          </Touchable>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  half: { flexGrow: 1, flexBasis: '40%' },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.md,
    paddingHorizontal: space.xs,
  },
  caption: { textAlign: 'center' },
});
