/** Returns the index of the last start at or before `positionMs`, or 0 before the first. */
export function getActiveIndex(startsMs, positionMs) {
  return Math.max(
    startsMs.findLastIndex((startMs) => startMs <= positionMs),
    0,
  );
}

// A caption appears slightly before its first word, so that a reader can find it.
const LINE_LEAD_MS = 150;

/** A line is `{ text, wordStartsMs, endMs }`, with one start per space-separated word. */
export function getLineIndex(lines, positionMs) {
  const startsMs = lines.map((line, index) =>
    Math.max(line.wordStartsMs[0] - LINE_LEAD_MS, lines[index - 1]?.endMs ?? 0),
  );
  return getActiveIndex(startsMs, positionMs);
}

/** Returns the index of the spoken word: -1 before `line` starts, its word count after it ends. */
export function getWordIndex(line, positionMs) {
  if (positionMs >= line.endMs) {
    return line.wordStartsMs.length;
  }
  return line.wordStartsMs.findLastIndex((startMs) => startMs <= positionMs);
}
