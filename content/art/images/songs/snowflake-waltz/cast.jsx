import { Character } from '../../../characters/Character.jsx';
import { dressSpecies } from '../../../characters/dressSpecies.jsx';
import { resolvePose } from '../../../characters/poses/resolvePose.js';
import { SPECIES } from '../../../characters/species/index.js';
import { Gloss } from '../../../shared/Gloss.jsx';
import { COLORS } from '../../../shared/propColors.js';
import { ShadedPath } from '../../../shared/ShadedPath.jsx';
import { StrokedPath } from '../../../shared/StrokedPath.jsx';
import { Transform } from '../../../shared/Transform.jsx';

const ANKLE_HEIGHT = 18;
const BLADE_PATH = 'M-28 34H40Q54 34 52 22M-12 18V34M26 18V34';

function Skate({ foot, color }) {
  return (
    <Transform x={foot.x} y={foot.y - ANKLE_HEIGHT} rotation={foot.rotation}>
      <StrokedPath d={BLADE_PATH} color="#5F62A8" width={9} />
      <Gloss d={BLADE_PATH} width={3} opacity={0.9} />
      <ShadedPath d="M-24-18H18V-8Q48-6 46 20H-26Z" fill={color} lightOffset={[-3, -5]} />
      <StrokedPath d="M-22-18H16" color="white" width={13} />
    </Transform>
  );
}

/** A right-facing character on skates, whose blades touch y = 18. */
function Skater({ x, y, scale, rotation, isMirrored, pose, skateColor, species, ...props }) {
  const skatingPose = { bodyTurn: 0.6, ...pose };
  const { leftFoot, rightFoot } = resolvePose(skatingPose);
  const colors = { ...SPECIES[species.base].colors, ...species.colors, foot: skateColor };
  return (
    <Transform {...{ x, y, scale, rotation, isMirrored }}>
      <Character
        species={{ ...species, colors, footType: 'stump' }}
        pose={skatingPose}
        hasShadow={false}
        {...props}
      />
      <Skate foot={leftFoot} color={skateColor} />
      <Skate foot={rightFoot} color={skateColor} />
    </Transform>
  );
}

/** In the coordinates of the neck slot. */
function Tutu() {
  return (
    <>
      <path d="M-70 66Q0 82 70 66L108 100Q0 140-108 100Z" fill={COLORS.pink} />
      <StrokedPath d="M-106 100Q0 138 108 100" color="white" width={20} strokeDasharray="0.1 15" />
    </>
  );
}

export function Pebble(props) {
  return (
    <Skater
      species={{ base: 'penguin' }}
      skateColor={COLORS.red}
      hat="winter-hat"
      neck="cozy-scarf"
      {...props}
    />
  );
}

export function Fern(props) {
  return (
    <Skater
      species={dressSpecies('deer', { color: COLORS.purple, sleeveColor: '#BD7DFA' })}
      skateColor={COLORS.purple}
      neck={<Tutu />}
      {...props}
    />
  );
}

export const GLIDING_POSE = {
  lean: 12,
  headTilt: -14,
  headTurn: 0.4,
  offset: [0, -16],
  leftHand: { x: -140, y: -200, bend: 12, gesture: 'open' },
  rightHand: { x: 176, y: -150, bend: 12 },
  leftFoot: { x: -116, y: -36, bend: 6, rotation: 66 },
  rightFoot: { x: 18, y: 0 },
};
