import { useSelector } from 'react-redux';

import { Button } from '../../../components/shared/Button';
import { IconButton } from '../../../components/shared/IconButton';
import { Screen } from '../../../components/shared/Screen';
import { StateView } from '../../../components/shared/StateView';
import { useSpokenPrompt } from '../../../hooks/useSpokenPrompt';
import { selectCanStartSession } from '../../../store/slices/entitlementSlice';
import { FreeActivities } from '../components/FreeActivities';

const LOCKED_CONTENT = {
  imageKey: 'spots/paywall',
  title: 'This gate is for grown-ups',
  message: 'Your stickers and your buddy are still here for you.',
};
const UNLOCKED_CONTENT = {
  imageKey: 'spots/unlocked',
  title: 'The gate is open!',
  message: 'Your friends are ready to brush with you.',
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
    <Screen statusBarStyle="dark" footer={<Button size="large" {...buttonProps} />}>
      <IconButton
        icon="arrow-left"
        label="Back"
        variant="solid"
        onPress={() => navigation.goBack()}
      />
      <StateView {...(canStartSession ? UNLOCKED_CONTENT : LOCKED_CONTENT)}>
        {!canStartSession && <FreeActivities />}
      </StateView>
    </Screen>
  );
}
