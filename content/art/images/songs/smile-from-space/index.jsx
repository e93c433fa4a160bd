import { createImages } from '../../../shared/createImages.jsx';
import { ChaseSlide } from './slides/ChaseSlide.jsx';
import { ConstellationSlide } from './slides/ConstellationSlide.jsx';
import { MoonsSlide } from './slides/MoonsSlide.jsx';
import { OrbitSlide } from './slides/OrbitSlide.jsx';

export const images = createImages(
  { 1: OrbitSlide, 2: ChaseSlide, 3: MoonsSlide, 4: ConstellationSlide },
  { width: 1200, height: 900 },
);
