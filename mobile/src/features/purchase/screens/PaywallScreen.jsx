import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { Button } from '../../../components/shared/Button';
import { Card } from '../../../components/shared/Card';
import { IconButton } from '../../../components/shared/IconButton';
import { CoverIllustration } from '../../../components/shared/Illustration';
import { PopIn } from '../../../components/shared/PopIn';
import { Screen } from '../../../components/shared/Screen';
import { StateView } from '../../../components/shared/StateView';
import { useSpokenPrompt } from '../../../hooks/useSpokenPrompt';
import { selectCanStartSession } from '../../../store/slices/entitlementSlice';
import { sizes, spacing } from '../../../theme';
import { FreeActivities } from '../components/FreeActivities';

const LOCKED_CONTENT = {
  imageKey: 'spots/paywall',
  title: 'A grown-up’s turn',
  message: 'Your stickers and buddy are still here.',
};
const UNLOCKED_CONTENT = {
  imageKey: 'spots/unlocked',
  title: 'The gate is open!',
  message: 'Your friends are ready to brush.',
};

/** The child's side of the paywall, which names no price. `route.params` are those of Brushing. */
export function PaywallScreen({ navigation, route }) {
  const canStartSession = useSelector(selectCanStartSession);
  useSpokenPrompt(canStartSession ? 'paywall-unlocked' : 'paywall-locked');

  const buttonProps = canStartSession
    ? { label: 'Start', icon: 'play', onPress: () => navigation.replace('Brushing', route.params) }
    : {
        label: 'Ask a grown-up',
        icon: 'human-male-child',
        onPress: () => navigation.navigate('Parent', { screen: 'Purchase' }),
      };
  return (
    <Screen
      statusBarStyle="dark"
      background={<CoverIllustration imageKey="scenes/village" />}
      footer={<Button size="large" {...buttonProps} />}
    >
      <IconButton
        icon="arrow-left"
        label="Back"
        variant="solid"
        onPress={() => navigation.goBack()}
      />
      <View style={styles.content}>
        <PopIn key={canStartSession} initialScale={0.9}>
          <Card>
            <StateView {...(canStartSession ? UNLOCKED_CONTENT : LOCKED_CONTENT)} />
          </Card>
        </PopIn>
        {!canStartSession && <FreeActivities />}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.maxDialogWidth,
    gap: spacing.ms,
  },
});
