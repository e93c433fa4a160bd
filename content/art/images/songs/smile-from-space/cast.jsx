import { Character } from '../../../characters/Character.jsx';
import { dressSpecies } from '../../../characters/dressSpecies.jsx';
import { Gloss } from '../../../shared/Gloss.jsx';
import { darkenColor } from '../../../shared/mixColors.js';
import { COLORS } from '../../../shared/propColors.js';
import { ShadedBox } from '../../../shared/ShadedBox.jsx';
import { StrokedPath } from '../../../shared/StrokedPath.jsx';
import { Symmetric } from '../../../shared/Symmetric.jsx';
import { Transform } from '../../../shared/Transform.jsx';
import { NEON } from './Cosmos.jsx';

function Helmet({ radius, color, hasEarPorts }) {
  return (
    <Transform y={-6}>
      <ellipse
        rx={radius}
        ry={134}
        fill={NEON.cyan}
        fillOpacity={0.06}
        stroke="#BDF8FF"
        strokeWidth={7}
      />
      <Gloss
        d={`M${22 - radius}-20Q${30 - radius}-62 ${58 - radius}-84`}
        width={10}
        opacity={0.85}
      />
      <StrokedPath d="M-66 120Q0 146 66 120" color={color} width={20} />
      {hasEarPorts && (
        <Symmetric>
          <StrokedPath d="M26-132Q58-128 86-110" color={color} width={17} />
        </Symmetric>
      )}
    </Transform>
  );
}

function getAstronautSpecies(speciesId, suitColor, helmet) {
  const markings = (
    <>
      <StrokedPath d="M-110-72Q0-46 110-72" color={NEON.cyan} width={20} />
      <circle cy={-98} r={25} fill={NEON.navy} />
      <path d="M6-117L-12-94H-2L-6-79L12-102H2Z" fill={COLORS.lemon} />
    </>
  );
  return {
    ...dressSpecies(speciesId, {
      color: suitColor,
      trouserColor: darkenColor(suitColor),
      markings,
    }),
    overHead: helmet,
    behindTorso: <ShadedBox y={-124} width={190} height={120} radius={30} fill={COLORS.steel} />,
  };
}

export function Clover(props) {
  return (
    <Character
      species={getAstronautSpecies(
        'rabbit',
        '#F044B8',
        <Helmet radius={150} color={NEON.cyan} hasEarPorts />,
      )}
      expression="grin"
      hasShadow={false}
      {...props}
    />
  );
}

export function Pip(props) {
  return (
    <Character
      species={getAstronautSpecies(
        'frog',
        COLORS.orange,
        <Helmet radius={164} color={COLORS.lemon} />,
      )}
      hasShadow={false}
      {...props}
    />
  );
}

/** Rotate the character clockwise so that the legs trail behind. */
export const FLYING_POSE = {
  headTilt: -32,
  headTurn: 0.6,
  bodyTurn: 0.7,
  leftHand: { x: -160, y: -120, bend: -14, gesture: 'open' },
  rightHand: { x: 150, y: -240, bend: 14, layer: 'front' },
  leftFoot: { x: -60, y: 14, bend: 8, rotation: 60 },
  rightFoot: { x: 30, y: 10, bend: 22, rotation: 50 },
};
