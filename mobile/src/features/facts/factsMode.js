import { FACTS } from '../../catalog/facts';
import { MODE_TITLES } from '../../catalog/modes';
import { createPlaylist, ITEM_INTERVAL_MS } from '../../domain/playlist';
import { scheduleVoiceClips } from '../../domain/voiceSchedule';
import { FactPanel } from './components/FactPanel';

function createPlan({ session, record, getFraction }) {
  const favoriteFacts = FACTS.filter(({ categoryId }) =>
    record.child.topicIds.includes(categoryId),
  );
  const facts = createPlaylist(
    favoriteFacts,
    record.heardIds.facts,
    session.plannedSec,
    getFraction,
  );
  const clips = facts.map(({ id, durationMs }, index) => ({
    audioKey: `facts/${id}`,
    startMs: index * ITEM_INTERVAL_MS,
    durationMs,
  }));
  return {
    title: MODE_TITLES.facts,
    trackKey: 'effects/music-facts',
    isTrackLooping: true,
    voiceClips: scheduleVoiceClips(session.plannedSec * 1000, clips),
    playlistIds: facts.map(({ id }) => id),
  };
}

export const factsMode = { Panel: FactPanel, createPlan };
