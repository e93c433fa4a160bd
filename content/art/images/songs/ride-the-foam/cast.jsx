import { Character } from '../../../characters/Character.jsx';
import { dressSpecies } from '../../../characters/dressSpecies.jsx';
import { Toothbrush } from '../../../props/Toothbrush.jsx';
import { COLORS } from '../../../shared/propColors.js';
import { StrokedPath } from '../../../shared/StrokedPath.jsx';
import { Transform } from '../../../shared/Transform.jsx';

const WETSUIT = dressSpecies('squirrel', {
  color: '#3F319A',
  sleeveColor: '#5141B8',
  trouserColor: '#33277D',
  markings: (
    <>
      <StrokedPath d="M-100-134L0-108L100-134" color={COLORS.lemon} width={15} />
      <StrokedPath d="M-100-114L0-88L100-114" color={COLORS.pink} width={10} />
    </>
  ),
});
const LIFEGUARD_SUIT = dressSpecies('bear', {
  color: COLORS.gold,
  isSleeveless: true,
  trouserColor: COLORS.red,
  markings: (
    <>
      <StrokedPath d="M-30-170L0-120L30-170" color={COLORS.red} width={5} />
      <path d="M22-122H0A12 12 0 1 0 12-110H22Z" fill="white" />
    </>
  ),
});
const SURF_POSE = {
  offset: [0, 4],
  lean: 8,
  headTilt: -12,
  headTurn: 0.5,
  bodyTurn: 0.4,
  leftHand: { x: -150, y: -170, bend: 14, gesture: 'open' },
  rightHand: { x: 172, y: -130, bend: -10, gesture: 'spread' },
  leftFoot: { x: -76, bend: 16 },
  rightFoot: { x: 76, bend: 20 },
};

export function Maple(props) {
  return <Character species={WETSUIT} glasses="sunglasses" expression="grin" {...props} />;
}

export function Bruno(props) {
  return <Character species={LIFEGUARD_SUIT} {...props} />;
}

/** Maple on her toothbrush, which spans x = -220 to 325. `pose` overrides SURF_POSE. */
export function SurfingMaple({ x, y, scale, rotation, isMirrored, pose, ...props }) {
  return (
    <Transform {...{ x, y, scale, rotation, isMirrored }}>
      <Toothbrush x={-220} y={26} rotation={90} scale={3.2} isMirrored color="#2468F2" />
      <Maple x={-20} y={-2} hasShadow={false} pose={{ ...SURF_POSE, ...pose }} {...props} />
    </Transform>
  );
}
