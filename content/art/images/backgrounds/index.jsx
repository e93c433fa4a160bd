import { createImages } from '../../shared/createImages.jsx';
import { AutumnWoods } from './AutumnWoods.jsx';
import { CloudCastle } from './CloudCastle.jsx';
import { FireflyNight } from './FireflyNight.jsx';
import { LilyPond } from './LilyPond.jsx';
import { MoonCamp } from './MoonCamp.jsx';
import { Seaside } from './Seaside.jsx';
import { SnowyHill } from './SnowyHill.jsx';
import { SunnyMeadow } from './SunnyMeadow.jsx';

export const images = createImages(
  {
    'sunny-meadow': SunnyMeadow,
    'lily-pond': LilyPond,
    'autumn-woods': AutumnWoods,
    seaside: Seaside,
    'snowy-hill': SnowyHill,
    'firefly-night': FireflyNight,
    'cloud-castle': CloudCastle,
    'moon-camp': MoonCamp,
  },
  { width: 1200, height: 1500 },
);
