import { Cloud } from '../../../../scenery/Cloud.jsx';
import { FlowerPatch } from '../../../../scenery/FlowerPatch.jsx';
import { ForegroundLeaves } from '../../../../scenery/ForegroundLeaves.jsx';
import { LightRays } from '../../../../scenery/LightRays.jsx';
import { LilyPad } from '../../../../scenery/LilyPad.jsx';
import { Sun } from '../../../../scenery/Sun.jsx';
import { ShadedPath } from '../../../../shared/ShadedPath.jsx';
import { Twinkles } from '../../../../shared/Twinkles.jsx';
import { Pip, SailingLadybug } from '../cast.jsx';
import { DistantLilyPad, JumpingStone } from '../landmarks.jsx';
import { PALETTE } from '../palette.js';
import { Pond, Reeds, WillowCurtain } from '../Pond.jsx';

const POINTING_POSE = {
  base: 'point',
  lean: 8,
  headTilt: -10,
  rightHand: { x: 172, y: -166 },
  leftFoot: { x: -58, y: -4, rotation: 14 },
  rightFoot: { x: 50, bend: 12 },
};

export function WishPage() {
  return (
    <>
      <Pond horizonY={380}>
        <Sun x={700} y={110} scale={0.75} />
        <Cloud x={980} y={150} variant={1} scale={0.7} />
      </Pond>
      <LightRays x={700} y={110} rotation={-28} length={620} />
      <DistantLilyPad x={950} y={480} scale={0.48} />
      <Twinkles points="820,430 1100,420 1050,350 890,360" color={PALETTE.sunshine} scale={1.2} />
      <LilyPad x={720} y={820} scale={1.2} />
      <LilyPad x={860} y={860} scale={0.8} />
      <SailingLadybug x={900} y={715} isMirrored />
      <ShadedPath
        d="M-20 600Q90 600 120 690Q90 780 110 850Q140 900 260 920H-20Z"
        fill="#8FD96B"
        lightOffset={[-18, 0]}
      />
      <FlowerPatch area={[20, 640, 70, 90]} count={4} />
      <JumpingStone x={370} y={712} />
      <Pip x={360} y={722} scale={1.35} pose={POINTING_POSE} gaze={[1, 0]} hasShadow />
      <WillowCurtain />
      <ForegroundLeaves x={-10} y={930} scale={0.75} />
      <Reeds x={1190} y={900} scale={0.9} isMirrored />
    </>
  );
}
