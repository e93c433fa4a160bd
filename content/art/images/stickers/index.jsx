import { FOREST_FRIENDS } from './forestFriends/stickers.jsx';
import { GARDEN_PICNIC } from './gardenPicnic/stickers.jsx';
import { POND_PARTY } from './pondParty/stickers.jsx';
import { SEASIDE_DAYS } from './seasideDays/stickers.jsx';
import { SNOW_AND_STARS } from './snowAndStars/stickers.jsx';
import { SPARKLE_SQUAD } from './sparkleSquad/stickers.jsx';

export const images = {
  ...FOREST_FRIENDS,
  ...POND_PARTY,
  ...SEASIDE_DAYS,
  ...GARDEN_PICNIC,
  ...SNOW_AND_STARS,
  ...SPARKLE_SQUAD,
};
