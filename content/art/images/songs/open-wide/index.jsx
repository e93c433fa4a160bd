import { createImages } from '../../../shared/createImages.jsx';
import { DollhouseSlide } from './slides/DollhouseSlide.jsx';
import { MirrorSlide } from './slides/MirrorSlide.jsx';
import { RoarSlide } from './slides/RoarSlide.jsx';
import { TrioSlide } from './slides/TrioSlide.jsx';

export const images = createImages(
  { 1: TrioSlide, 2: MirrorSlide, 3: RoarSlide, 4: DollhouseSlide },
  { width: 1200, height: 900 },
);
