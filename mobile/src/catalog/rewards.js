import { createLookup } from './createLookup';
import BADGES from './data/badges.json';
import STICKERS from './data/stickers.json';
import STICKER_SETS from './data/stickerSets.json';
import TREATS from './data/treats.json';

export { BADGES, STICKERS, STICKER_SETS, TREATS };

export const getBadge = createLookup('badge', BADGES);
export const getSticker = createLookup('sticker', STICKERS);
export const getStickerSet = createLookup('sticker set', STICKER_SETS);
