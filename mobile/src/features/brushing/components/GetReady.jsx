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

const AUTO_START_DELAY_MS = 10_000;

/** Shows what to prepare, then counts down by itself unless the child asks it to wait. */
export function GetReady({ child, onReady }) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const age = getAge(child.birthYear, useSelector(selectNowMs));
  // 'preparing', 'waiting' or 'counting'
  const [phase, setPhase] = useState('preparing');

  useTimeout(
    () => setPhase('counting'),
    isFocused && phase === 'preparing' ? AUTO_START_DELAY_MS : null,
  );
  useAppStateChange((appState) => {
    if (appState === 'background' && isFocused) {
      setPhase('waiting');
    }
  });

  return (
    <NightScreen>
      {isFocused && phase !== 'waiting' && <KeepAwake />}
      <NightHeader title="Get ready!" closeLabel="Back" onClose={navigation.goBack} />
      {phase === 'counting' ? (
        isFocused && <Countdown child={child} onFinish={onReady} />
      ) : (
        <>
          <PreparationCards age={age} />
          <Button
            label="I’m ready!"
            icon="play"
            variant="gold"
            size="large"
            onPress={() => setPhase('counting')}
          />
          <Button
            label={phase === 'waiting' ? 'Take your time' : 'Wait for me'}
            icon="hand-back-right"
            variant="textOnDark"
            disabled={phase === 'waiting'}
            onPress={() => setPhase('waiting')}
          />
        </>
      )}
    </NightScreen>
  );
}
