import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';

import { GradientHeader } from '../../../components/shared/GradientHeader';
import { Grid } from '../../../components/shared/Grid';
import { Screen } from '../../../components/shared/Screen';
import { getAge } from '../../../domain/age';
import { sortByLeastRecent } from '../../../domain/playlist';
import { listSongsForAge } from '../../../domain/songs';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { useSpokenPrompt } from '../../../hooks/useSpokenPrompt';
import { useStartBrushing } from '../../../hooks/useStartBrushing';
import { useServices } from '../../../services/ServicesContext';
import { selectNowMs } from '../../../store/slices/clockSlice';
import { selectActiveRecord } from '../../../store/slices/familySlice';
import { SongCard } from '../components/SongCard';
import { StartBar } from '../../../components/shared/StartBar';
import { getSong, getSongSlideKey } from '../../../catalog/songs';

export function SongListScreen({ navigation }) {
  const { audio } = useServices();
  const { child, heardIds } = useSelector(selectActiveRecord);
  const age = getAge(child.birthYear, useSelector(selectNowMs));
  const { isTablet } = useLayoutSize();
  const startBrushing = useStartBrushing();
  const [songs] = useState(() => sortByLeastRecent(listSongsForAge(age), heardIds.sing));
  const [selectedId, setSelectedId] = useState(songs[0].id);
  const [previewId, setPreviewId] = useState(null);
  const selectedSong = getSong(selectedId);
  useSpokenPrompt('choose-song');
  useEffect(() => navigation.addListener('blur', () => setPreviewId(null)), [navigation]);

  function selectSong(songId) {
    setSelectedId(songId);
    setPreviewId(null);
    audio.speakPrompt(`song-${songId}`);
  }

  function startPreview(songId) {
    setSelectedId(songId);
    setPreviewId(songId);
  }

  return (
    <Screen
      header={
        <GradientHeader
          title="Sing Along"
          subtitle={`${songs.length} songs for ${child.name}`}
          onBack={navigation.goBack}
        />
      }
      footer={
        <StartBar
          imageKey={getSongSlideKey(selectedSong, 1)}
          title={selectedSong.title}
          onStart={() => startBrushing('sing', selectedId)}
        />
      }
    >
      <Grid columnCount={isTablet ? 3 : 2} role="radiogroup" aria-label="Songs">
        {songs.map((song) => (
          <SongCard
            key={song.id}
            song={song}
            isSelected={song.id === selectedId}
            isPreviewing={song.id === previewId}
            onSelect={() => selectSong(song.id)}
            onStartPreview={() => startPreview(song.id)}
            onStopPreview={() => setPreviewId(null)}
          />
        ))}
      </Grid>
    </Screen>
  );
}
