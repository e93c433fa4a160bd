import { CastShadow } from '../../../../scenery/CastShadow.jsx';
import { FallingLeaves } from '../../../../scenery/FallingLeaves.jsx';
import { Foliage } from '../../../../scenery/Foliage.jsx';
import { Gloss } from '../../../../shared/Gloss.jsx';
import { Glow } from '../../../../shared/Glow.jsx';
import { darkenColor } from '../../../../shared/mixColors.js';
import { COLORS } from '../../../../shared/propColors.js';
import { ShadedOval } from '../../../../shared/ShadedOval.jsx';
import { ShadedPath } from '../../../../shared/ShadedPath.jsx';
import { StrokedPath } from '../../../../shared/StrokedPath.jsx';
import { ThoughtBubble } from '../../../../shared/ThoughtBubble.jsx';
import { Hazel, LittleAcorn, Mabel, Maple, Milo } from '../cast.jsx';
import { PALETTE, WOODS_COLORS } from '../palette.js';
import { Ladder } from '../props.jsx';
import { Bracken, Woods } from '../Woods.jsx';

const WAITING_POSE = {
  base: 'sit',
  lean: -4,
  headTilt: -6,
  headTurn: 0.2,
  leftHand: { x: -122, y: -50, bend: -12 },
  rightHand: { x: 146, y: -150, bend: 20 },
};
const DANGLING_POSE = {
  bodyTurn: 0.4,
  headTilt: -16,
  lean: 8,
  leftHand: { x: 134, y: -132, bend: -14, layer: 'front' },
  rightHand: { x: 136, y: -190, bend: 12, layer: 'front' },
  leftFoot: { x: -70, y: 6, bend: 10, rotation: 60 },
  rightFoot: { x: 62, y: -8, bend: 14, rotation: -30 },
};

function Rope({ d, width = 15 }) {
  return (
    <g>
      <StrokedPath d={d} color={COLORS.brown} width={width} />
      <StrokedPath d={d} color={PALETTE.rope} width={(width * 2) / 3} strokeDasharray="9 12" />
    </g>
  );
}

/** A loop around Mabel's waist that continues to her right hand, for her `neck`. */
function RopeHarness() {
  return (
    <g>
      <Rope d="M-74 54Q0 76 84 50L146-8" width={11} />
      <Rope d="M84 50l16 28M84 50l28 12" width={11} />
      <circle cx={84} cy={50} r={9} fill={PALETTE.rope} stroke={COLORS.brown} strokeWidth={3} />
    </g>
  );
}

function Balloon() {
  return (
    <g>
      <StrokedPath d="M0 30Q-16 52 0 64T0 92" color={COLORS.plum} />
      <path d="M0 24L10 42H-10Z" fill={COLORS.crimson} />
      <ShadedOval y={-22} rx={46} ry={54} fill={COLORS.red} />
      <Gloss d="M-28-36Q-24-54-10-60" />
    </g>
  );
}

function Bough() {
  return (
    <g>
      <ShadedPath
        d="M1040 770Q1110 720 1106 560L1100 270C960 200 760 190 520 176Q470 160 520 146C760 130 940 130 1096 150L1090 0H1240V780Z"
        fill={PALETTE.bark}
        lightOffset={[-10, -16]}
        shadeOpacity={0.2}
      >
        <StrokedPath
          d="M800 162Q900 164 990 186M1150 300V440M1170 520Q1170 640 1140 720"
          color={darkenColor(PALETTE.bark, 0.22)}
          width={7}
        />
      </ShadedPath>
      <Foliage x={560} y={40} radiusX={190} radiusY={110} color={PALETTE.gold} />
      <Foliage x={860} y={0} radiusX={220} radiusY={115} color={PALETTE.orange} seed={2} />
      <Foliage x={1160} y={30} radiusX={200} radiusY={120} color={PALETTE.red} seed={3} />
    </g>
  );
}

export function RopePage() {
  return (
    <>
      <Woods colors={{ ...WOODS_COLORS.bright, haze: 0.8 }} horizonY={690}>
        <Glow radius={480} color="#FFF3B8" opacity={0.9} />
      </Woods>
      <Rope d="M528 580L716 146" />
      <Bough />
      <Ladder x={1030} y={190} rungCount={4} rotation={182} isSnapped />
      <Ladder x={1040} y={812} rungCount={4} rotation={-26} isSnapped />
      <CastShadow x={750} y={806} radius={90} />
      <Rope d="M720 140Q738 126 742 164L752 640" />
      <ThoughtBubble x={390} y={205} scale={0.68} tail={[-90, 150]}>
        <Balloon />
      </ThoughtBubble>
      <Mabel
        x={325}
        y={790}
        scale={1.4}
        pose={WAITING_POSE}
        expression={{ base: 'surprised', eyes: 'open' }}
        gaze={[1, -0.6]}
        neck={<RopeHarness />}
        trunk={[
          [-36, 60],
          [-100, 58],
          [-138, 4],
        ]}
      />
      <Maple
        x={828}
        y={440}
        scale={0.6}
        pose={DANGLING_POSE}
        expression="strain"
        hasShadow={false}
        isMirrored
      />
      <Hazel
        x={678}
        y={590}
        scale={0.52}
        pose={DANGLING_POSE}
        expression="surprised"
        gaze={[0, 1]}
        hasShadow={false}
      />
      <Milo
        x={816}
        y={690}
        scale={0.47}
        pose={DANGLING_POSE}
        expression="scared"
        gaze={[0, 1]}
        hasShadow={false}
        isMirrored
      />
      <StrokedPath d="M650 630V690M686 624V720M780 724V764M836 726V756" color="#FFFFFF" width={7} />
      <LittleAcorn x={620} y={790} rotation={-12} expression="surprised" />
      <FallingLeaves area={[40, 60, 200, 220]} count={3} seed={3} />
      <Bracken />
    </>
  );
}
