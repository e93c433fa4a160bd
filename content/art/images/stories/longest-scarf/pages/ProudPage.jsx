import { Cloud } from '../../../../scenery/Cloud.jsx';
import { Cottage } from '../../../../scenery/Cottage.jsx';
import { Snowfall } from '../../../../scenery/Snowfall.jsx';
import { Sun } from '../../../../scenery/Sun.jsx';
import { COLORS } from '../../../../shared/propColors.js';
import { Transform } from '../../../../shared/Transform.jsx';
import { Twinkles } from '../../../../shared/Twinkles.jsx';
import { Cardinal, Pebble } from '../cast.jsx';
import { WINTER_COLORS } from '../palette.js';
import { Scarf, ScarfCoil } from '../Scarf.jsx';
import { HollyBush, Snowscape, SnowSlope, SnowyPine } from '../Snowscape.jsx';

const SCENE_COLORS = WINTER_COLORS.morning;
const FAR_SCARF =
  '1000,418,12 930,446,14 800,440,15 700,466,17 800,494,20 1010,484,22 1110,520,25 1010,566,29 820,550,31 720,586,35 820,640,40 1000,650,44 1040,720,50 900,764,54 720,724,56 590,630,58 440,580,58';
const NEAR_SCARF = '330,570,58 190,590,58 100,680,62 150,790,68 330,846,74 520,836,78';
const PROUD_POSE = {
  base: 'hands-on-hips',
  lean: -5,
  headTilt: -5,
  headTurn: 0.3,
  leftHand: { x: -182, y: -186, bend: 10 },
  rightHand: { x: 168, y: -200, bend: 12 },
};

export function ProudPage() {
  return (
    <>
      <Snowscape colors={SCENE_COLORS} horizonY={370}>
        <Sun x={130} y={130} scale={0.7} color="#FFF0A8" hasRays={false} />
        <Cloud x={720} y={130} scale={0.8} variant={1} />
      </Snowscape>
      <SnowyPine x={1130} y={440} scale={0.5} />
      <Cottage
        x={1000}
        y={424}
        scale={0.5}
        color="#FFC98A"
        roofColor="#F2F7FF"
        doorColor={COLORS.red}
      />
      <Transform x={1000} y={384} scale={0.36}>
        <ScarfCoil turnCount={3} />
      </Transform>
      <SnowSlope colors={SCENE_COLORS} ridge={[640, 600, 640, 620, 590]} />
      <SnowyPine x={40} y={650} scale={0.95} />
      <Scarf points={FAR_SCARF} />
      <Scarf points={NEAR_SCARF} hasFringe />
      <Pebble x={390} y={770} scale={1.5} turnCount={3} pose={PROUD_POSE} expression="joy" />
      <Twinkles points="590,210 650,270 170,250" scale={1.2} />
      <Cardinal x={930} y={634} isMirrored />
      <Snowfall count={24} area={[560, 0, 640, 420]} />
      <HollyBush x={1150} y={975} />
    </>
  );
}
