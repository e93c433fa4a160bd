import { createImages } from '../../shared/createImages.jsx';
import { FactsMode } from './FactsMode.jsx';
import { FunMode } from './FunMode.jsx';
import { SingMode } from './SingMode.jsx';
import { StoryMode } from './StoryMode.jsx';

export const images = createImages(
  { story: StoryMode, sing: SingMode, facts: FactsMode, fun: FunMode },
  { width: 800, height: 600 },
);
