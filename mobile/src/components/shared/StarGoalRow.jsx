import { useNavigation } from '@react-navigation/native';

import { formatGoalProgress, isGoalReached } from '../../domain/starGoal';
import { MenuRow } from './MenuRow';

function describeStarGoal(goal) {
  if (goal === null) {
    return 'Pick a treat to brush toward';
  }
  const progress = isGoalReached(goal) ? 'reached!' : formatGoalProgress(goal);
  return `${goal.title}: ${progress}`;
}

/** The parent area's link to a child's star goal. `goal` is null when none is set. */
export function StarGoalRow({ childId, goal }) {
  const navigation = useNavigation();
  return (
    <MenuRow
      icon="star"
      tone="gold"
      title="Star goal"
      detail={describeStarGoal(goal)}
      onPress={() => navigation.navigate('StarGoal', { childId })}
    />
  );
}
