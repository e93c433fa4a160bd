import { useSelector } from 'react-redux';

import { AvatarPortrait } from '../../../components/shared/AvatarPortrait';
import { Button } from '../../../components/shared/Button';
import { GradientHeader } from '../../../components/shared/GradientHeader';
import { MenuGroup } from '../../../components/shared/MenuGroup';
import { MenuRow } from '../../../components/shared/MenuRow';
import { NoChildrenView } from '../../../components/shared/NoChildrenView';
import { Screen } from '../../../components/shared/Screen';
import { StarGoalRow } from '../../../components/shared/StarGoalRow';
import { formatDuration, getPlannedSec } from '../../../domain/duration';
import { selectNowMs } from '../../../store/slices/clockSlice';
import { selectChildRecords, selectUnreadableChildIds } from '../../../store/slices/familySlice';

function describeChild(child, nowMs) {
  const duration = formatDuration(getPlannedSec(child, nowMs));
  const autoSuffix = child.durationOverrideSec === null ? ' (Auto)' : '';
  return `Born ${child.birthYear}, level ${child.level}\nBrushes for ${duration}${autoSuffix}`;
}

export function ChildrenScreen({ navigation }) {
  const records = useSelector(selectChildRecords);
  const unreadableChildIds = useSelector(selectUnreadableChildIds);
  const nowMs = useSelector(selectNowMs);
  const hasProfiles = records.length + unreadableChildIds.length > 0;

  return (
    <Screen
      header={<GradientHeader title="Children" onBack={navigation.goBack} />}
      footer={
        hasProfiles && (
          <Button
            label="Add a child"
            icon="plus"
            onPress={() => navigation.navigate('ChildEditor')}
          />
        )
      }
    >
      {!hasProfiles && <NoChildrenView />}
      {records.map(({ child, starGoal }) => (
        <MenuGroup key={child.id}>
          <MenuRow
            leading={<AvatarPortrait avatarId={child.avatarId} size={72} />}
            title={child.name}
            titleVariant="heading"
            detail={describeChild(child, nowMs)}
            onPress={() => navigation.navigate('ChildEditor', { childId: child.id })}
          />
          <StarGoalRow childId={child.id} goal={starGoal} />
        </MenuGroup>
      ))}
      {unreadableChildIds.map((childId) => (
        <MenuGroup key={childId}>
          <MenuRow
            icon="account-alert"
            tone="danger"
            title="A profile didn’t open"
            detail="Its data is kept. See what you can do."
            onPress={() => navigation.navigate('ProfileRecovery', { childId })}
          />
        </MenuGroup>
      ))}
    </Screen>
  );
}
