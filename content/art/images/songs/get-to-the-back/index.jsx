import { createImages } from '../../../shared/createImages.jsx';
import { BackToothSlide } from './slides/BackToothSlide.jsx';
import { BlockPartySlide } from './slides/BlockPartySlide.jsx';
import { DanceOffSlide } from './slides/DanceOffSlide.jsx';
import { SweepSlide } from './slides/SweepSlide.jsx';

export const images = createImages(
  { 1: BlockPartySlide, 2: BackToothSlide, 3: SweepSlide, 4: DanceOffSlide },
  { width: 1200, height: 900 },
);
