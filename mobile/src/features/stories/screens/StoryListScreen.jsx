import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { getStory, getStoryCoverKey, STORIES } from '../../../catalog/stories';
import { GradientHeader } from '../../../components/shared/GradientHeader';
import { Grid } from '../../../components/shared/Grid';
import { IconButton } from '../../../components/shared/IconButton';
import { Screen } from '../../../components/shared/Screen';
import { getSessionSlot } from '../../../domain/dates';
import { sortByLeastRecent } from '../../../domain/playlist';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { useSpokenPrompt } from '../../../hooks/useSpokenPrompt';
import { useStartBrushing } from '../../../hooks/useStartBrushing';
import { useServices } from '../../../services/ServicesContext';
import { selectNowMs } from '../../../store/slices/clockSlice';
import { selectActiveRecord } from '../../../store/slices/familySlice';
import { StoryCard } from '../components/StoryCard';
import { StartBar } from '../../../components/shared/StartBar';
import { spacing } from '../../../theme';

const SUGGESTION_LABELS = { morning: 'Today’s pick', evening: 'Tonight’s pick' };

export function StoryListScreen({ navigation }) {
  const { audio } = useServices();
  const heardIds = useSelector(selectActiveRecord).heardIds.story;
  const slot = getSessionSlot(useSelector(selectNowMs));
  const { isTablet } = useLayoutSize();
  const startBrushing = useStartBrushing();
  const [suggestedStory] = useState(() => sortByLeastRecent(STORIES, heardIds)[0]);
  const [selectedId, setSelectedId] = useState(suggestedStory.id);
  const selectedStory = getStory(selectedId);
  useSpokenPrompt('choose-story');

  function selectStory(storyId) {
    setSelectedId(storyId);
    audio.speakPrompt(`story-${storyId}`);
  }

  function getCardProps(story) {
    return {
      story,
      isHeard: heardIds.includes(story.id),
      isSelected: story.id === selectedId,
      onSelect: () => selectStory(story.id),
      onOpenBook: () => navigation.navigate('BedtimeBook', { storyId: story.id }),
    };
  }

  return (
    <Screen
      header={
        <GradientHeader
          title="Story Time"
          subtitle={`${heardIds.length} of ${STORIES.length} stories heard`}
          onBack={navigation.goBack}
          trailing={
            <IconButton
              icon="volume-high"
              label="Say the title"
              onPress={() => selectStory(selectedId)}
            />
          }
        />
      }
      footer={
        <StartBar
          imageKey={getStoryCoverKey(selectedStory)}
          title={selectedStory.title}
          onStart={() => startBrushing('story', selectedId)}
        />
      }
    >
      <View role="radiogroup" aria-label="Stories" style={styles.list}>
        <StoryCard {...getCardProps(suggestedStory)} suggestionLabel={SUGGESTION_LABELS[slot]} />
        <Grid columnCount={isTablet ? 3 : 2}>
          {STORIES.filter((story) => story !== suggestedStory).map((story) => (
            <StoryCard key={story.id} {...getCardProps(story)} />
          ))}
        </Grid>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.ms },
});
