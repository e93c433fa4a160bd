import { Clip } from '../../../../characters/parts/Clip.jsx';
import { Sunburst } from '../../../../scenery/Sunburst.jsx';
import { EmphasisLines } from '../../../../shared/EmphasisLines.jsx';
import { StrokedPath } from '../../../../shared/StrokedPath.jsx';
import { Transform } from '../../../../shared/Transform.jsx';
import { FieldLadybug, Juniper } from '../cast.jsx';
import { Breeze, Fields, Lawn, TulipBorder } from '../Fields.jsx';
import { Kite, KiteScraps } from '../Kite.jsx';
import { PALETTE } from '../palette.js';
import { Spool } from '../picnic.jsx';
import { Windmill, WindmillSail } from '../Windmill.jsx';

const GASPING_POSE = {
  base: 'pull',
  lean: -8,
  headTilt: -8,
  leftHand: { x: -112, y: -172, bend: 30, gesture: 'spread', layer: 'front' },
  rightHand: { x: 146, y: -150, bend: 10, layer: 'middle' },
};
const MILL = { x: 1010, y: 1000, scale: 1.3 };
const SAIL_ROTATION = -64;

export function RipPage() {
  return (
    <>
      <Fields lighting="morning" horizonY={730} vanishingX={500} />
      <Sunburst x={710} y={310} opacity={0.2} />
      <Windmill {...MILL} sailRotation={SAIL_ROTATION} />
      <Lawn ridge={[790, 790, 830, 880, 880]} />
      <StrokedPath d="M500 640L690 440" color={PALETTE.string} width={5} />
      <Kite
        x={716}
        y={312}
        scale={0.95}
        rotation={8}
        state="torn"
        tail={[
          [50, 290],
          [30, 350],
          [100, 410],
        ]}
      />
      {/* The sail's tip is repeated in front of the kite, so that it passes through the hole. */}

      <Clip d="M400 100H800V270L737 400H400Z">
        <Transform {...MILL}>
          <WindmillSail y={-420} rotation={SAIL_ROTATION} />
        </Transform>
      </Clip>
      <KiteScraps area={[470, 110, 200, 90]} count={3} />
      <KiteScraps area={[500, 350, 110, 130]} count={3} seed={4} />
      <EmphasisLines x={830} y={200} rotation={40} color={PALETTE.red} scale={1.2} />
      <Breeze x={40} y={130} />
      <Juniper
        x={310}
        y={840}
        scale={1.26}
        pose={GASPING_POSE}
        expression={{ base: 'scared', mouth: 'yawn', earDroop: 0 }}
        gaze={[1, -1]}
        heldRight={<Spool x={8} y={-14} rotation={-40} />}
      />
      <TulipBorder x={20} y={950} lean={16} />
      <TulipBorder x={640} y={950} count={9} lean={16} />
      <FieldLadybug x={560} y={812} rotation={8} expression="surprised" />
    </>
  );
}
