import { createImages } from '../../../shared/createImages.jsx';
import { ClimbSlide } from './slides/ClimbSlide.jsx';
import { FullSteamSlide } from './slides/FullSteamSlide.jsx';
import { LastStopSlide } from './slides/LastStopSlide.jsx';
import { TicketSlide } from './slides/TicketSlide.jsx';

export const images = createImages(
  { 1: FullSteamSlide, 2: ClimbSlide, 3: TicketSlide, 4: LastStopSlide },
  { width: 1200, height: 900 },
);
