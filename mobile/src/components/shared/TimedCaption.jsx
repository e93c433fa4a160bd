import { getLineIndex, getWordIndex } from '../../domain/timeline';
import { TICK_INTERVAL_MS, useTimerValue } from '../../hooks/useTimerValue';
import { ReadAlongLine } from './ReadAlongLine';

// Reading half a tick ahead centers the highlight's error on zero: at most 85 ms either way.
function getCaptionMs(timer) {
  return timer.elapsedMs + TICK_INTERVAL_MS / 2;
}

/** Shows the line of `lines` that the running session has reached, with its word highlighted. */
export function TimedCaption({ lines }) {
  const line = useTimerValue((timer) => lines[getLineIndex(lines, getCaptionMs(timer))]);
  const wordIndex = useTimerValue((timer) => getWordIndex(line, getCaptionMs(timer)));
  return <ReadAlongLine text={line.text} wordIndex={wordIndex} />;
}
