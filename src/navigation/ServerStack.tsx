import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { createStackNavigator } from '@react-navigation/stack';
import type { ComponentType } from 'react';

import { serverScreens } from './areas';
import { screenLayout, stackOptions } from './stackOptions';
import { withoutTabs } from './tabs';

const Stack = createStackNavigator();

/** With no tab bar under it, a screen keeps itself clear of the home bar. */
const layoutWithoutTabs: typeof screenLayout = (props) => (
  <BottomTabBarHeightContext value={undefined}>{screenLayout(props)}</BottomTabBarHeightContext>
);

/** A tab's stack. `SitesTab` starts at `Sites`, and so on. */
export function ServerStack({ route }: { route: { name: string } }) {
  return (
    <Stack.Navigator initialRouteName={route.name.replace(/Tab$/, '')} {...stackOptions}>
      {serverScreens.map(([name, getComponent]) => (
        <Stack.Screen
          key={name}
          name={name}
          layout={withoutTabs.includes(name) ? layoutWithoutTabs : undefined}
          getComponent={getComponent as () => ComponentType}
        />
      ))}
    </Stack.Navigator>
  );
}
