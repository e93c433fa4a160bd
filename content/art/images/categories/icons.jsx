import { Droplet } from '../../props/Droplet.jsx';
import { Globe } from '../../props/Globe.jsx';
import { GrumbleCloud } from '../../props/GrumbleCloud.jsx';
import { Ladybug } from '../../props/Ladybug.jsx';
import { MusicNote } from '../../props/MusicNote.jsx';
import { Rocket } from '../../props/Rocket.jsx';
import { Songbird } from '../../props/Songbird.jsx';
import { Tooth } from '../../props/Tooth.jsx';
import { Sun } from '../../scenery/Sun.jsx';
import { COLORS } from '../../shared/propColors.js';
import { PropFace } from '../../shared/PropFace.jsx';
import { ShadedOval } from '../../shared/ShadedOval.jsx';
import { ShadedPath } from '../../shared/ShadedPath.jsx';
import { StrokedPath } from '../../shared/StrokedPath.jsx';
import { Transform } from '../../shared/Transform.jsx';
import { Twinkles } from '../../shared/Twinkles.jsx';
import { Apple } from '../foods/fruits.jsx';
import { BlueWhale } from './BlueWhale.jsx';
import { Car } from './Car.jsx';
import { Child } from './Child.jsx';
import { Sauropod } from './Sauropod.jsx';
import { TallSunflower } from './TallSunflower.jsx';
import { Mallet, ToyDrum } from './ToyDrum.jsx';

function PawPrint() {
  return (
    <Transform x={128} y={128}>
      {[
        [-86, -16, -28],
        [-36, -72, -10],
        [36, -72, 10],
        [86, -16, 28],
      ].map(([x, y, rotation]) => (
        <ShadedOval key={x} x={x} y={y} rx={28} ry={37} rotation={rotation} fill={COLORS.orange} />
      ))}
      <ShadedPath
        d="M0-24C40-24 48 8 70 32C100 70 70 116 30 108Q0 100-30 108C-70 116-100 70-70 32C-48 8-40-24 0-24Z"
        fill="#FFA24D"
      />
      <PropFace y={44} scale={1.35} expression="grin" />
    </Transform>
  );
}

/** The contents of each category's 256x256 icon. */
export const CATEGORY_ICONS = {
  dinosaurs: <Sauropod x={140} y={232} scale={0.46} />,
  space: (
    <>
      <Rocket x={138} y={116} scale={0.86} rotation={42} />
      <Twinkles points="40,50 220,210" />
    </>
  ),
  ocean: (
    <>
      <StrokedPath d="M168 92Q166 40 134 48M168 92Q172 30 206 44" color={COLORS.sky} width={14} />
      <BlueWhale x={136} y={156} scale={0.49} />
    </>
  ),
  animals: <PawPrint />,
  bugs: <Ladybug x={126} y={212} scale={1.14} expression="grin" />,
  birds: <Songbird x={141} y={222} scale={1.38} />,
  body: <Child x={128} y={247} scale={0.54} />,
  teeth: (
    <>
      <Tooth x={128} y={238} scale={1.28} edgeColor="#8FD0F5" expression="grin" />
      <Twinkles points="226,34 24,196" />
    </>
  ),
  plants: <TallSunflower x={128} y={243} height={168} scale={0.84} />,
  weather: (
    <>
      <Sun x={160} y={96} scale={0.78} glowRadius={0} />
      <GrumbleCloud x={108} y={204} scale={0.92} color="#A8DCFF" expression="happy" />
      {[60, 110, 160].map((x) => (
        <Droplet key={x} x={x} y={248} scale={0.9} />
      ))}
    </>
  ),
  earth: <Globe x={128} y={128} scale={1.14} expression="grin" />,
  vehicles: <Car x={126} y={204} scale={0.68} />,
  food: (
    <Transform x={128} y={246} scale={1.24}>
      <Apple />
      <PropFace y={-82} scale={1.3} expression="grin" cheekColor={COLORS.blush} />
    </Transform>
  ),
  music: (
    <>
      <ToyDrum x={122} y={238} scale={1.02} />
      <Mallet x={26} y={24} rotation={136} scale={0.95} />
      <MusicNote x={198} y={46} scale={0.76} rotation={10} isBeamed />
    </>
  ),
};
