import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { View } from 'react-native';

import { ChildAvatar } from '../../../components/shared/Avatar';
import { SleepMark } from '../../../components/shared/SleepMark';
import { useSpokenPrompt } from '../../../hooks/useSpokenPrompt';
import { useTimeout } from '../../../hooks/useTimeout';
import { useServices } from '../../../services/ServicesContext';

const YAWN_MS = 2200;

export function AwakeCompanion({ child, size }) {
  return <ChildAvatar child={child} pose="wave" size={size} isAnimated={useIsFocused()} />;
}

export function SleepingCompanion({ child, size }) {
  const { audio } = useServices();
  const isFocused = useIsFocused();
  const [isYawning, setIsYawning] = useState(true);
  useTimeout(() => setIsYawning(false), isFocused ? YAWN_MS : null);
  useSpokenPrompt(isYawning ? null : 'home-goodnight');
  useEffect(() => {
    if (isFocused && isYawning) {
      audio.playEffect('yawn');
    }
  }, [audio, isFocused, isYawning]);
  return (
    <View
      accessible
      role="img"
      aria-label={isYawning ? 'Your buddy yawns' : 'Your buddy is asleep'}
    >
      <ChildAvatar
        child={child}
        pose="rest"
        face={isYawning ? 'yawn' : 'asleep'}
        size={size}
        isAnimated={isFocused}
      />
      {!isYawning && <SleepMark avatarSize={size} />}
    </View>
  );
}
