import { createImages } from '../../../shared/createImages.jsx';
import { ApologyPage } from './pages/ApologyPage.jsx';
import { BlueWingPage } from './pages/BlueWingPage.jsx';
import { DetectivePage } from './pages/DetectivePage.jsx';
import { EmptyBasketPage } from './pages/EmptyBasketPage.jsx';
import { FootprintsPage } from './pages/FootprintsPage.jsx';
import { PiePage } from './pages/PiePage.jsx';
import { SneakingPage } from './pages/SneakingPage.jsx';
import { SuspectPage } from './pages/SuspectPage.jsx';

export const images = createImages(
  {
    1: EmptyBasketPage,
    2: DetectivePage,
    3: FootprintsPage,
    4: SuspectPage,
    5: ApologyPage,
    6: SneakingPage,
    7: BlueWingPage,
    8: PiePage,
  },
  { width: 1200, height: 900 },
);
