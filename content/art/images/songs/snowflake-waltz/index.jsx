import { createImages } from '../../../shared/createImages.jsx';
import { AuroraSlide } from './slides/AuroraSlide.jsx';
import { BowSlide } from './slides/BowSlide.jsx';
import { DuetSlide } from './slides/DuetSlide.jsx';
import { FigureEightSlide } from './slides/FigureEightSlide.jsx';

export const images = createImages(
  { 1: DuetSlide, 2: FigureEightSlide, 3: AuroraSlide, 4: BowSlide },
  { width: 1200, height: 900 },
);
