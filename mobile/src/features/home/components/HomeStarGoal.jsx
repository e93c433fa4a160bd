import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/shared/Button';
import { DialogFrame } from '../../../components/shared/Dialog';
import { Illustration } from '../../../components/shared/Illustration';
import { StarGoalJar } from '../../../components/shared/StarGoalJar';
import { StarGoalProgress } from '../../../components/shared/StarGoalProgress';
import { Tag } from '../../../components/shared/Tag';
import { Touchable } from '../../../components/shared/Touchable';
import { countGoalStars, formatGoalProgress, isGoalReached } from '../../../domain/starGoal';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { useServices } from '../../../services/ServicesContext';
import { colors, radii, shadows, spacing } from '../../../theme';

export function HomeStarGoal({ childId, goal }) {
  const navigation = useNavigation();
  const { audio } = useServices();
  const jarSize = useLayoutSize().contentWidth * 0.18;
  const [isOpen, setIsOpen] = useState(false);
  const isReached = isGoalReached(goal);

  function openDetails() {
    audio.speakPrompt(isReached ? 'reward-goal-full' : 'goal-progress');
    setIsOpen(true);
  }

  function openGate() {
    setIsOpen(false);
    navigation.navigate('Parent', { screen: 'StarGoal', params: { childId } });
  }

  return (
    <>
      <Touchable
        aria-label={`Star jar for ${goal.title}: ${formatGoalProgress(goal)}`}
        onPress={openDetails}
        style={styles.jar}
      >
        <StarGoalJar goal={goal} size={jarSize} />
        <View style={styles.treat}>
          <Illustration imageKey={`treats/${goal.treatId}`} size={jarSize * 0.44} />
        </View>
        <Tag
          label={isReached ? 'Full!' : `${countGoalStars(goal)}/${goal.targetStars}`}
          backgroundColor={isReached ? colors.gold : colors.card}
        />
      </Touchable>
      {isOpen && (
        <DialogFrame onDismiss={() => setIsOpen(false)}>
          <StarGoalProgress goal={goal} />
          <View style={styles.actions}>
            {isReached && (
              <Button label="Show a grown-up" icon="human-male-child" onPress={openGate} />
            )}
            <Button
              label="OK"
              icon="check-bold"
              variant={isReached ? 'secondary' : 'primary'}
              onPress={() => setIsOpen(false)}
            />
          </View>
        </DialogFrame>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  jar: {
    position: 'absolute',
    right: -spacing.xs,
    bottom: -spacing.sm,
    alignItems: 'center',
    padding: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.card,
    ...shadows.floating,
  },
  treat: {
    position: 'absolute',
    top: -spacing.md,
    right: -spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
    ...shadows.card,
  },
  actions: { marginTop: spacing.md, gap: spacing.sm },
});
