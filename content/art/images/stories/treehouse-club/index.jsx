import { createImages } from '../../../shared/createImages.jsx';
import { InvitationPage } from './pages/InvitationPage.jsx';
import { LeafPilePage } from './pages/LeafPilePage.jsx';
import { LookingDownPage } from './pages/LookingDownPage.jsx';
import { RopePage } from './pages/RopePage.jsx';
import { SeesawPage } from './pages/SeesawPage.jsx';
import { TooBigPage } from './pages/TooBigPage.jsx';
import { VisitorPage } from './pages/VisitorPage.jsx';
import { WelcomePage } from './pages/WelcomePage.jsx';

export const images = createImages(
  {
    1: WelcomePage,
    2: VisitorPage,
    3: RopePage,
    4: TooBigPage,
    5: SeesawPage,
    6: LookingDownPage,
    7: InvitationPage,
    8: LeafPilePage,
  },
  { width: 1200, height: 900 },
);
