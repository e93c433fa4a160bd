import { createImages } from '../../../shared/createImages.jsx';
import { BigDrumSlide } from './slides/BigDrumSlide.jsx';
import { DrumMajorSlide } from './slides/DrumMajorSlide.jsx';
import { FountainSlide } from './slides/FountainSlide.jsx';
import { MarchingTeethSlide } from './slides/MarchingTeethSlide.jsx';

export const images = createImages(
  { 1: DrumMajorSlide, 2: MarchingTeethSlide, 3: BigDrumSlide, 4: FountainSlide },
  { width: 1200, height: 900 },
);
