import { createDrawerNavigator, type DrawerContentComponentProps } from '@react-navigation/drawer';
import { NavigationContainer, type Theme } from '@react-navigation/native';

import { DRAWER_WIDTH, useIsWide } from '../components/screen/useIsWide';
import { useRuntime } from '../hooks/app/useRuntime';
import { useText } from '../locales/useText';
import { ActivityScreen } from '../screens/activity/ActivityScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { DrawerContent } from './DrawerContent';
import { FleetStack } from './FleetStack';
import { isPushed } from './navigationState';
import { screenLayout } from './stackOptions';

const Drawer = createDrawerNavigator();
const renderDrawer = (props: DrawerContentComponentProps) => <DrawerContent {...props} />;

export function RootNavigator({ theme }: { theme: Theme }) {
  const t = useText();
  const { toasts } = useRuntime();
  const isWide = useIsWide();
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }} onStateChange={toasts.leaveScreen}>
      <Drawer.Navigator
        drawerContent={renderDrawer}
        screenLayout={screenLayout}
        screenOptions={({ navigation }) => ({
          headerShown: false,
          drawerType: isWide ? 'permanent' : 'front',
          drawerStyle: { width: DRAWER_WIDTH },
          overlayAccessibilityLabel: t('common.closeMenu'),
          // On a pushed screen the same swipe is iOS's Back.
          swipeEnabled: !isPushed(navigation.getState()),
        })}
      >
        <Drawer.Screen name="Fleet" component={FleetStack} />
        <Drawer.Screen name="Activity" getComponent={() => ActivityScreen} />
        <Drawer.Screen name="Settings" getComponent={() => SettingsScreen} />
      </Drawer.Navigator>
    </NavigationContainer>
  );
}
