import { createImages } from '../../../shared/createImages.jsx';
import { DarkPathPage } from './pages/DarkPathPage.jsx';
import { DiscoveryPage } from './pages/DiscoveryPage.jsx';
import { DivePage } from './pages/DivePage.jsx';
import { HoldingHandsPage } from './pages/HoldingHandsPage.jsx';
import { HomePage } from './pages/HomePage.jsx';
import { MonsterPage } from './pages/MonsterPage.jsx';
import { ShadowDancePage } from './pages/ShadowDancePage.jsx';
import { TwoMonstersPage } from './pages/TwoMonstersPage.jsx';

export const images = createImages(
  {
    1: DarkPathPage,
    2: MonsterPage,
    3: DivePage,
    4: TwoMonstersPage,
    5: HoldingHandsPage,
    6: DiscoveryPage,
    7: ShadowDancePage,
    8: HomePage,
  },
  { width: 1200, height: 900 },
);
