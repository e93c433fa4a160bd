import { createImages } from '../../../shared/createImages.jsx';
import { ApologyPage } from './pages/ApologyPage.jsx';
import { FlyingPage } from './pages/FlyingPage.jsx';
import { HandoverPage } from './pages/HandoverPage.jsx';
import { MendingPage } from './pages/MendingPage.jsx';
import { RipPage } from './pages/RipPage.jsx';
import { TulipPage } from './pages/TulipPage.jsx';
import { WalkingAwayPage } from './pages/WalkingAwayPage.jsx';
import { WindowPage } from './pages/WindowPage.jsx';

export const images = createImages(
  {
    1: HandoverPage,
    2: RipPage,
    3: WindowPage,
    4: WalkingAwayPage,
    5: TulipPage,
    6: ApologyPage,
    7: MendingPage,
    8: FlyingPage,
  },
  { width: 1200, height: 900 },
);
