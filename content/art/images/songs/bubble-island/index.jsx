import { createImages } from '../../../shared/createImages.jsx';
import { FruitStandSlide } from './slides/FruitStandSlide.jsx';
import { SharkSlide } from './slides/SharkSlide.jsx';
import { SteelDrumSlide } from './slides/SteelDrumSlide.jsx';
import { SunsetSlide } from './slides/SunsetSlide.jsx';

export const images = createImages(
  { 1: SteelDrumSlide, 2: FruitStandSlide, 3: SharkSlide, 4: SunsetSlide },
  { width: 1200, height: 900 },
);
