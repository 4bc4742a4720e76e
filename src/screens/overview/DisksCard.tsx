import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Meter } from '../../components/Meter';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useText } from '../../locales/useText';
import type { Disk } from '../../panel/system/status';
import { diskPressurePct } from '../../panel/system/usage';
import { layout } from '../../styles/layout';
import { space } from '../../styles/tokens';
import { formatPercent } from '../../utils/sizes';
import { useServerNavigation } from '../routes';
import { toneOf, usedOf } from '../servers/readings';

export const DisksCard = memo(function DisksCard({ disks, isLive }: { disks: Disk[]; isLive: boolean }) {
  const t = useText();
  const navigation = useServerNavigation();
  return (
    <Card flush style={styles.card}>
      <Text strong style={layout.margins}>
        {t('overview.disks')}
      </Text>
      {disks.map((disk) => {
        const { path, usedBytes, totalBytes, usedPct } = disk;
        return (
          <Touchable
            key={path}
            onPress={() => navigation.navigate('DiskUsage', { disk: path })}
            style={styles.disk}
          >
            <View style={layout.spread}>
              <Text mono oneLine style={layout.shrink}>
                {path}
              </Text>
              <Text variant="caption" tone="muted">
                {usedOf(usedBytes, totalBytes)} · {formatPercent(usedPct)}
              </Text>
            </View>
            <Meter percent={usedPct} tone={toneOf(diskPressurePct(disk), isLive)} />
          </Touchable>
        );
      })}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { paddingTop: space.lg, paddingBottom: space.sm },
  disk: { gap: space.xs, paddingHorizontal: space.lg, paddingVertical: space.sm },
});
