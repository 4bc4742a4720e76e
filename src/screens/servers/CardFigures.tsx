import { StyleSheet, View } from 'react-native';

import { Meter } from '../../components/Meter';
import { Text } from '../../components/Text';
import { Warning } from '../../components/Warning';
import { useStatus } from '../../hooks/servers/useServers';
import { useText } from '../../locales/useText';
import { fullDisks } from '../../panel/system/usage';
import { layout } from '../../styles/layout';
import { space } from '../../styles/tokens';
import { readingsOf, toneOf } from './readings';
import { SnapshotAge } from './SnapshotAge';

export function CardFigures({ serverId, isLive }: { serverId: string; isLive: boolean }) {
  const t = useText();
  const snapshot = useStatus(serverId, 'lastSnapshot');
  if (!snapshot) return <SnapshotAge serverId={serverId} isLive={isLive} />;

  return (
    <>
      <View style={styles.readings}>
        {readingsOf(snapshot).map(({ name, percent, figure }) => (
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
            <Meter percent={percent} tone={toneOf(percent, isLive)} />
          </View>
        ))}
      </View>
      <View style={layout.spread}>
        <SnapshotAge serverId={serverId} isLive={isLive} />
        {fullDisks(snapshot).length > 0 && <Warning text={t('servers.diskFull')} />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  readings: { flexDirection: 'row', gap: space.md },
  figure: { fontSize: 17, lineHeight: 26 },
});
