import type { DrawerContentComponentProps } from '@react-navigation/drawer';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';

import { Row } from '../components/Row';
import { SectionTitle } from '../components/SectionTitle';
import { useServers } from '../hooks/servers/useServers';
import { useText } from '../locales/useText';
import { useSwitchServer } from '../screens/servers/useSwitchServer';
import { space } from '../styles/tokens';
import { DrawerServerRow } from './DrawerServerRow';
import { openServerId } from './navigationState';

const destinations = [
  { name: 'Activity', label: 'navigation.activity', icon: 'history' },
  { name: 'Settings', label: 'navigation.settings', icon: 'cog-outline' },
] as const;

export function DrawerItems({ state, navigation }: DrawerContentComponentProps) {
  const t = useText();
  const servers = useServers();
  const switchServer = useSwitchServer();
  const inFront = state.routes[state.index]?.name;
  const openId = openServerId(state.routes[0]?.state);

  function show(destination: string) {
    navigation.navigate(destination);
    navigation.closeDrawer();
  }

  function switchTo(serverId?: string) {
    show('Fleet');
    if (serverId === undefined || serverId !== openId) switchServer(serverId);
  }

  return (
    <>
      <Row
        icon="view-agenda-outline"
        title={t('navigation.allServers')}
        selected={inFront === 'Fleet' && openId === undefined}
        controls={null}
        onPress={switchTo}
      />
      {servers.length > 0 && <SectionTitle>{t('navigation.switchTo')}</SectionTitle>}
      {servers.map((server) => (
        <DrawerServerRow
          key={server.id}
          server={server}
          selected={inFront === 'Fleet' && openId === server.id}
          onPress={() => switchTo(server.id)}
        />
      ))}
      <Divider style={styles.divider} />
      {destinations.map(({ name, label, icon }) => (
        <Row
          key={name}
          icon={icon}
          title={t(label)}
          selected={inFront === name}
          controls={null}
          onPress={() => show(name)}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({ divider: { marginVertical: space.sm } });
