import { shuffleItems } from './sampling';

/** A fact or joke appears this often. */
export const ITEM_INTERVAL_MS = 15_000;
export const ANSWER_DELAY_MS = 5000;

/** Returns how many facts or jokes start within `durationSec`. */
function countPlaylistItems(durationSec) {
  return Math.ceil((durationSec * 1000) / ITEM_INTERVAL_MS);
}

/**
 * Sorts `items` with the unheard ones first, in their given order, then the least recently heard.
 * `heardIds` is ordered from least to most recent.
 */
export function sortByLeastRecent(items, heardIds) {
  const unheardItems = items.filter(({ id }) => !heardIds.includes(id));
  const heardItems = heardIds.flatMap((heardId) => items.find(({ id }) => id === heardId) ?? []);
  return [...unheardItems, ...heardItems];
}

/** A story or song is heard once it is finished; a fact or joke, once it has appeared. */
function listHeardIds({ session, playlistIds }) {
  if (session.contentId !== null) {
    return session.completed ? [session.contentId] : [];
  }
  return playlistIds.slice(0, countPlaylistItems(session.actualSec));
}

export function updateHeardIds(heardIdsByMode, snapshot) {
  const { mode } = snapshot.session;
  const latestIds = listHeardIds(snapshot);
  const earlierIds = heardIdsByMode[mode].filter((id) => !latestIds.includes(id));
  return { ...heardIdsByMode, [mode]: [...earlierIds, ...latestIds] };
}

/** Picks a session's facts or jokes: unheard ones in random order, then the least recently heard. */
export function createPlaylist(items, heardIds, plannedSec, getFraction) {
  return sortByLeastRecent(shuffleItems(items, getFraction), heardIds).slice(
    0,
    countPlaylistItems(plannedSec),
  );
}

export function getPlaylistIndex({ elapsedMs, plannedMs }) {
  return Math.floor(Math.min(elapsedMs, plannedMs - 1) / ITEM_INTERVAL_MS);
}

/** Returns the time since the current fact or joke appeared. */
export function getItemElapsedMs(timer) {
  return timer.elapsedMs - getPlaylistIndex(timer) * ITEM_INTERVAL_MS;
}
