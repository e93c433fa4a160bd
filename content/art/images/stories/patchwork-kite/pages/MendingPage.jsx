import { Canopy } from '../../../../scenery/Canopy.jsx';
import { EmphasisLines } from '../../../../shared/EmphasisLines.jsx';
import { Glow } from '../../../../shared/Glow.jsx';
import { StrokedPath } from '../../../../shared/StrokedPath.jsx';
import { FieldLadybug, Juniper, Willow } from '../cast.jsx';
import { Fields, Lawn, Petals, TulipBorder } from '../Fields.jsx';
import { Kite } from '../Kite.jsx';
import { PALETTE } from '../palette.js';
import { CheckedCloth, Scissors, Spool } from '../picnic.jsx';
import { Windmill } from '../Windmill.jsx';

const CUTTING_POSE = {
  base: 'sit',
  lean: 4,
  headTilt: 6,
  headTurn: 0.5,
  leftHand: { x: -50, y: -56, bend: -22, layer: 'front' },
  rightHand: { x: 160, y: -116, bend: -10 },
};
const SEWING_POSE = {
  base: 'sit',
  lean: 5,
  headTilt: 2,
  headTurn: 0.6,
  leftHand: { x: 30, y: -50, bend: -14, layer: 'front' },
  rightHand: { x: 166, y: -160, bend: 20 },
};
const CUT_BLANKET =
  'M0 0Q90 40 242 22V110H154V154H110V198Q50 180-10 204Q-80 226-154 186Q-70 110 0 0Z';
const SQUARE = 'M-22-22H66V66H-22Z';

function Needle() {
  return <path d="M-8 20L18-66Q28-76 28-62Z" fill="#FFFFFF" stroke="#6673AB" strokeWidth={4} />;
}

export function MendingPage() {
  return (
    <>
      <Fields lighting="golden" horizonY={130}>
        <Windmill x={610} y={140} scale={0.16} />
      </Fields>
      <Lawn ridge={[330, 250, 225, 250, 330]} />
      <Glow x={600} y={580} radius={620} radiusY={340} color="#FFF7B0" opacity={0.7} />
      <Petals area={[0, 300, 1200, 600]} count={30} />
      <Juniper
        x={290}
        y={640}
        scale={1.3}
        pose={CUTTING_POSE}
        expression={{ base: 'calm', brows: 'raised' }}
        gaze={[0.9, 1]}
        heldLeft={
          <CheckedCloth
            d={CUT_BLANKET}
            folds="M-10 30Q-50 110-80 190M20 40Q40 120 30 190"
            scale={0.82}
          />
        }
        heldRight={<Scissors y={4} rotation={100} scale={0.92} />}
      />
      <EmphasisLines x={540} y={580} rotation={76} scale={0.6} />
      <Willow
        x={930}
        y={610}
        scale={1.28}
        pose={SEWING_POSE}
        gaze={[0.8, 1]}
        heldRight={<Needle />}
        isMirrored
      />
      <g transform="translate(770 680) scale(1 0.78)">
        <Kite
          scale={1.05}
          rotation={-68}
          state="mending"
          tail={[
            [-20, 290],
            [40, 340],
            [10, 410],
          ]}
        />
      </g>
      <StrokedPath
        d="M686 322C600 320 690 440 650 500Q630 570 720 620"
        color={PALETTE.red}
        width={5}
      />
      <CheckedCloth d={SQUARE} x={510} y={720} rotation={20} scale={0.75} />
      <CheckedCloth d={SQUARE} x={420} y={800} rotation={-70} scale={0.75} />
      <Spool x={1070} y={690} scale={1.1} color={PALETTE.red} />
      <FieldLadybug x={1070} y={654} isMirrored />
      <Canopy x={-120} y={-50} color="#FFB0D0" fruitColor="#FFFFFF" />
      <Canopy x={1310} y={-50} color="#FFB0D0" fruitColor="#FFFFFF" isMirrored />
      <TulipBorder x={1185} y={970} isMirrored />
    </>
  );
}
