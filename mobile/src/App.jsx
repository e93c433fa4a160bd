import { useFonts } from 'expo-font';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { DialogHost } from './components/shared/DialogHost';
import { RetryPromptProvider } from './components/shared/RetryPromptProvider';
import { ErrorBoundary } from './features/launch/components/ErrorBoundary';
import { FamilyLoader } from './features/launch/components/FamilyLoader';
import { ReduceMotionProvider } from './hooks/useReduceMotion';
import { RootNavigator } from './navigation/RootNavigator';
import { ServicesContext } from './services/ServicesContext';
import { StoreProvider } from './store/StoreProvider';
import { colors } from './theme';
import { fontSources } from './theme/fontSources';
import { paperTheme } from './theme/paperTheme';

export function App({ services }) {
  const [areFontsLoaded, fontError] = useFonts(fontSources);
  if (!areFontsLoaded && !fontError) {
    return null;
  }
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <ReduceMotionProvider>
            <ErrorBoundary>
              <StoreProvider>
                <PaperProvider theme={paperTheme}>
                  <DialogHost>
                    <RetryPromptProvider>
                      <FamilyLoader>
                        <RootNavigator />
                      </FamilyLoader>
                    </RetryPromptProvider>
                  </DialogHost>
                </PaperProvider>
              </StoreProvider>
            </ErrorBoundary>
          </ReduceMotionProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.primary },
});
