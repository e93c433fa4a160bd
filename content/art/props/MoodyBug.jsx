import { COLORS } from '../shared/propColors.js';
import { StrokedPath } from '../shared/StrokedPath.jsx';
import { Symmetric } from '../shared/Symmetric.jsx';
import { Transform } from '../shared/Transform.jsx';
import { Droplet } from './Droplet.jsx';
import { PlaqueBug } from './PlaqueBug.jsx';

function SlyLids({ color }) {
  return (
    <Symmetric>
      <path d="M0-120H40L46-111L0-98Z" fill={color} />
      <StrokedPath d="M6-101L42-113" color={COLORS.ink} width={7} />
    </Symmetric>
  );
}

function WorriedFeatures({ color }) {
  return (
    <>
      <ellipse cy={-54} rx={27} ry={20} fill={color} />
      <path d="M-15-44C-16-72 16-72 15-44Q0-49-15-44Z" fill={COLORS.ink} />
      <StrokedPath d="M-38-118L-14-128M38-118L14-128" color={COLORS.ink} width={5} />
      <Droplet x={-72} y={-112} scale={0.7} color={COLORS.sky} />
    </>
  );
}

/** A PlaqueBug that looks worried, or scheming if `isSly`. `children` are drawn over it. */
export function MoodyBug({ color = '#8AD63F', isSly, isRunning, children, ...transform }) {
  return (
    <Transform {...transform}>
      <PlaqueBug color={color} isRunning={isRunning} />
      {isSly ? <SlyLids color={color} /> : <WorriedFeatures color={color} />}
      {children}
    </Transform>
  );
}
