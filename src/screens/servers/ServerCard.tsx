import { useFlashListContext } from '@shopify/flash-list';
import { memo, useLayoutEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { OverflowMenu } from '../../components/OverflowMenu';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useToggle } from '../../components/useToggle';
import { Warning } from '../../components/Warning';
import { useAlerts } from '../../hooks/servers/useAlerts';
import { useFleetActions } from '../../hooks/servers/useFleetActions';
import { useReach } from '../../hooks/servers/useServers';
import { useWebPanel } from '../../hooks/servers/useWebPanel';
import { useText } from '../../locales/useText';
import { authorityOf, isExposed } from '../../panel/servers/address';
import type { Server } from '../../storage/servers';
import { layout } from '../../styles/layout';
import { usePalette } from '../../styles/theme';
import { space, TOUCH_TARGET } from '../../styles/tokens';
import { useFleetNavigation } from '../routes';
import { CardAlerts } from './CardAlerts';
import { CardFigures } from './CardFigures';
import { CardProblem } from './CardProblem';
import { ReachBadge } from './ReachBadge';
import { SnapshotAge } from './SnapshotAge';
import { useOpenServer } from './useOpenServer';

interface Props {
  server: Server;
  canMoveUp: boolean;
  canMoveDown: boolean;
}

/** Otherwise the list learns of a card's new height a frame late, and draws it over the next. */
function useRelayoutWith(rowCount: number) {
  const list = useFlashListContext();
  const laidOut = useRef(rowCount);
  useLayoutEffect(() => {
    if (laidOut.current !== rowCount) list?.layout();
    laidOut.current = rowCount;
  }, [list, rowCount]);
}

export const ServerCard = memo(function ServerCard({ server, canMoveUp, canMoveDown }: Props) {
  const { id: serverId, name, baseUrl } = server;
  const t = useText();
  const palette = usePalette();
  const navigation = useFleetNavigation();
  const fleet = useFleetActions();
  const openServer = useOpenServer();
  const webPanel = useWebPanel(server);
  const menu = useToggle();
  const reach = useReach(serverId);
  const isLive = reach === 'online';
  const isReachable = isLive || reach === 'unknown';
  // The problem of a server that is out of reach already says why nothing could be checked.
  const alerts = useAlerts(serverId).active.filter(({ kind }) => isReachable || kind !== 'unchecked');
  useRelayoutWith(alerts.length);

  return (
    <Card
      flush
      style={[
        styles.card,
        !isReachable && [styles.greyed, { backgroundColor: palette.background, borderColor: palette.line }],
      ]}
    >
      <Touchable
        testID={`card ${name}`}
        onPress={() => openServer(serverId)}
        onLongPress={menu.turnOn}
        style={[styles.content, isLive && alerts.length === 0 && styles.whole]}
      >
        <View style={styles.heading}>
          <View style={layout.fill}>
            <Text variant="title" strong oneLine tone={isLive ? 'text' : 'muted'}>
              {name}
            </Text>
            <View style={styles.address}>
              <Text variant="caption" mono tone="muted" oneLine style={layout.shrink}>
                {authorityOf(baseUrl)}
              </Text>
              {isReachable && <SnapshotAge serverId={serverId} isBrief />}
            </View>
            {isExposed(baseUrl) && <Warning icon="lock-open-variant-outline" text={t('servers.plainHttp')} />}
          </View>
          <ReachBadge serverId={serverId} />
        </View>
        <CardFigures serverId={serverId} isLive={isLive} />
        {!isReachable && <SnapshotAge serverId={serverId} />}
      </Touchable>
      <View style={styles.menu}>
        <OverflowMenu
          name={name}
          toggle={menu}
          actions={[
            { label: t('servers.webPanel.open'), icon: 'open-in-new', onPress: webPanel.open },
            {
              label: t('common.edit'),
              icon: 'pencil-outline',
              onPress: () => navigation.navigate('ServerForm', { serverId }),
            },
            canMoveUp && {
              label: t('servers.moveUp'),
              icon: 'arrow-up',
              onPress: () => fleet.move(serverId, -1),
            },
            canMoveDown && {
              label: t('servers.moveDown'),
              icon: 'arrow-down',
              onPress: () => fleet.move(serverId, 1),
            },
            {
              label: t('common.delete'),
              icon: 'trash-can-outline',
              destructive: true,
              onPress: () => fleet.remove(server),
            },
          ]}
        />
      </View>
      {!isLive && <CardProblem server={server} />}
      {alerts.length > 0 && <CardAlerts server={server} alerts={alerts} isReachable={isReachable} />}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexGrow: 1, margin: 6 },
  greyed: { borderWidth: 1, boxShadow: 'none' },
  whole: { flexGrow: 1 },
  content: { padding: space.lg, paddingVertical: 14, gap: space.md },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginRight: TOUCH_TARGET - space.lg,
  },
  address: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xs },
  menu: { position: 'absolute', top: space.md, right: 0 },
});
