import { getStory, getStoryTimeline } from '../../../catalog/stories';
import { CaptionedPicture } from '../../../components/shared/CaptionedPicture';
import { TimedCaption } from '../../../components/shared/TimedCaption';
import { getActiveIndex } from '../../../domain/timeline';
import { useTimerValue } from '../../../hooks/useTimerValue';
import { EndTitle } from './EndTitle';
import { StoryPicture } from './StoryPicture';

export function StoryPanel({ session }) {
  const { pageStartsMs, endCardMs, lines } = getStoryTimeline(
    session.contentId,
    session.plannedSec,
  );
  const pageIndex = useTimerValue((timer) => getActiveIndex(pageStartsMs, timer.elapsedMs));
  const hasEnded = useTimerValue((timer) => timer.elapsedMs >= endCardMs);
  return (
    <CaptionedPicture caption={hasEnded ? <EndTitle /> : <TimedCaption lines={lines} />}>
      <StoryPicture story={getStory(session.contentId)} pageIndex={pageIndex} />
    </CaptionedPicture>
  );
}
