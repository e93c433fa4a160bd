import { createImages } from '../../../shared/createImages.jsx';
import { AlmostPage } from './pages/AlmostPage.jsx';
import { BellyFlopPage } from './pages/BellyFlopPage.jsx';
import { CannonballPage } from './pages/CannonballPage.jsx';
import { LeafWingsPage } from './pages/LeafWingsPage.jsx';
import { SoggyPage } from './pages/SoggyPage.jsx';
import { TicklePage } from './pages/TicklePage.jsx';
import { TriumphPage } from './pages/TriumphPage.jsx';
import { WishPage } from './pages/WishPage.jsx';

export const images = createImages(
  {
    1: WishPage,
    2: BellyFlopPage,
    3: LeafWingsPage,
    4: SoggyPage,
    5: TicklePage,
    6: AlmostPage,
    7: TriumphPage,
    8: CannonballPage,
  },
  { width: 1200, height: 900 },
);
