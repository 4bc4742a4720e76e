import { View } from 'react-native';

import { Card } from '../../components/Card';
import { Sparkline } from '../../components/Sparkline';
import { Text } from '../../components/Text';
import { useNetworkTrace } from '../../hooks/overview/useNetworkTrace';
import { useText } from '../../locales/useText';
import type { Snapshot } from '../../panel/system/status';
import { layout } from '../../styles/layout';
import { formatRate } from '../../utils/sizes';

export function NetworkCard({ snapshot, isLive }: { snapshot: Snapshot; isLive: boolean }) {
  const t = useText();
  const trace = useNetworkTrace(snapshot);
  const down = formatRate(snapshot.netDownKBs * 1024);
  const up = formatRate(snapshot.netUpKBs * 1024);

  return (
    <Card>
      <View style={layout.spread}>
        <Text strong>{t('overview.network')}</Text>
        <View role="img" accessible aria-label={t('overview.rates', { down, up })} style={layout.wrap}>
          <Text variant="caption" mono tone={isLive ? 'accent' : 'muted'}>{`↓ ${down}`}</Text>
          <Text variant="caption" mono tone={isLive ? 'second' : 'muted'}>{`↑ ${up}`}</Text>
        </View>
      </View>
      <Sparkline
        series={[
          { values: trace.map(({ netDownKBs }) => netDownKBs), tone: isLive ? 'fill' : 'muted' },
          { values: trace.map(({ netUpKBs }) => netUpKBs), tone: isLive ? 'second' : 'muted' },
        ]}
      />
    </Card>
  );
}
