import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import FleetsScreen from '../screens/fleets/FleetsScreen';
import LiveScreen from '../screens/live/LiveScreen';
import LogbookScreen from '../screens/logbook/LogbookScreen';
import MapScreen from '../screens/map/MapScreen';
import ProfileScreen from '../screens/profile/ProfileScreen';
import { inertWhenCovered } from './InertWhenCovered';
import type { TabRoutes } from './routes';
import TabBar from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

/** In the order of `TabRoutes`. */
export default function MainTabs() {
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
      screenLayout={inertWhenCovered}
    >
      <Tab.Screen name="Logbook" component={LogbookScreen} />
      <Tab.Screen name="Fleets" component={FleetsScreen} />
      <Tab.Screen name="Live" component={LiveScreen} />
      <Tab.Screen name="Map" component={MapScreen} />
      <Tab.Screen name="Profile" component={ProfileScreen} />
    </Tab.Navigator>
  );
}
