import { StyleSheet, View } from 'react-native';

import { Writable } from '../../components/writable';
import { ServerContext } from '../../hooks/panel/useServer';
import { useRecheckAfterChanges } from '../../hooks/servers/useAlerts';
import { useText } from '../../locales/useText';
import { keyOf, type Alert } from '../../state/alerts/alert';
import type { Server } from '../../storage/servers';
import { usePalette } from '../../styles/theme';
import { space } from '../../styles/tokens';
import { AlertRow } from '../alerts/AlertRow';
import { useOpenServer } from './useOpenServer';

const MOST_SHOWN = 2;

interface Props {
  server: Server;
  /** Worst first. */
  alerts: Alert[];
  isReachable: boolean;
}

export function CardAlerts({ server, alerts, isReachable }: Props) {
  const t = useText();
  const borderColor = usePalette().line;
  const openServer = useOpenServer();
  const count = alerts.length - MOST_SHOWN;
  useRecheckAfterChanges(server.id);

  return (
    <ServerContext value={server}>
      <Writable value={isReachable}>
        <View testID={`alerts ${server.name}`} style={[styles.alerts, { borderColor }]}>
          {alerts.slice(0, MOST_SHOWN).map((alert, index) => (
            <AlertRow
              key={keyOf(alert)}
              alert={alert}
              note={count > 0 && index === MOST_SHOWN - 1 ? t('alerts.more', { count }) : undefined}
              onOpen={(destination) => openServer(server.id, destination)}
            />
          ))}
        </View>
      </Writable>
    </ServerContext>
  );
}

const styles = StyleSheet.create({ alerts: { borderTopWidth: 1, paddingVertical: space.xs } });
