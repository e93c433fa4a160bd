import { getStory } from '../../catalog/stories';
import { StoryPanel } from './components/StoryPanel';

export const storyMode = {
  Panel: StoryPanel,
  createPlan: ({ session }) => ({
    title: getStory(session.contentId).title,
    trackKey: `stories/${session.contentId}/${session.plannedSec}`,
    isTrackLooping: false,
    voiceClips: [],
    playlistIds: [],
  }),
};
