import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { AlertCoordinator } from '@/screens/alerts/AlertCoordinator';
import { AlertsScreen } from '@/screens/alerts/AlertsScreen';
import { CallsScreen } from '@/screens/calls/CallsScreen';
import { MoreScreen } from '@/screens/settings/MoreScreen';
import { TagsScreen } from '@/screens/tags/TagsScreen';
import { VaultScreen } from '@/screens/vault/VaultScreen';
import type { TabRoutes } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

export function TabNavigator(): ReactElement {
  return (
    <>
      <Tab.Navigator
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <TabBar {...props} />}
      >
        <Tab.Screen name="Tags" component={TagsScreen} />
        <Tab.Screen name="Alerts" component={AlertsScreen} />
        <Tab.Screen name="Calls" component={CallsScreen} />
        <Tab.Screen name="Vault" component={VaultScreen} />
        <Tab.Screen name="More" component={MoreScreen} />
      </Tab.Navigator>
      <AlertCoordinator />
    </>
  );
}
