import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { getAvatar, getBackground } from '../../../catalog/unlockables';
import { AppText } from '../../../components/shared/AppText';
import { BottomPanel } from '../../../components/shared/BottomPanel';
import { Card } from '../../../components/shared/Card';
import { CompanionStage } from '../../../components/shared/CompanionStage';
import { StarCounter } from '../../../components/shared/CounterPill';
import { Row } from '../../../components/shared/Row';
import { ScreenSurface } from '../../../components/shared/Screen';
import { Touchable } from '../../../components/shared/Touchable';
import { isBedtime } from '../../../domain/companion';
import { getCareRefusal, getCompanionEmotion } from '../../../domain/companionCare';
import { useSave } from '../../../hooks/useSave';
import { selectNowMs } from '../../../store/slices/clockSlice';
import { selectActiveRecord } from '../../../store/slices/familySlice';
import { careForCompanion } from '../../../store/thunks/companionCare';
import { gradients, spacing } from '../../../theme';
import { BUDDY_STATES } from '../buddyStates';
import { BuddyFigure } from '../components/BuddyFigure';
import { CareButton } from '../components/CareButton';
import { Meter } from '../components/Meter';
import { useBuddyReaction } from '../hooks/useBuddyReaction';

export function BuddyScreen() {
  const record = useSelector(selectActiveRecord);
  const { child, companion, recentSessions } = record;
  const { name, foodId } = getAvatar(child.avatarId);
  const isAsleep = isBedtime(recentSessions, useSelector(selectNowMs));
  const { stateId, reactionCount, startReaction } = useBuddyReaction(
    isAsleep ? 'asleep' : getCompanionEmotion(companion),
  );
  const save = useSave();

  function getCareProps(action) {
    return {
      refusal: getCareRefusal(record, action),
      async onPress() {
        const { isSaved, result: refusal } = await save(careForCompanion(child.id, action));
        if (isSaved) {
          startReaction(refusal ?? action);
        }
      },
    };
  }

  return (
    <ScreenSurface statusBarStyle={getBackground(child.backgroundId).statusBarStyle}>
      <CompanionStage
        backgroundId={child.backgroundId}
        header={
          <Row style={styles.header}>
            <Card style={styles.nameCard}>
              <AppText variant="heading" role="heading">
                {name}
              </AppText>
            </Card>
            <StarCounter starCount={child.stars} />
          </Row>
        }
        message={BUDDY_STATES[stateId].text}
        renderAvatar={(size) => (
          <Touchable aria-label={`Tickle ${name}`} onPress={() => startReaction('tickle')}>
            <BuddyFigure
              child={child}
              size={size}
              stateId={stateId}
              reactionCount={reactionCount}
            />
          </Touchable>
        )}
      />
      <BottomPanel hasTabBar>
        <Row gap={spacing.ms}>
          <Meter
            label="Energy"
            imageKey="icons/energy"
            value={companion.energy}
            gradient={gradients.gold}
          />
          <Meter
            label="Mood"
            imageKey="icons/heart"
            value={companion.mood}
            gradient={gradients.pink}
          />
        </Row>
        <Row gap={spacing.ms}>
          <CareButton label="Feed" imageKey={`foods/${foodId}`} {...getCareProps('feed')} />
          <CareButton label="Play" imageKey="icons/ball" {...getCareProps('play')} />
        </Row>
      </BottomPanel>
    </ScreenSurface>
  );
}

const styles = StyleSheet.create({
  header: { justifyContent: 'space-between', paddingVertical: spacing.xs },
  nameCard: { paddingVertical: spacing.ms },
});
