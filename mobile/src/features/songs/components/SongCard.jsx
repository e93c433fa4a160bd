import { getSongSlideKey } from '../../../catalog/songs';
import { CoverCard } from '../../../components/shared/CoverCard';
import { IconButton } from '../../../components/shared/IconButton';
import { SongPreview } from './SongPreview';

export function SongCard({
  song,
  isSelected,
  isPreviewing,
  onSelect,
  onStartPreview,
  onStopPreview,
}) {
  return (
    <CoverCard
      imageKey={getSongSlideKey(song, 1)}
      title={song.title}
      subtitle={song.style}
      action={
        <>
          <IconButton
            icon={isPreviewing ? 'stop' : 'music-note'}
            variant="inset"
            label={isPreviewing ? 'Stop preview' : `Preview ${song.title}`}
            onPress={isPreviewing ? onStopPreview : onStartPreview}
          />
          {isPreviewing && <SongPreview song={song} onStop={onStopPreview} />}
        </>
      }
      isSelected={isSelected}
      onSelect={onSelect}
    />
  );
}
