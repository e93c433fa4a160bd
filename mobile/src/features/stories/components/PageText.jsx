import { KeepAwake } from '../../../components/shared/KeepAwake';
import { ReadAlongLine } from '../../../components/shared/ReadAlongLine';
import { getWordIndex } from '../../../domain/timeline';
import { useTrackPlayback } from '../../../hooks/useTrackPlayback';

/** A page's full text. Without `positionMs`, no word is highlighted or dimmed. */
export function PageText({ story, pageIndex, positionMs = Infinity }) {
  return story.pages[pageIndex].lines.map((line, index) => (
    <ReadAlongLine key={index} text={line.text} wordIndex={getWordIndex(line, positionMs)} />
  ));
}

/** Reads the page aloud. It ends with `onFinish`, or with `onInterrupt` if it stops before the last word. */
export function NarratedPageText({ story, pageIndex, onFinish, onInterrupt }) {
  const lastWordStartMs = story.pages[pageIndex].lines.at(-1).wordStartsMs.at(-1);
  const positionMs = useTrackPlayback({
    audioKey: `stories/${story.id}/page-${pageIndex + 1}`,
    onStop(stopPositionMs) {
      if (stopPositionMs >= lastWordStartMs) {
        onFinish();
      } else {
        onInterrupt();
      }
    },
  });
  return (
    <>
      <KeepAwake />
      <PageText story={story} pageIndex={pageIndex} positionMs={positionMs} />
    </>
  );
}
