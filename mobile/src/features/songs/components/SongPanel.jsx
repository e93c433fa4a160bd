import { getSong, getSongSlideKey } from '../../../catalog/songs';
import { CaptionedPicture } from '../../../components/shared/CaptionedPicture';
import { Slideshow } from '../../../components/shared/Slideshow';
import { TimedCaption } from '../../../components/shared/TimedCaption';
import { getActiveIndex } from '../../../domain/timeline';
import { useTimerValue } from '../../../hooks/useTimerValue';

export function SongPanel({ session }) {
  const song = getSong(session.contentId);
  const slideStartsMs = song.slides.map(({ startMs }) => startMs);
  const slideIndex = useTimerValue((timer) => getActiveIndex(slideStartsMs, timer.elapsedMs));
  return (
    <CaptionedPicture caption={<TimedCaption lines={song.lines} />}>
      <Slideshow
        imageKeys={song.slides.map(({ number }) => getSongSlideKey(song, number))}
        activeIndex={slideIndex}
        description={song.slidePictures[song.slides[slideIndex].number - 1]}
      />
    </CaptionedPicture>
  );
}
