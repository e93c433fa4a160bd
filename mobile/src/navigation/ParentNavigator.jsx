import { createStackNavigator } from '@react-navigation/stack';

import { MaxFontScaleContext } from '../components/shared/AppText';
import { MirrorPermissionScreen } from '../features/brushing/screens/MirrorPermissionScreen';
import { ParentGate } from '../features/gate/components/ParentGate';
import { AboutScreen } from '../features/guide/screens/AboutScreen';
import { GuideScreen } from '../features/guide/screens/GuideScreen';
import { LicensesScreen } from '../features/guide/screens/LicensesScreen';
import { PrivacyPolicyScreen } from '../features/guide/screens/PrivacyPolicyScreen';
import { TermsScreen } from '../features/guide/screens/TermsScreen';
import { DashboardScreen } from '../features/parent/screens/DashboardScreen';
import { ChildEditorScreen } from '../features/profiles/screens/ChildEditorScreen';
import { ChildrenScreen } from '../features/profiles/screens/ChildrenScreen';
import { ProfileRecoveryScreen } from '../features/profiles/screens/ProfileRecoveryScreen';
import { PurchaseScreen } from '../features/purchase/screens/PurchaseScreen';
import { ReminderEditorScreen } from '../features/reminders/screens/ReminderEditorScreen';
import { RemindersScreen } from '../features/reminders/screens/RemindersScreen';
import { EraseDataScreen } from '../features/settings/screens/EraseDataScreen';
import { SettingsScreen } from '../features/settings/screens/SettingsScreen';
import { StarGoalScreen } from '../features/starGoal/screens/StarGoalScreen';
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
          <Stack.Screen name="StarGoal" component={StarGoalScreen} />
          <Stack.Screen name="ProfileRecovery" component={ProfileRecoveryScreen} />
          <Stack.Screen name="MirrorPermission" component={MirrorPermissionScreen} />
          <Stack.Screen name="ReminderEditor" component={ReminderEditorScreen} />
          <Stack.Screen name="Reminders" component={RemindersScreen} />
          <Stack.Screen name="EraseData" component={EraseDataScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="About" component={AboutScreen} />
          <Stack.Screen name="Guide" component={GuideScreen} />
          <Stack.Screen name="Licenses" component={LicensesScreen} />
          <Stack.Screen name="PrivacyPolicy" component={PrivacyPolicyScreen} />
          <Stack.Screen name="Terms" component={TermsScreen} />
          <Stack.Screen name="Purchase" component={PurchaseScreen} />
        </Stack.Navigator>
      </MaxFontScaleContext>
    </ParentGate>
  );
}
