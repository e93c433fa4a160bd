import { StrokedPath } from '../../shared/StrokedPath.jsx';
import { INK, WHITE } from '../palette.js';
import { Clip } from '../parts/Clip.jsx';
import { Oval } from '../parts/Oval.jsx';

const INTERIOR_COLOR = '#5E1A4B';
const TONGUE_COLOR = '#FF7BA1';
const TOOTH_GAP_COLOR = '#D5CCEA';

function TeethRow({ edgeY, gumY }) {
  const edge = `M-44 ${edgeY - 8}Q0 ${edgeY + 8} 44 ${edgeY - 8}`;
  const row = `${edge}V${gumY}H-44Z`;
  return (
    <Clip d={row}>
      <path d={row} fill={WHITE} />
      <StrokedPath
        d={`${edge}M-26-9V50M-14-9V50M0-9V50M14-9V50M26-9V50`}
        color={TOOTH_GAP_COLOR}
        width={1.6}
      />
    </Clip>
  );
}

export function OpenMouth({ d, shape, hasFrontTeeth }) {
  const { tongueY, frontTeethY, upperTeethY, lowerTeethY } = shape;
  return (
    <g>
      <path d={d} fill={INTERIOR_COLOR} stroke={INTERIOR_COLOR} strokeWidth="5.5" />
      <Clip d={d}>
        {tongueY && <Oval y={tongueY + 14} rx={19} ry={14} fill={TONGUE_COLOR} />}
        {lowerTeethY && <TeethRow edgeY={lowerTeethY} gumY={60} />}
        {upperTeethY && <TeethRow edgeY={upperTeethY} gumY={-20} />}
        {frontTeethY && hasFrontTeeth && (
          <rect x="-18" y={frontTeethY - 20} width="36" height="20" rx="7" fill={WHITE} />
        )}
      </Clip>
    </g>
  );
}

function Incisors({ y, scale }) {
  return (
    <g transform={`translate(0 ${y}) scale(${scale})`}>
      <path
        d="M-13-6H13V9Q13 15 7 15H-7Q-13 15-13 9Z"
        fill={WHITE}
        stroke="#B9A9D6"
        strokeWidth="1.3"
      />
      <StrokedPath d="M0 1V14" color={TOOTH_GAP_COLOR} width={1.4} />
    </g>
  );
}

export function Mouth({ shape, face }) {
  const path = (face.hasMuzzle && shape.muzzlePath) || shape.opening || shape.line;
  return (
    <g>
      {face.hasMuzzle && <StrokedPath d={`M0-12V${shape.lipY - 1}`} color={INK} width={4} />}
      {shape.opening && <OpenMouth d={path} shape={shape} hasFrontTeeth={!face.incisorScale} />}
      {face.incisorScale && (
        <Clip d={shape.opening ?? `${path}V60H-30Z`}>
          <Incisors y={shape.lipY + 3} scale={face.incisorScale} />
        </Clip>
      )}
      {shape.line && <StrokedPath d={path} color={INK} width={5} />}
    </g>
  );
}
