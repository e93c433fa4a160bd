import { Character } from '../../characters/Character.jsx';
import { Toothbrush } from '../../props/Toothbrush.jsx';
import { Sky } from '../../scenery/Sky.jsx';
import { Sunburst } from '../../scenery/Sunburst.jsx';
import { Canvas } from '../../shared/Canvas.jsx';
import { createImages } from '../../shared/createImages.jsx';
import { Glow } from '../../shared/Glow.jsx';
import { Twinkles } from '../../shared/Twinkles.jsx';
import { FoxEmblem } from './FoxEmblem.jsx';
import { FoxSilhouette } from './FoxSilhouette.jsx';

const SIZE = 1024;
const CENTER = { x: SIZE / 2, y: SIZE / 2 };

function Icon() {
  return (
    <>
      <Sky colors={['#982BEA', '#62109F']} horizonY={SIZE} />
      <Sunburst {...CENTER} opacity={0.06} />
      <Glow {...CENTER} radius={560} color="#D9A3FF" />
      <Character
        species="fox"
        x={474}
        y={1300}
        scale={2.8}
        pose={{ headTilt: -5, tailRotation: -50, rightHand: { x: 134, y: -138, bend: 26 } }}
        expression="grin"
        heldRight={<Toothbrush x={-2} y={34} rotation={6} />}
      />
      <Twinkles points="860,330 400,140 880,170" scale={2.4} />
    </>
  );
}

function Splash() {
  return (
    <>
      <FoxEmblem {...CENTER} scale={2.35} />
      <Twinkles points="140,430 512,150 884,420" scale={2.2} />
    </>
  );
}

export const images = {
  ...createImages(
    {
      icon: Icon,
      splash: Splash,
      'adaptive-icon': () => <FoxEmblem {...CENTER} scale={1.55} />,
      'monochrome-icon': () => <FoxSilhouette {...CENTER} scale={1.55} />,
    },
    { width: SIZE, height: SIZE },
  ),
  'notification-icon': (
    <Canvas width={96} height={96}>
      <FoxSilhouette x={48} y={47} scale={0.26} />
    </Canvas>
  ),
};
