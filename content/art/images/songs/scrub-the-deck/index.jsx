import { createImages } from '../../../shared/createImages.jsx';
import { HelmSlide } from './slides/HelmSlide.jsx';
import { PearlsSlide } from './slides/PearlsSlide.jsx';
import { ScrubSlide } from './slides/ScrubSlide.jsx';
import { SoupSlide } from './slides/SoupSlide.jsx';

export const images = createImages(
  { 1: ScrubSlide, 2: SoupSlide, 3: PearlsSlide, 4: HelmSlide },
  { width: 1200, height: 900 },
);
