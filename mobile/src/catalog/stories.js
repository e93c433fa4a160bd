import { createLookup } from './createLookup';
import STORIES from './generated/stories.json';
import STORY_TIMELINES from './generated/storyTimelines.json';

export { STORIES };

export const getStory = createLookup('story', STORIES);

export function getStoryTimeline(storyId, plannedSec) {
  return STORY_TIMELINES[storyId][plannedSec];
}

export function getStoryPageKey(story, pageIndex) {
  return `stories/${story.id}/${pageIndex + 1}`;
}

export function getStoryCoverKey(story) {
  return getStoryPageKey(story, story.coverPage - 1);
}
