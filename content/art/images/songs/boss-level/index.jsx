import { createImages } from '../../../shared/createImages.jsx';
import { BossFightSlide } from './slides/BossFightSlide.jsx';
import { LeapSlide } from './slides/LeapSlide.jsx';
import { SecretDoorSlide } from './slides/SecretDoorSlide.jsx';
import { VictorySlide } from './slides/VictorySlide.jsx';

export const images = createImages(
  { 1: LeapSlide, 2: SecretDoorSlide, 3: BossFightSlide, 4: VictorySlide },
  { width: 1200, height: 900 },
);
