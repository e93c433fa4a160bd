import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/shared/AppText';
import { Button } from '../../../components/shared/Button';
import { Card } from '../../../components/shared/Card';
import { Dialog } from '../../../components/shared/Dialog';
import { Screen } from '../../../components/shared/Screen';
import { StarGoalProgress } from '../../../components/shared/StarGoalProgress';
import { StateView } from '../../../components/shared/StateView';
import { isGoalReached } from '../../../domain/starGoal';
import { useSave } from '../../../hooks/useSave';
import { removeStarGoal } from '../../../store/thunks/starGoals';
import { colors } from '../../../theme';

const RULE_TEXT =
  'The jar takes up to 3 stars each morning and each evening. Feeding the buddy never empties it.';

export function StarGoalOverview({ child, goal, header, onEdit }) {
  const save = useSave();
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);

  function removeGoal() {
    setIsConfirmingRemoval(false);
    save(removeStarGoal(child.id));
  }

  if (goal === null) {
    return (
      <Screen header={header}>
        <StateView
          imageKey="spots/goal"
          title="A treat to brush toward"
          message={`Pick a treat, and ${child.name} fills a jar of stars to earn it.`}
        >
          <Button label="Set a goal" icon="star" onPress={onEdit} />
        </StateView>
      </Screen>
    );
  }
  const isReached = isGoalReached(goal);
  return (
    <Screen header={header} contentStyle={styles.content}>
      <Card variant="parent">
        <StarGoalProgress goal={goal} />
      </Card>
      <AppText color={colors.textSecondary} align="center">
        {isReached
          ? `${child.name} filled the jar! Once the treat is given, you can set the next goal.`
          : RULE_TEXT}
      </AppText>
      {isReached && <Button label="Mark as given" icon="check-bold" onPress={removeGoal} />}
      <Button label="Change goal" icon="pencil" variant="secondary" onPress={onEdit} />
      {!isReached && (
        <Button
          label="Remove goal"
          variant="dangerText"
          onPress={() => setIsConfirmingRemoval(true)}
        />
      )}
      <Dialog
        isVisible={isConfirmingRemoval}
        onDismiss={() => setIsConfirmingRemoval(false)}
        title="Remove this goal?"
        message={`The jar goes away. ${child.name} keeps every star.`}
      >
        <Button label="Remove" variant="danger" onPress={removeGoal} />
        <Button label="Keep goal" variant="text" onPress={() => setIsConfirmingRemoval(false)} />
      </Dialog>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
});
