import { bear } from './bear.jsx';
import { beaver } from './beaver.jsx';
import { cat } from './cat.jsx';
import { deer } from './deer.jsx';
import { dog } from './dog.jsx';
import { duck } from './duck.jsx';
import { elephant } from './elephant.jsx';
import { fox } from './fox.jsx';
import { frog } from './frog.jsx';
import { hedgehog } from './hedgehog.jsx';
import { lion } from './lion.jsx';
import { mouse } from './mouse.jsx';
import { otter } from './otter.jsx';
import { owl } from './owl.jsx';
import { panda } from './panda.jsx';
import { penguin } from './penguin.jsx';
import { rabbit } from './rabbit.jsx';
import { raccoon } from './raccoon.jsx';
import { squirrel } from './squirrel.jsx';
import { turtle } from './turtle.jsx';

export const SPECIES = {
  fox,
  rabbit,
  bear,
  frog,
  panda,
  cat,
  owl,
  hedgehog,
  mouse,
  duck,
  dog,
  squirrel,
  turtle,
  raccoon,
  deer,
  beaver,
  penguin,
  otter,
  elephant,
  lion,
};
