import { getStoryPageKey } from '../../../catalog/stories';
import { Slideshow } from '../../../components/shared/Slideshow';

export function StoryPicture({ story, pageIndex }) {
  return (
    <Slideshow
      imageKeys={story.pages.map((_, index) => getStoryPageKey(story, index))}
      activeIndex={pageIndex}
      description={story.pages[pageIndex].picture}
    />
  );
}
