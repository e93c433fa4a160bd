import { createImages } from '../../../shared/createImages.jsx';
import { BushPage } from './pages/BushPage.jsx';
import { CallingPage } from './pages/CallingPage.jsx';
import { DanglingPage } from './pages/DanglingPage.jsx';
import { LandingPage } from './pages/LandingPage.jsx';
import { LiftingPage } from './pages/LiftingPage.jsx';
import { PushingPage } from './pages/PushingPage.jsx';
import { TumblePage } from './pages/TumblePage.jsx';
import { UnderneathPage } from './pages/UnderneathPage.jsx';

export const images = createImages(
  {
    1: LandingPage,
    2: PushingPage,
    3: UnderneathPage,
    4: TumblePage,
    5: CallingPage,
    6: BushPage,
    7: LiftingPage,
    8: DanglingPage,
  },
  { width: 1200, height: 900 },
);
