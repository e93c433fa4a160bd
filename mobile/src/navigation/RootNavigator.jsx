import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useSelector } from 'react-redux';

import { WelcomeScreen } from '../features/onboarding/screens/WelcomeScreen';
import { ModeSelectScreen } from '../features/home/screens/ModeSelectScreen';
import { ProfilePickerScreen } from '../features/profiles/screens/ProfilePickerScreen';
import { PaywallScreen } from '../features/purchase/screens/PaywallScreen';
import { SessionCompleteScreen } from '../features/celebration/screens/SessionCompleteScreen';
import { SongListScreen } from '../features/songs/screens/SongListScreen';
import { BedtimeBookScreen } from '../features/stories/screens/BedtimeBookScreen';
import { StoryListScreen } from '../features/stories/screens/StoryListScreen';
import { selectChildRecords } from '../store/slices/familySlice';
import { selectSettings } from '../store/slices/settingsSlice';
import { ActiveChildGuard } from './ActiveChildGuard';
import { AppEffects } from './AppEffects';
import { BrushingRoute } from './BrushingRoute';
import { ChildTabs } from './ChildTabs';
import { ParentNavigator } from './ParentNavigator';
import { useStackOptions } from './useStackOptions';

const Stack = createStackNavigator();
const WITHOUT_SWIPE_BACK = { gestureEnabled: false };

const selectIsFirstLaunch = (state) =>
  !selectSettings(state).hasSeenWelcome && selectChildRecords(state).length === 0;

export function RootNavigator() {
  const isFirstLaunch = useSelector(selectIsFirstLaunch);
  const stackOptions = useStackOptions();

  return (
    <NavigationContainer onReady={hideSplashScreen} documentTitle={{ enabled: false }}>
      <Stack.Navigator
        initialRouteName={isFirstLaunch ? 'Welcome' : 'ProfilePicker'}
        screenOptions={stackOptions}
      >
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
        <Stack.Screen name="ProfilePicker" component={ProfilePickerScreen} />
        <Stack.Screen name="Parent" component={ParentNavigator} />
        <Stack.Group
          screenLayout={({ children }) => <ActiveChildGuard>{children}</ActiveChildGuard>}
        >
          <Stack.Screen name="ChildTabs" component={ChildTabs} options={WITHOUT_SWIPE_BACK} />
          <Stack.Screen name="ModeSelect" component={ModeSelectScreen} />
          <Stack.Screen name="StoryList" component={StoryListScreen} />
          <Stack.Screen name="BedtimeBook" component={BedtimeBookScreen} />
          <Stack.Screen name="SongList" component={SongListScreen} />
          <Stack.Screen name="Brushing" component={BrushingRoute} options={WITHOUT_SWIPE_BACK} />
          <Stack.Screen
            name="SessionComplete"
            component={SessionCompleteScreen}
            options={WITHOUT_SWIPE_BACK}
          />
          <Stack.Screen name="Paywall" component={PaywallScreen} />
        </Stack.Group>
      </Stack.Navigator>
      <AppEffects />
    </NavigationContainer>
  );
}
