import { Canopy } from '../../../../scenery/Canopy.jsx';
import { FallingLeaves } from '../../../../scenery/FallingLeaves.jsx';
import { Flower } from '../../../../scenery/Flower.jsx';
import { LilyPad } from '../../../../scenery/LilyPad.jsx';
import { Rock } from '../../../../scenery/Rock.jsx';
import { Clam, Dottie, RoaringSunny } from '../cast.jsx';
import { RoarGust } from '../equipment.jsx';
import { PALETTE } from '../palette.js';
import { CornerReeds, Riverbank } from '../Riverbank.jsx';

const ROARING_POSE = {
  tailRotation: -40,
  lean: 6,
  headTilt: -14,
  headTurn: 0.8,
  bodyTurn: 0.6,
  leftHand: { x: -146, y: -132, bend: 18, gesture: 'open' },
  rightHand: { x: 150, y: -116, bend: 14, gesture: 'open', layer: 'back' },
  leftFoot: { x: -64, y: -6, rotation: 20 },
  rightFoot: { x: 54 },
};

export function GustPage() {
  return (
    <>
      <Riverbank sky="morning" riverY={330} ridge={[600, 640, 760, 900, 960]} sunX={-60}>
        <LilyPad x={1010} y={700} flowerColor="#FFB8D0" />
        <LilyPad x={920} y={780} scale={0.8} />
        <Rock x={760} y={750} scale={0.9} />
        <Clam x={764} y={690} rotation={14} scale={0.85} expression="surprised" />
      </Riverbank>
      <RoarGust x={420} y={490} rotation={-10} scale={0.8} />
      <RoaringSunny x={310} y={800} scale={1.48} pose={ROARING_POSE} eyes="wide" gaze={[1, -0.4]} />
      <Dottie
        x={770}
        y={540}
        scale={0.98}
        rotation={54}
        pose="jump"
        expression="surprised"
        headTurn={-0.4}
        gaze={[-1, 0.5]}
      />
      <FallingLeaves area={[660, 150, 140, 400]} count={7} colors={['#35B879', '#FFB13D']} />
      <FallingLeaves area={[1000, 520, 180, 110]} count={4} colors={['#35B879', '#FFB13D']} />
      <Flower x={560} y={790} rotation={48} scale={1.2} />
      <Flower x={610} y={830} rotation={58} color={PALETTE.pink} />
      <Canopy x={-130} y={-90} />
      <CornerReeds />
    </>
  );
}
