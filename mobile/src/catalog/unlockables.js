import { createLookup } from './createLookup';
import AVATARS from './data/avatars.json';
import BACKGROUNDS from './data/backgrounds.json';
import COSMETICS from './data/cosmetics.json';
import AVATAR_ANCHORS from './generated/avatarAnchors.json';

export { AVATARS, AVATAR_ANCHORS, BACKGROUNDS, COSMETICS };

export const UNLOCKABLES = [
  ...AVATARS.map((avatar) => ({ ...avatar, kind: 'avatar' })),
  ...BACKGROUNDS.map((background) => ({ ...background, kind: 'background' })),
  ...COSMETICS.map((cosmetic) => ({ ...cosmetic, kind: 'cosmetic' })),
];

export const getAvatar = createLookup('avatar', AVATARS);
export const getBackground = createLookup('background', BACKGROUNDS);
export const getCosmetic = createLookup('cosmetic', COSMETICS);
export const getUnlockable = createLookup('unlockable', UNLOCKABLES);
