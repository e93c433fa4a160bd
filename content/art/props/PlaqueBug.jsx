import { PolkaDots } from '../shared/PolkaDots.jsx';
import { COLORS } from '../shared/propColors.js';
import { ShadedPath } from '../shared/ShadedPath.jsx';
import { StrokedPath } from '../shared/StrokedPath.jsx';
import { Symmetric } from '../shared/Symmetric.jsx';
import { Transform } from '../shared/Transform.jsx';
import { Antennae } from './Antennae.jsx';

const STANDING_LIMBS = 'M-24-30V-6H-36M24-30V-6H36M-58-72L-80-56M58-72L80-56';
const RUNNING_LIMBS =
  'M-20-30Q-34-4-58-22L-66-12M22-30L42-6L56-12M-58-78Q-82-84-84-108M58-78Q82-84 84-108';

/** A harmless-looking germ, 170 units wide and 190 tall. */
export function PlaqueBug({ color = '#8AD63F', isRunning, ...transform }) {
  return (
    <Transform {...transform}>
      <StrokedPath d={isRunning ? RUNNING_LIMBS : STANDING_LIMBS} color={color} width={13} />
      <Antennae y={-138} scale={1.2} color={color} />
      <ShadedPath
        d="M0-144C44-144 66-112 66-74C66-36 40-22 0-22C-40-22-66-36-66-74C-66-112-44-144 0-144Z"
        fill={color}
      >
        <PolkaDots points="-8,-132 10,-128 -46,-44 44,-42" radius={5} opacity={0.35} />
      </ShadedPath>
      <PolkaDots points="-23,-96 23,-96" radius={20} />
      <Transform x={isRunning ? -6 : 0}>
        <PolkaDots points="-21,-94 21,-94" radius={10} color={COLORS.ink} />
        <PolkaDots points="-18,-98 24,-98" radius={3.5} />
      </Transform>
      <Symmetric>
        <ellipse cx="44" cy="-68" rx="10" ry="6" fill={COLORS.pink} opacity="0.75" />
      </Symmetric>
      <path d="M-20-66Q0-62 20-66C20-34-20-34-20-66Z" fill={COLORS.ink} />
      <path d="M-10-46Q0-55 10-46Q0-38-10-46Z" fill={COLORS.pink} />
      <path d="M2-64L12-65V-58Q7-53 2-58Z" fill="white" />
    </Transform>
  );
}
