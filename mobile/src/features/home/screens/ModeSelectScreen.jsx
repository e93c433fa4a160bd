import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { Button } from '../../../components/shared/Button';
import { CoverCard } from '../../../components/shared/CoverCard';
import { GradientHeader } from '../../../components/shared/GradientHeader';
import { Grid } from '../../../components/shared/Grid';
import { Screen } from '../../../components/shared/Screen';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { useSpokenPrompt } from '../../../hooks/useSpokenPrompt';
import { useStartBrushing } from '../../../hooks/useStartBrushing';
import { useServices } from '../../../services/ServicesContext';
import { selectActiveRecord } from '../../../store/slices/familySlice';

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
  const { recentSessions } = useSelector(selectActiveRecord);
  const { isCompact, isTablet } = useLayoutSize();
  const isTallPhone = !isCompact && !isTablet;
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
    <Screen
      header={
        <GradientHeader
          title="Pick your fun"
          subtitle="What shall we do while we brush?"
          onBack={navigation.goBack}
        />
      }
      footer={
        <Button
          label={actionLabel}
          icon="play"
          size="large"
          onPress={() => (listRoute ? navigation.navigate(listRoute) : startBrushing(selectedMode))}
        />
      }
      contentStyle={styles.content}
    >
      <Grid columnCount={isTallPhone ? 1 : 2} role="radiogroup">
        {Object.entries(MODE_CARDS).map(([mode, { title, subtitle }]) => (
          <CoverCard
            key={mode}
            imageKey={`modes/${mode}`}
            isHorizontal={isTallPhone}
            title={title}
            subtitle={subtitle}
            isSelected={mode === selectedMode}
            onSelect={() => selectMode(mode)}
          />
        ))}
      </Grid>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
});
