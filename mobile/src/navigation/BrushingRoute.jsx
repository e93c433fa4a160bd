import { BrushingScreen } from '../features/brushing/screens/BrushingScreen';
import { factsMode } from '../features/facts/factsMode';
import { jokesMode } from '../features/jokes/jokesMode';
import { songMode } from '../features/songs/songMode';
import { storyMode } from '../features/stories/storyMode';

const MODE_DEFINITIONS = { story: storyMode, sing: songMode, facts: factsMode, fun: jokesMode };

/** Gives the one brushing screen the chosen mode's panel and audio plan. */
export function BrushingRoute({ route }) {
  const { mode, contentId } = route.params;
  return (
    <BrushingScreen mode={mode} contentId={contentId} modeDefinition={MODE_DEFINITIONS[mode]} />
  );
}
