import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { RouteProp } from '@react-navigation/native';

import { useSavedServer } from '../hooks/servers/useServers';
import type { FleetRoutes, TabRoutes } from '../screens/routes';
import { ServerShell } from '../screens/shell/ServerShell';
import { ServerStack } from './ServerStack';
import { TabBar } from './TabBar';
import { tabs } from './tabs';

const Tabs = createBottomTabNavigator<TabRoutes>();
const renderTabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

/** Keyed by its server, so that nothing on screen for one server is ever left over for another. */
export function Dashboard({ route }: { route: RouteProp<FleetRoutes, 'Dashboard'> }) {
  const server = useSavedServer(route.params.serverId);
  if (!server) return null;
  return (
    <ServerShell key={`${server.id} ${server.baseUrl}`} server={server}>
      <Tabs.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
        {tabs.map(({ name }) => (
          <Tabs.Screen key={name} name={name} component={ServerStack} />
        ))}
      </Tabs.Navigator>
    </ServerShell>
  );
}
