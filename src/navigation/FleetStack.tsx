import { createStackNavigator } from '@react-navigation/stack';

import type { FleetRoutes } from '../screens/routes';
import { ConnectionHelpScreen } from '../screens/servers/ConnectionHelpScreen';
import { ServerFormScreen } from '../screens/servers/ServerFormScreen';
import { ServerListScreen } from '../screens/servers/ServerListScreen';
import { Dashboard } from './Dashboard';
import { stackOptions } from './stackOptions';

const Stack = createStackNavigator<FleetRoutes>();

export function FleetStack() {
  return (
    <Stack.Navigator {...stackOptions}>
      <Stack.Screen name="ServerList" component={ServerListScreen} />
      <Stack.Screen name="ServerForm" getComponent={() => ServerFormScreen} />
      <Stack.Screen name="ConnectionHelp" getComponent={() => ConnectionHelpScreen} />
      <Stack.Screen name="Dashboard" getComponent={() => Dashboard} options={{ gestureEnabled: false }} />
    </Stack.Navigator>
  );
}
