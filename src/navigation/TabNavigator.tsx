import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { DevicesScreen } from '@/screens/devices/DevicesScreen';
import { MapScreen } from '@/screens/map/MapScreen';
import { MoreScreen } from '@/screens/more/MoreScreen';
import { ProfilesScreen } from '@/screens/profiles/ProfilesScreen';
import { SecurityScreen } from '@/screens/security/SecurityScreen';

import type { TabParamList } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Map" component={MapScreen} />
      <Tab.Screen name="Devices" component={DevicesScreen} />
      <Tab.Screen name="Profiles" component={ProfilesScreen} />
      <Tab.Screen name="Security" component={SecurityScreen} />
      <Tab.Screen name="More" component={MoreScreen} />
    </Tab.Navigator>
  );
}
