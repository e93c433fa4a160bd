import { getStoryCoverKey } from '../../../catalog/stories';
import { CoverCard } from '../../../components/shared/CoverCard';
import { IconButton } from '../../../components/shared/IconButton';
import { InlineIllustration } from '../../../components/shared/Illustration';
import { Row } from '../../../components/shared/Row';
import { Tag } from '../../../components/shared/Tag';

/** With `suggestionLabel`, it is the wide card at the top of the list. */
export function StoryCard({ story, suggestionLabel, isHeard, isSelected, onSelect, onOpenBook }) {
  return (
    <CoverCard
      imageKey={getStoryCoverKey(story)}
      aspectRatio={suggestionLabel ? 5 / 3 : 4 / 3}
      title={story.title}
      subtitle={story.lesson}
      label={`${story.title}, ${story.lesson}, ${isHeard ? 'heard' : 'new'}`}
      tag={
        <Row>
          {isHeard && <InlineIllustration imageKey="icons/star" size={36} />}
          {suggestionLabel && <Tag label={suggestionLabel} />}
        </Row>
      }
      action={
        isHeard && (
          <IconButton
            icon="book-open-page-variant"
            variant="inset"
            label={`Read ${story.title} as a bedtime book`}
            onPress={onOpenBook}
          />
        )
      }
      isSelected={isSelected}
      onSelect={onSelect}
    />
  );
}
