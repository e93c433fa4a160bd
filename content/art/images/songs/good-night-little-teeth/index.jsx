import { createImages } from '../../../shared/createImages.jsx';
import { AsleepSlide } from './slides/AsleepSlide.jsx';
import { BalconySlide } from './slides/BalconySlide.jsx';
import { CloudBedSlide } from './slides/CloudBedSlide.jsx';
import { LanternSlide } from './slides/LanternSlide.jsx';

export const images = createImages(
  { 1: BalconySlide, 2: LanternSlide, 3: CloudBedSlide, 4: AsleepSlide },
  { width: 1200, height: 900 },
);
