import { createImages } from '../../../shared/createImages.jsx';
import { BeachVanSlide } from './slides/BeachVanSlide.jsx';
import { BigWaveSlide } from './slides/BigWaveSlide.jsx';
import { LifeguardSlide } from './slides/LifeguardSlide.jsx';
import { WipeoutSlide } from './slides/WipeoutSlide.jsx';

export const images = createImages(
  { 1: BigWaveSlide, 2: WipeoutSlide, 3: LifeguardSlide, 4: BeachVanSlide },
  { width: 1200, height: 900 },
);
