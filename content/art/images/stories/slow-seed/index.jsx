import { createImages } from '../../../shared/createImages.jsx';
import { AdvicePage } from './pages/AdvicePage.jsx';
import { BloomPage } from './pages/BloomPage.jsx';
import { BudPage } from './pages/BudPage.jsx';
import { DiggingPage } from './pages/DiggingPage.jsx';
import { InspectionPage } from './pages/InspectionPage.jsx';
import { PlantingPage } from './pages/PlantingPage.jsx';
import { RainPage } from './pages/RainPage.jsx';
import { WaitingPage } from './pages/WaitingPage.jsx';

export const images = createImages(
  {
    1: PlantingPage,
    2: InspectionPage,
    3: DiggingPage,
    4: AdvicePage,
    5: RainPage,
    6: BudPage,
    7: WaitingPage,
    8: BloomPage,
  },
  { width: 1200, height: 900 },
);
