import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import { MenuGroup } from '../../../components/shared/MenuGroup';
import { MenuRow } from '../../../components/shared/MenuRow';
import { StarGoalRow } from '../../../components/shared/StarGoalRow';
import { useIs24HourClock } from '../../../hooks/useIs24HourClock';
import { selectNowMs } from '../../../store/slices/clockSlice';
import { selectEntitlement } from '../../../store/slices/entitlementSlice';
import { selectNotificationPermission } from '../../../store/slices/notificationsSlice';
import { describeChildren, describeEntitlement, describeReminders } from '../menuDetails';

/** `selectedRecord` is undefined when the family has no child. */
export function FamilyMenu({ records, selectedRecord }) {
  const { navigate } = useNavigation();
  const entitlement = useSelector(selectEntitlement);
  const nowMs = useSelector(selectNowMs);
  const permission = useSelector(selectNotificationPermission);
  const is24Hour = useIs24HourClock();
  return (
    <MenuGroup>
      <MenuRow
        icon="account-child"
        title="Children"
        detail={describeChildren(records)}
        onPress={() => navigate('Children')}
      />
      {selectedRecord && (
        <StarGoalRow childId={selectedRecord.child.id} goal={selectedRecord.starGoal} />
      )}
      {selectedRecord && (
        <MenuRow
          icon="bell-ring"
          tone="pink"
          title="Reminders"
          detail={describeReminders(selectedRecord.reminders, permission, is24Hour)}
          onPress={() => navigate('Reminders', { childId: selectedRecord.child.id })}
        />
      )}
      <MenuRow
        icon="lock-open-variant"
        tone="mint"
        title="Family unlock"
        detail={describeEntitlement(entitlement, nowMs)}
        onPress={() => navigate('Purchase')}
      />
      <MenuRow
        icon="cog"
        tone="sky"
        title="Settings"
        detail="Sound, mirror and data"
        onPress={() => navigate('Settings')}
      />
    </MenuGroup>
  );
}
