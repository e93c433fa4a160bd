import { createImages } from '../../shared/createImages.jsx';
import { Bathroom } from './Bathroom.jsx';
import { JokeStage } from './JokeStage.jsx';
import { Village } from './Village.jsx';
import { Welcome } from './Welcome.jsx';

export const images = {
  ...createImages({ welcome: Welcome }, { width: 1200, height: 1200 }),
  ...createImages({ village: Village }, { width: 1200, height: 1500 }),
  ...createImages({ 'joke-stage': JokeStage, bathroom: Bathroom }, { width: 1200, height: 900 }),
};
