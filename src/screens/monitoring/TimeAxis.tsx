import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/Text';
import type { History } from '../../panel/monitoring/history';
import { space } from '../../styles/tokens';
import { plotInsets } from './Plot';
import { fractionOf, timeTicks } from './scales';

const LABEL_WIDTH = 54;

export function TimeAxis({ history, plotWidth }: { history?: History; plotWidth: number }) {
  const most = Math.max(2, Math.floor(plotWidth / LABEL_WIDTH));
  return (
    <View aria-hidden style={styles.axis}>
      {history &&
        timeTicks(history.range, history.zone, most).map(({ time, label }) => (
          <View key={time} style={[styles.tick, { left: plotWidth * fractionOf(history.range, time) }]}>
            <Text variant="caption" tone="muted" maxFontSizeMultiplier={1.1} style={styles.label}>
              {label}
            </Text>
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { height: space.xl, marginLeft: plotInsets.left },
  tick: {
    position: 'absolute',
    top: -space.xs,
    width: 2 * LABEL_WIDTH,
    marginLeft: -LABEL_WIDTH,
    alignItems: 'center',
  },
  label: { fontSize: 11 },
});
