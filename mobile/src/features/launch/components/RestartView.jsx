import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Button } from '../../../components/shared/Button';
import { StateView } from '../../../components/shared/StateView';
import { colors, spacing } from '../../../theme';

/** A whole-app failure. It renders outside the navigator, possibly under the splash screen. */
export function RestartView({ title, message, onRestart }) {
  useEffect(() => {
    hideSplashScreen();
  }, []);
  return (
    <SafeAreaView style={styles.container}>
      <StatusBar style="dark" />
      <StateView imageKey="spots/recovery" title={title} message={message}>
        <Button label="Try again" icon="refresh" size="large" onPress={onRestart} />
      </StateView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, padding: spacing.lg, backgroundColor: colors.background },
});
