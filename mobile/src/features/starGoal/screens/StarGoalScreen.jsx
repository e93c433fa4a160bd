import { useState } from 'react';
import { useSelector } from 'react-redux';

import { GradientHeader } from '../../../components/shared/GradientHeader';
import { selectChildRecord } from '../../../store/slices/familySlice';
import { StarGoalForm } from '../components/StarGoalForm';
import { StarGoalOverview } from '../components/StarGoalOverview';

export function StarGoalScreen({ navigation, route }) {
  const { child, starGoal } = useSelector((state) =>
    selectChildRecord(state, route.params.childId),
  );
  const [isEditing, setIsEditing] = useState(false);
  const goalProps = {
    child,
    goal: starGoal,
    header: (
      <GradientHeader title="Star goal" subtitle={`For ${child.name}`} onBack={navigation.goBack} />
    ),
  };
  return isEditing ? (
    <StarGoalForm {...goalProps} onSaved={() => setIsEditing(false)} />
  ) : (
    <StarGoalOverview {...goalProps} onEdit={() => setIsEditing(true)} />
  );
}
