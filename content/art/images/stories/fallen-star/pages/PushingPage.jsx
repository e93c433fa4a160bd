import { Droplet } from '../../../../props/Droplet.jsx';
import { CastShadow } from '../../../../scenery/CastShadow.jsx';
import { Cloud } from '../../../../scenery/Cloud.jsx';
import { Moon } from '../../../../scenery/Moon.jsx';
import { Mountain } from '../../../../scenery/Mountain.jsx';
import { MotionLines } from '../../../../shared/MotionLines.jsx';
import { PolkaDots } from '../../../../shared/PolkaDots.jsx';
import { Transform } from '../../../../shared/Transform.jsx';
import { Caterpillar, Hazel } from '../cast.jsx';
import { Highlands, NightPine, Slope } from '../Highlands.jsx';
import { PALETTE } from '../palette.js';
import { Star, Stardust } from '../Star.jsx';

const PUSHING_POSE = {
  base: 'push',
  headTilt: -22,
  leftHand: { x: 146, y: -76, layer: 'front' },
  rightHand: { x: 166, y: -124 },
};

export function PushingPage() {
  return (
    <>
      <Highlands sky="evening" horizonY={760} />
      <Moon x={160} y={200} scale={0.7} isCrescent />
      <Cloud x={90} y={560} color="#C583CF" variant={1} />
      <Mountain x={1120} y={560} scale={1.45} color={PALETTE.mountain} snowColor="#F3DDFF" />
      <Slope ridge={[850, 765, 660, 555, 450]} />
      <Transform x={450} y={742} rotation={-19}>
        <CastShadow x={350} y={-4} radius={230} />
        <Star x={385} y={-275} scale={3.1} rotation={8} expression="worried" gaze={[-1, 0.4]} />
        <Hazel scale={1.04} pose={PUSHING_POSE} expression="strain" />
        <MotionLines d="M-160-20h-60M-170-56h-90" />
        <PolkaDots points="-180,14 -236,6 -280,20" radius={9} color="#F3DDFF" />
      </Transform>
      <Droplet x={215} y={400} rotation={-50} color="#9FE2FF" />
      <Droplet x={190} y={470} rotation={-80} scale={0.8} color="#9FE2FF" />
      <Stardust area={[1010, 130, 160, 200]} count={6} />
      <Caterpillar x={1040} y={535} rotation={-19} />
      <NightPine x={1130} y={1030} />
      <NightPine x={960} y={1060} scale={0.75} />
    </>
  );
}
