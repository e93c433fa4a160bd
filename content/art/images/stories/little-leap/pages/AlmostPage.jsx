import { Goldfish } from '../../../../props/Goldfish.jsx';
import { Cloud } from '../../../../scenery/Cloud.jsx';
import { ForegroundLeaves } from '../../../../scenery/ForegroundLeaves.jsx';
import { Ripples } from '../../../../scenery/Ripples.jsx';
import { EmphasisLines } from '../../../../shared/EmphasisLines.jsx';
import { Pip, SailingLadybug } from '../cast.jsx';
import { BigLilyPad, JumpingStone, PinkLily } from '../landmarks.jsx';
import { PALETTE } from '../palette.js';
import { Pond, Reeds } from '../Pond.jsx';
import { Foam, LeapTrail, SplashCrown } from '../splashes.jsx';

const STRETCHING_POSE = {
  lean: 20,
  headTilt: -18,
  headTurn: 0.6,
  bodyTurn: 0.6,
  leftHand: { x: -140, y: -200, bend: 16 },
  rightHand: { x: 190, y: -104, bend: -6, layer: 'front' },
  leftFoot: { x: -150, y: -84, bend: 20, rotation: 110 },
  rightFoot: { x: -30, y: -40 },
};

export function AlmostPage() {
  return (
    <>
      <Pond horizonY={360} panX={90}>
        <Cloud x={930} y={130} scale={0.8} variant={1} />
      </Pond>
      <JumpingStone x={110} y={410} scale={0.34} />
      <LeapTrail d="M110 390C130 90 380 70 470 270" color="#FF8A3D" />
      <BigLilyPad x={1090} y={670} scale={0.9}>
        <PinkLily x={-30} y={-10} scale={0.9} />
      </BigLilyPad>
      <SplashCrown x={450} y={730} scale={1.1} />
      <Pip x={470} y={775} scale={1.4} pose={STRETCHING_POSE} gaze={[1, 0.5]} />
      <Foam x={450} y={738} scale={1.1} />
      <EmphasisLines x={800} y={610} scale={0.8} color={PALETTE.sunshine} />
      <Ripples x={900} y={500} scale={0.6} />
      <Goldfish x={890} y={450} scale={0.9} rotation={28} expression="joy" isMirrored />
      <SailingLadybug x={820} y={830} expression="joy" isMirrored />
      <Reeds x={-20} y={950} scale={0.8} />
      <ForegroundLeaves x={1230} y={960} scale={0.6} isMirrored />
    </>
  );
}
