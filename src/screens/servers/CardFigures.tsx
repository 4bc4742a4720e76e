import { StyleSheet, View } from 'react-native';

import { Meter } from '../../components/Meter';
import { Text } from '../../components/Text';
import { useStatus } from '../../hooks/servers/useServers';
import { useText } from '../../locales/useText';
import { layout } from '../../styles/layout';
import { space } from '../../styles/tokens';
import { readingsOf, toneOf } from './readings';

export function CardFigures({ serverId, isLive }: { serverId: string; isLive: boolean }) {
  const t = useText();
  const snapshot = useStatus(serverId, 'lastSnapshot');
  if (!snapshot) return null;

  return (
    <View style={styles.readings}>
      {readingsOf(snapshot).map(({ name, percent, pressure, figure }) => (
        <View key={name} style={layout.fill}>
          <Text variant="caption" tone="muted" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {t(`overview.${name}`)}
          </Text>
          <Text
            mono
            strong
            tone={isLive ? 'text' : 'muted'}
            maxFontSizeMultiplier={1.25}
            style={styles.figure}
          >
            {figure}
          </Text>
          <Meter percent={percent} tone={toneOf(pressure, isLive)} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  readings: { flexDirection: 'row', gap: space.md },
  figure: { fontSize: 17, lineHeight: 26 },
});
