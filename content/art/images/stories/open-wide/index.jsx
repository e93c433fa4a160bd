import { createImages } from '../../../shared/createImages.jsx';
import { ArrivalPage } from './pages/ArrivalPage.jsx';
import { ChairRidePage } from './pages/ChairRidePage.jsx';
import { GoodbyePage } from './pages/GoodbyePage.jsx';
import { GustPage } from './pages/GustPage.jsx';
import { MirrorPage } from './pages/MirrorPage.jsx';
import { ProudPage } from './pages/ProudPage.jsx';
import { RoarPage } from './pages/RoarPage.jsx';
import { WhisperPage } from './pages/WhisperPage.jsx';

export const images = createImages(
  {
    1: GustPage,
    2: ArrivalPage,
    3: ChairRidePage,
    4: MirrorPage,
    5: WhisperPage,
    6: RoarPage,
    7: ProudPage,
    8: GoodbyePage,
  },
  { width: 1200, height: 900 },
);
