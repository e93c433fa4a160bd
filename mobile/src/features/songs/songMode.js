import { getSong } from '../../catalog/songs';
import { scheduleVoiceClips } from '../../domain/voiceSchedule';
import { SongPanel } from './components/SongPanel';

export const songMode = {
  Panel: SongPanel,
  createPlan: ({ session }) => ({
    title: getSong(session.contentId).title,
    trackKey: `songs/${session.contentId}`,
    isTrackLooping: false,
    voiceClips: scheduleVoiceClips(session.plannedSec * 1000, []),
    playlistIds: [],
  }),
};
