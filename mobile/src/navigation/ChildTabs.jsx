import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { BuddyScreen } from '../features/buddy/screens/BuddyScreen';
import { HomeScreen } from '../features/home/screens/HomeScreen';
import { RewardsScreen } from '../features/rewards/screens/RewardsScreen';
import { FloatingTabBar } from './FloatingTabBar';

const Tab = createBottomTabNavigator();

export function ChildTabs() {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <FloatingTabBar {...props} />}
    >
      <Tab.Screen name="Brush" component={HomeScreen} />
      <Tab.Screen name="Rewards" component={RewardsScreen} />
      <Tab.Screen name="Buddy" component={BuddyScreen} />
    </Tab.Navigator>
  );
}
