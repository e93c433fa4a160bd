import { createImages } from '../../../shared/createImages.jsx';
import { DriftSlide } from './slides/DriftSlide.jsx';
import { RainSlide } from './slides/RainSlide.jsx';
import { RushSlide } from './slides/RushSlide.jsx';
import { WaterfallSlide } from './slides/WaterfallSlide.jsx';

export const images = createImages(
  { 1: DriftSlide, 2: RushSlide, 3: RainSlide, 4: WaterfallSlide },
  { width: 1200, height: 900 },
);
