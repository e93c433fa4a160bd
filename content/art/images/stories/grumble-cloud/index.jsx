import { createImages } from '../../../shared/createImages.jsx';
import { BreathingPage } from './pages/BreathingPage.jsx';
import { CastlePage } from './pages/CastlePage.jsx';
import { CrabCloudPage } from './pages/CrabCloudPage.jsx';
import { LumpPage } from './pages/LumpPage.jsx';
import { NewCastlePage } from './pages/NewCastlePage.jsx';
import { TantrumPage } from './pages/TantrumPage.jsx';
import { ThunderPage } from './pages/ThunderPage.jsx';
import { UmbrellaPage } from './pages/UmbrellaPage.jsx';

export const images = createImages(
  {
    1: CastlePage,
    2: LumpPage,
    3: TantrumPage,
    4: ThunderPage,
    5: UmbrellaPage,
    6: BreathingPage,
    7: NewCastlePage,
    8: CrabCloudPage,
  },
  { width: 1200, height: 900 },
);
