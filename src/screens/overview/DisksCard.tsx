import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Meter } from '../../components/Meter';
import { Text } from '../../components/Text';
import { useText } from '../../locales/useText';
import type { Disk } from '../../panel/system/status';
import { layout } from '../../styles/layout';
import { space } from '../../styles/tokens';
import { formatPercent } from '../../utils/sizes';
import { toneOf } from '../servers/readings';
import { usedOf } from './usedOf';

export const DisksCard = memo(function DisksCard({ disks, isLive }: { disks: Disk[]; isLive: boolean }) {
  const t = useText();
  return (
    <Card>
      <Text strong>{t('overview.disks')}</Text>
      {disks.map(({ path, usedBytes, totalBytes, usedPct }) => (
        <View key={path} accessible style={styles.disk}>
          <View style={layout.spread}>
            <Text mono oneLine style={layout.shrink}>
              {path}
            </Text>
            <Text
              variant="caption"
              tone="muted"
            >{`${usedOf(usedBytes, totalBytes)} · ${formatPercent(usedPct)}`}</Text>
          </View>
          <Meter percent={usedPct} tone={toneOf(usedPct, isLive)} />
        </View>
      ))}
    </Card>
  );
});

const styles = StyleSheet.create({ disk: { gap: space.xs } });
