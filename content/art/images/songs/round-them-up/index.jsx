import { createImages } from '../../../shared/createImages.jsx';
import { CampfireSlide } from './slides/CampfireSlide.jsx';
import { FenceSlide } from './slides/FenceSlide.jsx';
import { HideoutSlide } from './slides/HideoutSlide.jsx';
import { LassoSlide } from './slides/LassoSlide.jsx';

export const images = createImages(
  { 1: LassoSlide, 2: HideoutSlide, 3: FenceSlide, 4: CampfireSlide },
  { width: 1200, height: 900 },
);
