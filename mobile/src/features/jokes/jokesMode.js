import { JOKES } from '../../catalog/jokes';
import { MODE_TITLES } from '../../catalog/modes';
import { ANSWER_DELAY_MS, createPlaylist, ITEM_INTERVAL_MS } from '../../domain/playlist';
import { scheduleVoiceClips } from '../../domain/voiceSchedule';
import { JokePanel } from './components/JokePanel';

function createJokeClips({ id, questionMs, answerMs }, index) {
  const startMs = index * ITEM_INTERVAL_MS;
  return [
    { audioKey: `jokes/${id}-question`, startMs, durationMs: questionMs },
    { audioKey: `jokes/${id}-answer`, startMs: startMs + ANSWER_DELAY_MS, durationMs: answerMs },
  ];
}

function createPlan({ session, record, getFraction }) {
  const jokes = createPlaylist(JOKES, record.heardIds.fun, session.plannedSec, getFraction);
  return {
    title: MODE_TITLES.fun,
    trackKey: 'effects/music-fun',
    isTrackLooping: true,
    voiceClips: scheduleVoiceClips(session.plannedSec * 1000, jokes.flatMap(createJokeClips)),
    playlistIds: jokes.map(({ id }) => id),
  };
}

export const jokesMode = { Panel: JokePanel, createPlan };
