import { createLookup } from './createLookup';
import SONGS from './generated/songs.json';

export { SONGS };

export const getSong = createLookup('song', SONGS);

export function getSongSlideKey(song, slideNumber) {
  return `songs/${song.id}/${slideNumber}`;
}
