import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useSelector } from 'react-redux';

import { Button } from '../../../components/shared/Button';
import { KeepAwake } from '../../../components/shared/KeepAwake';
import { NightHeader, NightScreen } from '../../../components/shared/NightScreen';
import { getAge } from '../../../domain/age';
import { useAppStateChange } from '../../../hooks/useAppStateChange';
import { useTimeout } from '../../../hooks/useTimeout';
import { selectNowMs } from '../../../store/slices/clockSlice';
import { Countdown } from './Countdown';
import { PreparationCards } from './PreparationCards';
import { StyleSheet } from 'react-native';
import { Row } from '../../../components/shared/Row';
import { SpeechBubble } from '../../../components/shared/SpeechBubble';
import { BathroomStage } from './BathroomStage';
import { WaitButton } from './WaitButton';

const AUTO_START_DELAY_MS = 10_000;
const MESSAGES = { preparing: 'Grab your toothbrush!', waiting: 'Take your time!' };

/** Shows what to prepare, then counts down by itself unless the child asks it to wait. */
export function GetReady({ child, onReady }) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const age = getAge(child.birthYear, useSelector(selectNowMs));
  // 'preparing', 'waiting' or 'counting'
  const [phase, setPhase] = useState('preparing');
  const isAutoStartPending = isFocused && phase === 'preparing';

  useTimeout(() => setPhase('counting'), isAutoStartPending ? AUTO_START_DELAY_MS : null);
  useAppStateChange((appState) => {
    if (appState === 'background' && isFocused) {
      setPhase('waiting');
    }
  });

  return (
    <NightScreen>
      {isFocused && phase !== 'waiting' && <KeepAwake />}
      <NightHeader title="Get ready!" closeLabel="Back" onClose={navigation.goBack} />
      <BathroomStage child={child}>
        {phase === 'counting' ? (
          isFocused && <Countdown onFinish={onReady} />
        ) : (
          <SpeechBubble text={MESSAGES[phase]} />
        )}
      </BathroomStage>
      {phase !== 'counting' && (
        <>
          <PreparationCards age={age} />
          <Row>
            {isAutoStartPending && (
              <WaitButton delayMs={AUTO_START_DELAY_MS} onPress={() => setPhase('waiting')} />
            )}
            <Button
              label="I’m ready!"
              icon="play"
              variant="gold"
              size="large"
              onPress={() => setPhase('counting')}
              style={styles.mainButton}
            />
          </Row>
        </>
      )}
    </NightScreen>
  );
}

const styles = StyleSheet.create({
  mainButton: { flex: 1 },
});
