import { createImages } from '../../../shared/createImages.jsx';
import { DrumSoloSlide } from './slides/DrumSoloSlide.jsx';
import { EncoreSlide } from './slides/EncoreSlide.jsx';
import { GuitarSoloSlide } from './slides/GuitarSoloSlide.jsx';
import { NoTicketSlide } from './slides/NoTicketSlide.jsx';

export const images = createImages(
  { 1: GuitarSoloSlide, 2: NoTicketSlide, 3: DrumSoloSlide, 4: EncoreSlide },
  { width: 1200, height: 900 },
);
