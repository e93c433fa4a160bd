import { Canvas } from '../../shared/Canvas.jsx';
import { createImages } from '../../shared/createImages.jsx';
import { AnimalsScene } from './AnimalsScene.jsx';
import { BirdsScene } from './BirdsScene.jsx';
import { BodyScene } from './BodyScene.jsx';
import { BugsScene } from './BugsScene.jsx';
import { DinosaursScene } from './DinosaursScene.jsx';
import { EarthScene } from './EarthScene.jsx';
import { FoodScene } from './FoodScene.jsx';
import { CATEGORY_ICONS } from './icons.jsx';
import { MusicScene } from './MusicScene.jsx';
import { OceanScene } from './OceanScene.jsx';
import { PlantsScene } from './PlantsScene.jsx';
import { SpaceScene } from './SpaceScene.jsx';
import { TeethScene } from './TeethScene.jsx';
import { VehiclesScene } from './VehiclesScene.jsx';
import { WeatherScene } from './WeatherScene.jsx';

const icons = Object.entries(CATEGORY_ICONS).map(([categoryId, icon]) => [
  categoryId,
  <Canvas key={categoryId} width={256} height={256}>
    {icon}
  </Canvas>,
]);

const scenes = createImages(
  {
    'dinosaurs-scene': DinosaursScene,
    'space-scene': SpaceScene,
    'ocean-scene': OceanScene,
    'animals-scene': AnimalsScene,
    'bugs-scene': BugsScene,
    'birds-scene': BirdsScene,
    'body-scene': BodyScene,
    'teeth-scene': TeethScene,
    'plants-scene': PlantsScene,
    'weather-scene': WeatherScene,
    'earth-scene': EarthScene,
    'vehicles-scene': VehiclesScene,
    'food-scene': FoodScene,
    'music-scene': MusicScene,
  },
  { width: 1200, height: 900 },
);

export const images = { ...Object.fromEntries(icons), ...scenes };
