import { createStackNavigator } from '@react-navigation/stack';

import { MaxFontScaleContext } from '../components/shared/AppText';
import { MirrorPermissionScreen } from '../features/brushing/screens/MirrorPermissionScreen';
import { ParentGate } from '../features/gate/components/ParentGate';
import { DashboardScreen } from '../features/parent/screens/DashboardScreen';
import { ChildEditorScreen } from '../features/profiles/screens/ChildEditorScreen';
import { ChildrenScreen } from '../features/profiles/screens/ChildrenScreen';
import { ProfileRecoveryScreen } from '../features/profiles/screens/ProfileRecoveryScreen';
import { maxFontScales } from '../theme';
import { useStackOptions } from './useStackOptions';

const Stack = createStackNavigator();

/** Every parent route. The navigator mounts only inside a passed gate, so none can bypass it. */
export function ParentNavigator() {
  const stackOptions = useStackOptions();
  return (
    <ParentGate>
      <MaxFontScaleContext value={maxFontScales.parent}>
        <Stack.Navigator screenOptions={stackOptions}>
          <Stack.Screen name="Dashboard" component={DashboardScreen} />
          <Stack.Screen name="Children" component={ChildrenScreen} />
          <Stack.Screen name="ChildEditor" component={ChildEditorScreen} />
          <Stack.Screen name="ProfileRecovery" component={ProfileRecoveryScreen} />
          <Stack.Screen name="MirrorPermission" component={MirrorPermissionScreen} />
        </Stack.Navigator>
      </MaxFontScaleContext>
    </ParentGate>
  );
}
