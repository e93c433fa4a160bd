import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';

import { ChildAvatar } from '../../../components/shared/Avatar';
import { SleepMark } from '../../../components/shared/SleepMark';
import { useTimeout } from '../../../hooks/useTimeout';

const YAWN_MS = 2200;

export function AwakeCompanion({ child, size }) {
  return <ChildAvatar child={child} pose="wave" size={size} isAnimated={useIsFocused()} />;
}

export function SleepingCompanion({ child, size }) {
  const isFocused = useIsFocused();
  const [isYawning, setIsYawning] = useState(true);
  useTimeout(() => setIsYawning(false), isFocused ? YAWN_MS : null);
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
