import { Character } from '../../../characters/Character.jsx';
import { dressSpecies } from '../../../characters/dressSpecies.jsx';
import { GoldStar } from '../../../props/GoldStar.jsx';
import { MoodyBug } from '../../../props/MoodyBug.jsx';
import { PosedTooth } from '../../../props/PosedTooth.jsx';
import { CastShadow } from '../../../scenery/CastShadow.jsx';
import { Cloud } from '../../../scenery/Cloud.jsx';
import { PolkaDots } from '../../../shared/PolkaDots.jsx';
import { COLORS } from '../../../shared/propColors.js';
import { ShadedBox } from '../../../shared/ShadedBox.jsx';
import { ShadedOval } from '../../../shared/ShadedOval.jsx';
import { ShadedPath } from '../../../shared/ShadedPath.jsx';
import { StrokedPath } from '../../../shared/StrokedPath.jsx';
import { Transform } from '../../../shared/Transform.jsx';

const BRAIDS = (
  <>
    <StrokedPath d="M-28-138H28M-32-116H32M-34-94H34" color={COLORS.gold} width={7} />
    <PolkaDots
      points="-28,-138 28,-138 -32,-116 32,-116 -34,-94 34,-94"
      radius={7}
      color={COLORS.lemon}
    />
    <StrokedPath d="M-110-76Q0-56 110-76" color="white" width={13} />
  </>
);
const UNIFORM_COLORS = { elephant: '#F5384F', duck: '#2F7FE0', mouse: '#8F45E8' };

function BandHat({ color, ...transform }) {
  return (
    <Transform {...transform}>
      {[-38, 38, 0].map((rotation) => (
        <Transform key={rotation} y={-90} rotation={rotation}>
          <ShadedOval y={-34} rx={15} ry={34} fill={rotation ? COLORS.gold : '#FFFFFF'} />
        </Transform>
      ))}
      <ShadedPath d="M-58 0L-68-92Q0-110 68-92L58 0Z" fill={color} lightOffset={[-14, 0]}>
        <StrokedPath d="M-70-86Q0-102 70-86M-62-50Q0 4 62-50" color={COLORS.gold} width={8} />
      </ShadedPath>
      <GoldStar y={-60} scale={0.22} />
      <path d="M-64-8Q0-16 64-8Q76 20 0 22Q-76 20-64-8Z" fill={COLORS.plum} />
    </Transform>
  );
}

export function BandMember({ species, ...character }) {
  const color = UNIFORM_COLORS[species];
  return (
    <Character
      species={dressSpecies(species, { color, markings: BRAIDS })}
      hat={<BandHat color={color} y={-6} rotation={-4} scale={0.85} />}
      {...character}
    />
  );
}

export function BandTooth({ color, rotation, expression, ...transform }) {
  return (
    <Transform {...transform}>
      <CastShadow radius={80} />
      <PosedTooth pose="march" y={-4} rotation={rotation} expression={expression}>
        <BandHat color={color} y={-166} scale={0.74} />
      </PosedTooth>
    </Transform>
  );
}

export function DepartingBug({ color, suitcaseColor, ...transform }) {
  return (
    <Transform {...transform}>
      <CastShadow radius={90} />
      <Cloud x={-104} y={-14} scale={0.24} variant={2} />
      <MoodyBug color={color} rotation={10} isRunning>
        <Transform x={88} y={-104} rotation={-26}>
          <StrokedPath d="M-16 24V0H16V24" color={COLORS.bark} width={8} />
          <ShadedBox y={54} width={104} height={72} radius={12} fill={suitcaseColor}>
            <StrokedPath d="M-30-40V40M30-40V40" color={COLORS.bark} width={8} />
            <circle r={12} fill={COLORS.cream} />
          </ShadedBox>
        </Transform>
      </MoodyBug>
    </Transform>
  );
}

export function DrumMallet(transform) {
  return (
    <Transform {...transform}>
      <StrokedPath d="M0 24V-80" color={COLORS.brown} width={11} />
      <ShadedOval y={-90} rx={25} fill={COLORS.pink} />
    </Transform>
  );
}

export const MARCH_POSE = {
  base: 'walk',
  lean: -5,
  headTilt: -2,
  headTurn: 0.4,
  leftHand: { x: -116, y: -104, bend: -22 },
  rightHand: { x: 132, y: -160, bend: 22 },
  leftFoot: { x: -26, y: 0, rotation: 0 },
  rightFoot: { x: 100, y: -46, bend: 20, rotation: -30 },
};
