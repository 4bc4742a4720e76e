import { StyleSheet, View } from 'react-native';

import { OverflowMenu } from '../../components/OverflowMenu';
import { useIsInFront } from '../../components/screen/InFront';
import { Screen } from '../../components/screen/Screen';
import { ScrollBody } from '../../components/screen/ScrollBody';
import { useNow } from '../../components/useNow';
import { useBootTime } from '../../hooks/overview/useBootTime';
import { useCheckOnOpening } from '../../hooks/overview/useCheckOnOpening';
import { useServer } from '../../hooks/panel/useServer';
import { useFleetActions } from '../../hooks/servers/useFleetActions';
import { useFromSnapshot } from '../../hooks/servers/useServers';
import { useStatusPoll } from '../../hooks/servers/useStatusPoll';
import { useText } from '../../locales/useText';
import { layout } from '../../styles/layout';
import { space } from '../../styles/tokens';
import { joinFacts } from '../../utils/joinFacts';
import { formatSpan } from '../../utils/times';
import { DestinationRow } from '../more/DestinationRow';
import { ReachBadge } from '../servers/ReachBadge';
import { useServerActions } from '../servers/useServerActions';
import { Attention } from './Attention';
import { LiveFigures } from './LiveFigures';
import { useTabsAhead } from './useTabsAhead';

const POLL_MS = 3000;

export function OverviewScreen() {
  const t = useText();
  const { id, name, edition } = useServer();
  const { refresh } = useFleetActions();
  const hasGauges = useStatusPoll(id, POLL_MS, useIsInFront());
  const os = useFromSnapshot(id, (snapshot) => snapshot.os);
  const bootTime = useBootTime(hasGauges);
  const now = useNow(30_000);
  const serverActions = useServerActions();
  useTabsAhead(hasGauges);
  useCheckOnOpening(id, hasGauges);

  const panel = `${t(`servers.family.${edition.family}`)} ${edition.version}`;
  const uptime = bootTime && t('overview.up', { span: formatSpan(now - bootTime) });
  return (
    <Screen
      title={name}
      subtitle={joinFacts([os, panel, uptime])}
      badge={<ReachBadge serverId={id} />}
      actions={
        <OverflowMenu
          actions={[
            { label: t('common.refresh'), icon: 'refresh', showsProgress: true, onPress: () => refresh(id) },
            ...serverActions,
          ]}
        />
      }
    >
      <ScrollBody onRefresh={() => refresh(id)}>
        <View style={[layout.margins, layout.stack, styles.cards]}>
          <Attention />
          <LiveFigures />
        </View>
        <DestinationRow to="Monitoring" />
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({ cards: { paddingTop: space.xs, paddingBottom: space.sm } });
