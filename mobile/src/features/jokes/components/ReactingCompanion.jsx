import { useEffect } from 'react';
import { Animated, StyleSheet, View } from 'react-native';

import { ChildAvatar } from '../../../components/shared/Avatar';
import { interpolateWave, useLoopProgress } from '../../../hooks/useAnimation';
import { useMeasuredSize } from '../../../hooks/useMeasuredSize';
import { useServices } from '../../../services/ServicesContext';
import { spacing } from '../../../theme';

const HOP_PERIOD_MS = 500;

/** Waits during the question, smiles at the answer, and hops with a drum roll once it is spoken. */
export function ReactingCompanion({ child, isAnswerShown, isLaughing }) {
  const { audio } = useServices();
  const [{ height }, handleLayout] = useMeasuredSize();
  const translateY = interpolateWave(useLoopProgress(HOP_PERIOD_MS, isLaughing), 0, -spacing.ms);

  useEffect(() => {
    if (isLaughing) {
      audio.playEffect('rimshot');
    }
  }, [audio, isLaughing]);

  return (
    <View
      accessible
      role="img"
      aria-label={isAnswerShown ? 'Your buddy laughs' : 'Your buddy is thinking'}
      onLayout={handleLayout}
      style={styles.stage}
    >
      <Animated.View style={{ transform: [{ translateY }] }}>
        <ChildAvatar
          child={child}
          pose={isLaughing ? 'cheer' : 'hold'}
          face={isAnswerShown ? 'joy' : 'surprised'}
          size={height * 0.92}
        />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});
