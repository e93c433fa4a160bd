import { useSelector } from 'react-redux';

import { Button } from '../../../components/shared/Button';
import { StateView } from '../../../components/shared/StateView';
import { useSpokenPrompt } from '../../../hooks/useSpokenPrompt';
import { selectCanStartSession } from '../../../store/slices/entitlementSlice';
import { FreeActivities } from '../components/FreeActivities';
import { SceneScreen } from '../../../components/shared/SceneScreen';
import { CompanionHeader } from '../../../components/shared/CompanionHeader';
import { selectActiveRecord } from '../../../store/slices/familySlice';

const LOCKED_CONTENT = {
  imageKey: 'spots/paywall',
  title: 'A grown-up’s turn',
  message: 'Your stickers and buddy are still here.',
  companionProps: { pose: 'stand', message: 'Hello, friend!' },
};
const UNLOCKED_CONTENT = {
  imageKey: 'spots/unlocked',
  title: 'The gate is open!',
  message: 'Your buddy is ready to brush.',
  companionProps: { pose: 'wave', message: 'Let’s brush!' },
};

/** The child's side of the paywall, which names no price. `route.params` are those of Brushing. */
export function PaywallScreen({ navigation, route }) {
  const canStartSession = useSelector(selectCanStartSession);
  const { child } = useSelector(selectActiveRecord);
  const { companionProps, ...stateProps } = canStartSession ? UNLOCKED_CONTENT : LOCKED_CONTENT;
  useSpokenPrompt(canStartSession ? 'paywall-unlocked' : 'paywall-locked');

  const buttonProps = canStartSession
    ? { label: 'Start', icon: 'play', onPress: () => navigation.replace('Brushing', route.params) }
    : {
        label: 'Ask a grown-up',
        icon: 'human-male-child',
        onPress: () => navigation.navigate('Parent', { screen: 'Purchase' }),
      };
  return (
    <SceneScreen
      imageKey="scenes/village"
      statusBarStyle="dark"
      header={<CompanionHeader child={child} {...companionProps} />}
      footer={<Button size="large" {...buttonProps} />}
    >
      <StateView {...stateProps} />
      {!canStartSession && <FreeActivities />}
    </SceneScreen>
  );
}
