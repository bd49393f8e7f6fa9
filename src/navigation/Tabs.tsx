import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import {useIsFocused} from '@react-navigation/native';
import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {AlertsScreen} from '../screens/alerts/AlertsScreen';
import {HomeScreen} from '../screens/home/HomeScreen';
import {MapScreen} from '../screens/map/MapScreen';
import {SettingsScreen} from '../screens/settings/SettingsScreen';
import {TripsScreen} from '../screens/trips/TripsScreen';
import type {TabRoutes} from './routes';
import {TabBar} from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();
const tabBar = (props: BottomTabBarProps) => <TabBar {...props} />;
const scene = ({children}: PropsWithChildren) => (
  <TabScene>{children}</TabScene>
);

/** A phone detaches a hidden tab. A browser would let the keyboard into it. */
function TabScene({children}: PropsWithChildren) {
  const hidden = {inert: !useIsFocused()};
  return (
    <View {...hidden} style={StyleSheet.absoluteFill}>
      {children}
    </View>
  );
}

export function Tabs() {
  return (
    <Tab.Navigator
      tabBar={tabBar}
      screenLayout={scene}
      screenOptions={{headerShown: false}}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Map" component={MapScreen} />
      <Tab.Screen name="Trips" component={TripsScreen} />
      <Tab.Screen name="Alerts" component={AlertsScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
