import { ScrollView, StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';

import { AppText } from '../../../components/shared/AppText';
import { BottomPanel } from '../../../components/shared/BottomPanel';
import { Button } from '../../../components/shared/Button';
import { CoverIllustration } from '../../../components/shared/Illustration';
import { ScreenSurface } from '../../../components/shared/Screen';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { ignoreStorageError } from '../../../store/runWrite';
import { updateSettings } from '../../../store/slices/settingsSlice';
import { colors } from '../../../theme';
import { PrivacySummary } from '../components/PrivacySummary';

export function WelcomeScreen({ navigation }) {
  const dispatch = useDispatch();
  const { isCompact } = useLayoutSize();

  function leaveWelcome(routesAbovePicker) {
    // If this write fails, the only effect is that Welcome appears again.
    dispatch(updateSettings({ hasSeenWelcome: true })).catch(ignoreStorageError);
    navigation.reset({
      index: routesAbovePicker.length,
      routes: [{ name: 'ProfilePicker' }, ...routesAbovePicker],
    });
  }

  return (
    <ScreenSurface statusBarStyle="dark">
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <View style={styles.picture}>
          <CoverIllustration
            imageKey="scenes/welcome"
            style={isCompact ? styles.tallImage : StyleSheet.absoluteFill}
            description="Woodland friends wave their toothbrushes."
          />
        </View>
        <BottomPanel>
          <View>
            <AppText variant="display" color={colors.primary} align="center" role="heading">
              Brushwood
            </AppText>
            <AppText color={colors.textSecondary} align="center">
              Stories, songs and stars for every brush
            </AppText>
          </View>
          <PrivacySummary />
          <View>
            <Button
              label="Add first child"
              size="large"
              onPress={() => leaveWelcome([{ name: 'Parent', params: { screen: 'ChildEditor' } }])}
            />
            <Button label="Not now" variant="text" onPress={() => leaveWelcome([])} />
          </View>
        </BottomPanel>
      </ScrollView>
    </ScreenSurface>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  picture: { flexGrow: 1, minHeight: 230 },
  // Extends above the screen, so that a short screen crops the sky and not the friends.
  tallImage: { position: 'absolute', bottom: 0, height: '135%' },
});
