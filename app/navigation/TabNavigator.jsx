import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Icon from '../components/common/Icon';
import ExploreScreen from '../components/explore/ExploreScreen';
import MapScreen from '../components/map/MapScreen';
import ProfileScreen from '../components/profile/ProfileScreen';
import { colors, fonts } from '../theme';

const Tab = createBottomTabNavigator();
const BAR_HEIGHT = 64;

const tab = (name, icon) => ({
  tabBarAccessibilityLabel: name,
  tabBarIcon: ({ focused, color }) => (
    <Icon name={focused ? icon : `${icon}-outline`} size={26} color={color} />
  ),
});

export default function TabNavigator() {
  const { bottom } = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.heading,
        tabBarInactiveTintColor: colors.secondary,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: styles.label,
        tabBarStyle: [styles.bar, { height: BAR_HEIGHT + bottom }],
      }}>
      <Tab.Screen name="Explore" component={ExploreScreen} options={tab('Explore', 'compass')} />
      <Tab.Screen name="Map" component={MapScreen} options={tab('Map', 'map')} />
      <Tab.Screen name="Profile" component={ProfileScreen} options={tab('Profile', 'person')} />
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  bar: { paddingTop: 4, borderTopWidth: 0, elevation: 0, backgroundColor: colors.page },
  label: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
});
