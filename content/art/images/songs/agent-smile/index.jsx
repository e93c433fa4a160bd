import { createImages } from '../../../shared/createImages.jsx';
import { CaseClosedSlide } from './slides/CaseClosedSlide.jsx';
import { LasersSlide } from './slides/LasersSlide.jsx';
import { SearchlightSlide } from './slides/SearchlightSlide.jsx';
import { StakeoutSlide } from './slides/StakeoutSlide.jsx';

export const images = createImages(
  { 1: SearchlightSlide, 2: StakeoutSlide, 3: LasersSlide, 4: CaseClosedSlide },
  { width: 1200, height: 900 },
);
