import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { getStory } from '../../../catalog/stories';
import { Button } from '../../../components/shared/Button';
import { IconButton } from '../../../components/shared/IconButton';
import { NightHeader, NightScreen } from '../../../components/shared/NightScreen';
import { Row } from '../../../components/shared/Row';
import { StepDots } from '../../../components/shared/StepDots';
import { useExclusiveAudio } from '../../../hooks/useExclusiveAudio';
import { useServices } from '../../../services/ServicesContext';
import { colors, radii, spacing } from '../../../theme';
import { BookEnding } from '../components/BookEnding';
import { NarratedPageText, PageText } from '../components/PageText';
import { StoryPicture } from '../components/StoryPicture';

export function BedtimeBookScreen({ navigation, route }) {
  const story = getStory(route.params.storyId);
  const { audio } = useServices();
  const isFocused = useIsFocused();
  // The index after the last page is the ending.
  const [pageIndex, setPageIndex] = useState(0);
  const [isReadAloud, setIsReadAloud] = useState(true);
  const isEnding = pageIndex === story.pages.length;
  const pictureIndex = isEnding ? pageIndex - 1 : pageIndex;
  const PageTextView = isReadAloud && isFocused ? NarratedPageText : PageText;
  const { width, height } = useWindowDimensions();
  useExclusiveAudio();

  function turnPage(pageOffset) {
    if (isReadAloud) {
      audio.playEffect('page-turn');
    }
    setPageIndex(pageIndex + pageOffset);
  }

  return (
    <NightScreen>
      <NightHeader
        title={story.title}
        closeLabel="Close book"
        onClose={navigation.goBack}
        trailing={
          <IconButton
            role="switch"
            icon={isReadAloud ? 'volume-high' : 'volume-off'}
            label="Read aloud"
            aria-checked={isReadAloud}
            onPress={() => setIsReadAloud(!isReadAloud)}
          />
        }
      >
        <StepDots stepName="Page" stepCount={story.pages.length} stepIndex={pictureIndex} />
      </NightHeader>
      <View style={styles.book}>
        <View style={{ height: Math.min(width * 0.72, height / 2) }}>
          <StoryPicture story={story} pageIndex={pictureIndex} />
        </View>
        <ScrollView key={pageIndex} style={styles.textArea} contentContainerStyle={styles.text}>
          {isEnding ? (
            <BookEnding question={story.question} isReadAloud={isReadAloud} />
          ) : (
            <PageTextView
              story={story}
              pageIndex={pageIndex}
              onFinish={() => turnPage(1)}
              onInterrupt={() => setIsReadAloud(false)}
            />
          )}
        </ScrollView>
      </View>
      <Row>
        <IconButton
          icon="arrow-left"
          label="Previous page"
          disabled={pageIndex === 0}
          onPress={() => turnPage(-1)}
        />
        <Button
          label={isEnding ? 'Good night' : 'Next page'}
          icon={isEnding ? 'weather-night' : 'arrow-right'}
          variant="gold"
          onPress={isEnding ? navigation.goBack : () => turnPage(1)}
          style={styles.mainButton}
        />
      </Row>
    </NightScreen>
  );
}

const styles = StyleSheet.create({
  book: { flex: 1, borderRadius: radii.card, backgroundColor: colors.caption, overflow: 'hidden' },
  textArea: { flex: 1 },
  text: { flexGrow: 1, justifyContent: 'center', gap: spacing.sm, padding: spacing.ms },
  mainButton: { flex: 1 },
});
