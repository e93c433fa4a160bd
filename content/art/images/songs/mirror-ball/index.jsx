import { createImages } from '../../../shared/createImages.jsx';
import { DiscoPoseSlide } from './slides/DiscoPoseSlide.jsx';
import { ShiningSmileSlide } from './slides/ShiningSmileSlide.jsx';
import { TileSlideSlide } from './slides/TileSlideSlide.jsx';
import { VelvetRopeSlide } from './slides/VelvetRopeSlide.jsx';

export const images = createImages(
  { 1: DiscoPoseSlide, 2: TileSlideSlide, 3: VelvetRopeSlide, 4: ShiningSmileSlide },
  { width: 1200, height: 900 },
);
