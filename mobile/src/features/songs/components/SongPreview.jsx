import { ProgressRing } from '../../../components/shared/ProgressRing';
import { useTrackPlayback } from '../../../hooks/useTrackPlayback';

const PREVIEW_MS = 10_000;

/** Plays the song's hook while mounted, and draws its progress around the preview button. */
export function SongPreview({ song, onStop }) {
  const startMs = song.previewStartSec * 1000;
  const positionMs = useTrackPlayback({
    audioKey: `songs/${song.id}`,
    startMs,
    endMs: startMs + PREVIEW_MS,
    onStop,
  });
  return <ProgressRing fraction={(positionMs - startMs) / PREVIEW_MS} />;
}
