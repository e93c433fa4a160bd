import { createImages } from '../../../shared/createImages.jsx';
import { ProudPage } from './pages/ProudPage.jsx';
import { RefusalPage } from './pages/RefusalPage.jsx';
import { RescuePage } from './pages/RescuePage.jsx';
import { SharingPage } from './pages/SharingPage.jsx';
import { SleddingPage } from './pages/SleddingPage.jsx';
import { SnowballPage } from './pages/SnowballPage.jsx';
import { SunsetPage } from './pages/SunsetPage.jsx';
import { UnwindingPage } from './pages/UnwindingPage.jsx';

export const images = createImages(
  {
    1: ProudPage,
    2: RefusalPage,
    3: SleddingPage,
    4: UnwindingPage,
    5: SnowballPage,
    6: RescuePage,
    7: SharingPage,
    8: SunsetPage,
  },
  { width: 1200, height: 900 },
);
