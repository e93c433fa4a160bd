import { createImages } from '../../../shared/createImages.jsx';
import { BluesSlide } from './slides/BluesSlide.jsx';
import { CurtainCallSlide } from './slides/CurtainCallSlide.jsx';
import { KeyRibbonSlide } from './slides/KeyRibbonSlide.jsx';
import { PianoSlide } from './slides/PianoSlide.jsx';

export const images = createImages(
  { 1: PianoSlide, 2: KeyRibbonSlide, 3: BluesSlide, 4: CurtainCallSlide },
  { width: 1200, height: 900 },
);
