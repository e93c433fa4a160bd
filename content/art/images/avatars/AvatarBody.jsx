import { Figure } from '../../characters/body/Figure.jsx';
import { GroundShadow } from '../../characters/body/GroundShadow.jsx';
import { resolvePose } from '../../characters/poses/resolvePose.js';
import { Toothbrush } from '../../props/Toothbrush.jsx';
import { Cushion } from './Cushion.jsx';

// Faces and cosmetics are separate images, so no body may move the head or the neck.
const FIXED_HEAD = { offset: [0, 0], lean: 0, headTilt: 0, headTurn: 0 };

export function AvatarBody({ species, pose: overrides, heldRight, seat }) {
  const pose = resolvePose({ ...overrides, ...FIXED_HEAD });
  return (
    <g>
      <GroundShadow radius={pose.shadowRadius} />
      {seat}
      <Figure species={species} pose={pose} heldRight={heldRight} />
    </g>
  );
}

/** AvatarBody props by the name of the body layer. */
export const BODY_PROPS = {
  stand: { pose: { base: 'stand' } },
  wave: {
    pose: { base: 'wave', rightHand: { x: 142, y: -172, gesture: undefined }, tailRotation: 5 },
    heldRight: <Toothbrush x={-12} y={38} rotation={18} hasPaste />,
  },
  cheer: { pose: { base: 'cheer', tailRotation: -3 } },
  hold: { pose: { base: 'hold' } },
  // Figure draws no limb whose layer is null; arm-brush supplies this one.
  brush: { pose: { base: 'brush', rightHand: { layer: null } } },
  rest: {
    pose: {
      base: 'sit',
      shadowRadius: 156,
      leftHand: { y: -90 },
      rightHand: { y: -90 },
      leftFoot: { y: -26 },
      rightFoot: { y: -26 },
    },
    seat: <Cushion />,
  },
};
