import { useState } from 'react';
import { useSelector } from 'react-redux';

import { Button } from '../../../components/shared/Button';
import { CoverCard } from '../../../components/shared/CoverCard';
import { Grid } from '../../../components/shared/Grid';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { useSpokenPrompt } from '../../../hooks/useSpokenPrompt';
import { useStartBrushing } from '../../../hooks/useStartBrushing';
import { useServices } from '../../../services/ServicesContext';
import { selectActiveRecord } from '../../../store/slices/familySlice';
import { SceneScreen } from '../../../components/shared/SceneScreen';
import { CompanionHeader } from '../../../components/shared/CompanionHeader';
import { getBackground } from '../../../catalog/unlockables';

const MODE_CARDS = {
  story: {
    title: 'Story Time',
    subtitle: 'A picture book',
    listRoute: 'StoryList',
    actionLabel: 'Pick a story',
  },
  sing: {
    title: 'Sing Along',
    subtitle: 'Brush to the beat',
    listRoute: 'SongList',
    actionLabel: 'Pick a song',
  },
  facts: { title: 'Fun Facts', subtitle: 'Your favorite topics', actionLabel: 'Start' },
  fun: { title: 'Fun Mode', subtitle: 'Jokes and riddles', actionLabel: 'Start' },
};

export function ModeSelectScreen({ navigation }) {
  const { audio } = useServices();
  const { child, recentSessions } = useSelector(selectActiveRecord);
  const { isCompact } = useLayoutSize();
  const startBrushing = useStartBrushing();
  const [selectedMode, setSelectedMode] = useState(recentSessions.at(-1)?.mode ?? 'story');
  useSpokenPrompt('choose-mode');

  function selectMode(mode) {
    setSelectedMode(mode);
    if (MODE_CARDS[mode].listRoute) {
      navigation.navigate(MODE_CARDS[mode].listRoute);
    } else {
      audio.speakPrompt(`mode-${mode}`);
    }
  }

  const { listRoute, actionLabel } = MODE_CARDS[selectedMode];
  return (
    <SceneScreen
      imageKey={`backgrounds/${child.backgroundId}`}
      statusBarStyle={getBackground(child.backgroundId).statusBarStyle}
      header={<CompanionHeader child={child} pose="wave" message="Pick your fun!" />}
      footer={
        <Button
          label={actionLabel}
          icon="play"
          size="large"
          onPress={() => (listRoute ? navigation.navigate(listRoute) : startBrushing(selectedMode))}
        />
      }
    >
      <Grid columnCount={2} role="radiogroup" aria-label="Modes">
        {Object.entries(MODE_CARDS).map(([mode, { title, subtitle }]) => (
          <CoverCard
            key={mode}
            imageKey={`modes/${mode}`}
            aspectRatio={isCompact ? 3 / 2 : 4 / 3}
            title={title}
            subtitle={subtitle}
            isSelected={mode === selectedMode}
            onSelect={() => selectMode(mode)}
          />
        ))}
      </Grid>
    </SceneScreen>
  );
}
