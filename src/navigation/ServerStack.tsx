import { createStackNavigator } from '@react-navigation/stack';
import type { ComponentType } from 'react';

import { serverScreens } from './areas';
import { stackOptions } from './stackOptions';

const Stack = createStackNavigator();

/** A tab's stack. `SitesTab` starts at `Sites`, and so on. */
export function ServerStack({ route }: { route: { name: string } }) {
  return (
    <Stack.Navigator initialRouteName={route.name.replace(/Tab$/, '')} {...stackOptions}>
      {serverScreens.map(([name, getComponent]) => (
        <Stack.Screen key={name} name={name} getComponent={getComponent as () => ComponentType} />
      ))}
    </Stack.Navigator>
  );
}
