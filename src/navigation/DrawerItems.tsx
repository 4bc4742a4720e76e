import type { DrawerContentComponentProps } from '@react-navigation/drawer';
import { CommonActions, NavigationContainerRefContext } from '@react-navigation/native';
import { useContext } from 'react';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';

import { Row } from '../components/Row';
import { SectionTitle } from '../components/SectionTitle';
import { useServers } from '../hooks/servers/useServers';
import { useText } from '../locales/useText';
import { ReachBadge } from '../screens/servers/ReachBadge';
import { space } from '../styles/tokens';
import { openServerId } from './navigationState';

const destinations = [
  { name: 'Activity', label: 'navigation.activity', icon: 'history' },
  { name: 'Settings', label: 'navigation.settings', icon: 'cog-outline' },
] as const;

export function DrawerItems({ state, navigation }: DrawerContentComponentProps) {
  const t = useText();
  const servers = useServers();
  const root = useContext(NavigationContainerRefContext);
  const inFront = state.routes[state.index]?.name;
  const openId = openServerId(state.routes[0]?.state);

  function show(destination: string) {
    navigation.navigate(destination);
    navigation.closeDrawer();
  }

  /** One action, so that a screen with unsaved input can hold the whole switch back. */
  function switchTo(serverId?: string) {
    const fleet = root?.getRootState()?.routes[0]?.state;
    show('Fleet');
    if (serverId !== undefined && serverId === openId) return;
    const list = { name: 'ServerList', key: fleet?.routes[0]?.key };
    const routes = serverId === undefined ? [list] : [list, { name: 'Dashboard', params: { serverId } }];
    root?.dispatch({ ...CommonActions.reset({ index: routes.length - 1, routes }), target: fleet?.key });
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
      {servers.map(({ id, name }) => (
        <Row
          key={id}
          icon="server"
          title={name}
          badge={<ReachBadge serverId={id} />}
          selected={inFront === 'Fleet' && openId === id}
          controls={null}
          onPress={() => switchTo(id)}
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
