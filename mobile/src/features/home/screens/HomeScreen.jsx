import { useSelector } from 'react-redux';

import { getBackground } from '../../../catalog/unlockables';
import { BottomPanel } from '../../../components/shared/BottomPanel';
import { Button } from '../../../components/shared/Button';
import { CompanionStage } from '../../../components/shared/CompanionStage';
import { ScreenSurface } from '../../../components/shared/Screen';
import { isBedtime } from '../../../domain/companion';
import { getSessionSlot } from '../../../domain/dates';
import { listCompletedSlots } from '../../../domain/session';
import { useSpokenPrompt } from '../../../hooks/useSpokenPrompt';
import { selectNowMs, selectToday } from '../../../store/slices/clockSlice';
import { selectActiveRecord } from '../../../store/slices/familySlice';
import { AwakeCompanion, SleepingCompanion } from '../components/HomeCompanion';
import { HomeHeader } from '../components/HomeHeader';
import { HomeStarGoal } from '../components/HomeStarGoal';
import { LevelProgress } from '../components/LevelProgress';
import { SlotTicks } from '../../../components/shared/SlotTicks';

function getGreeting(name, { isAsleep, isSlotDone }) {
  if (isAsleep) {
    // SleepingCompanion says it, after its yawn.
    return { promptId: null, text: `Good night, ${name}` };
  }
  if (isSlotDone) {
    return { promptId: 'home-done', text: 'Your teeth are sparkling!' };
  }
  return { promptId: 'home-ready', text: `Ready to brush, ${name}?` };
}

export function HomeScreen({ navigation }) {
  const { child, recentSessions, starGoal } = useSelector(selectActiveRecord);
  const nowMs = useSelector(selectNowMs);
  const today = useSelector(selectToday);
  const completedSlots = listCompletedSlots(recentSessions, today);
  const isAsleep = isBedtime(recentSessions, nowMs);
  const greeting = getGreeting(child.name, {
    isAsleep,
    isSlotDone: completedSlots.includes(getSessionSlot(nowMs)),
  });
  const Companion = isAsleep ? SleepingCompanion : AwakeCompanion;
  useSpokenPrompt(greeting.promptId);

  return (
    <ScreenSurface statusBarStyle={getBackground(child.backgroundId).statusBarStyle}>
      <CompanionStage
        backgroundId={child.backgroundId}
        header={
          <HomeHeader
            child={child}
            today={today}
            onSwitchChild={() => navigation.popTo('ProfilePicker')}
          />
        }
        message={greeting.text}
        renderAvatar={(size) => <Companion child={child} size={size} />}
      >
        {starGoal && <HomeStarGoal childId={child.id} goal={starGoal} />}
      </CompanionStage>
      <BottomPanel hasTabBar>
        <SlotTicks completedSlots={completedSlots} />
        <LevelProgress child={child} />
        <Button
          label="Brush!"
          icon="play"
          size="large"
          onPress={() => navigation.navigate('ModeSelect')}
        />
      </BottomPanel>
    </ScreenSurface>
  );
}
