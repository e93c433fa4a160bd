import { useState } from 'react';
import { useSelector } from 'react-redux';

import { MODE_TITLES } from '../../../catalog/modes';
import { getBackground } from '../../../catalog/unlockables';
import { Button } from '../../../components/shared/Button';
import { CompanionHeader } from '../../../components/shared/CompanionHeader';
import { CoverCard } from '../../../components/shared/CoverCard';
import { Grid } from '../../../components/shared/Grid';
import { SceneScreen } from '../../../components/shared/SceneScreen';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { useSpokenPrompt } from '../../../hooks/useSpokenPrompt';
import { useStartBrushing } from '../../../hooks/useStartBrushing';
import { useServices } from '../../../services/ServicesContext';
import { selectActiveRecord } from '../../../store/slices/familySlice';

const MODE_CARDS = {
  story: {
    subtitle: 'A picture book',
    listRoute: 'StoryList',
    actionLabel: 'Pick a story',
  },
  sing: {
    subtitle: 'Brush to the beat',
    listRoute: 'SongList',
    actionLabel: 'Pick a song',
  },
  facts: { subtitle: 'Your favorite topics', actionLabel: 'Start' },
  fun: { subtitle: 'Jokes and riddles', actionLabel: 'Start' },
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
        {Object.entries(MODE_CARDS).map(([mode, { subtitle }]) => (
          <CoverCard
            key={mode}
            imageKey={`modes/${mode}`}
            aspectRatio={isCompact ? 3 / 2 : 4 / 3}
            title={MODE_TITLES[mode]}
            subtitle={subtitle}
            isSelected={mode === selectedMode}
            onSelect={() => selectMode(mode)}
          />
        ))}
      </Grid>
    </SceneScreen>
  );
}
