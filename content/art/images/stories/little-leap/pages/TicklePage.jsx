import { Clip } from '../../../../characters/parts/Clip.jsx';
import { Goldfish } from '../../../../props/Goldfish.jsx';
import { ForegroundLeaves } from '../../../../scenery/ForegroundLeaves.jsx';
import { Ripples } from '../../../../scenery/Ripples.jsx';
import { Sky } from '../../../../scenery/Sky.jsx';
import { Blur } from '../../../../shared/Blur.jsx';
import { EmphasisLines } from '../../../../shared/EmphasisLines.jsx';
import { StrokedPath } from '../../../../shared/StrokedPath.jsx';
import { Pip, SailingLadybug } from '../cast.jsx';
import { JumpingStone } from '../landmarks.jsx';
import { PALETTE } from '../palette.js';
import { Pond, Reeds, WillowCurtain } from '../Pond.jsx';
import { Foam, Spray, WaterJet } from '../splashes.jsx';

const KICKING_POSE = {
  base: 'sit',
  lean: -16,
  headTilt: -2,
  headTurn: 0.3,
  bodyTurn: 0.6,
  leftHand: { x: -124, y: -20, bend: -10 },
  rightHand: { x: 100, y: -184, bend: 16, layer: 'back' },
  leftFoot: { x: 160, y: 14, bend: 6, rotation: 50, layer: 'back' },
  rightFoot: { x: 166, y: -92, bend: -4, rotation: 34, layer: 'back' },
};

export function TicklePage() {
  return (
    <>
      <Sky height={900} />
      <Blur radius={4}>
        <Pond horizonY={400} panX={180} />
        <WillowCurtain scale={1.2} />
      </Blur>
      <WaterJet x={730} y={560} scale={1.35} rotation={4} />
      <WaterJet x={730} y={560} scale={1.5} rotation={26} />
      <WaterJet x={730} y={560} scale={1.1} rotation={44} />
      <WaterJet x={730} y={560} scale={0.8} rotation={22} />
      <WaterJet x={730} y={560} scale={0.7} rotation={58} />
      <Spray x={730} y={560} radius={450} angles={[-2, 84]} />
      <Ripples x={740} y={570} scale={1.8} />
      <Foam x={740} y={572} scale={0.62} />
      <JumpingStone x={320} y={700} scale={1.45} />
      <Pip x={410} y={705} scale={1.6} pose={KICKING_POSE} expression="laugh" hasShadow />
      <Ripples x={830} y={744} scale={2.1} />
      <Clip d="M600 500H1100V720Q830 780 600 720Z">
        <Goldfish x={850} y={796} scale={1.4} rotation={10} expression="joy" isMirrored />
      </Clip>
      <StrokedPath d="M730 742Q830 762 974 738" color={PALETTE.foam} width={10} />
      <EmphasisLines x={704} y={640} scale={0.65} color={PALETTE.sunshine} />
      <SailingLadybug x={990} y={204} rotation={14} expression="joy" isMirrored />
      <Reeds x={1230} y={980} isMirrored />
      <ForegroundLeaves x={-30} y={940} scale={0.8} />
    </>
  );
}
