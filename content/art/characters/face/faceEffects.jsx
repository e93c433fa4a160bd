import { Droplet } from '../../props/Droplet.jsx';
import { COLORS } from '../../shared/propColors.js';
import { Sparkle } from '../../shared/Sparkle.jsx';
import { Symmetric } from '../../shared/Symmetric.jsx';
import { WATER } from '../palette.js';
import { Oval } from '../parts/Oval.jsx';

function Sweat() {
  return <Droplet x={94} y={-28} rotation={-12} scale={0.8} color={WATER} />;
}

function Tears({ face }) {
  return (
    <Symmetric>
      <Droplet x={face.eyeX + 12} y={face.eyeY + 44} rotation={-6} scale={0.8} color={WATER} />
      <Droplet x={face.eyeX + 52} y={face.eyeY + 20} rotation={-60} scale={0.55} color={WATER} />
      <Droplet x={face.eyeX + 22} y={face.eyeY + 76} scale={0.55} color={WATER} />
    </Symmetric>
  );
}

function Flush({ face }) {
  return (
    <Symmetric>
      <Oval x={face.cheekX} y={face.cheekY} rx={22} ry={15} fill="#FF4D5E" opacity={0.5} />
    </Symmetric>
  );
}

function ToothSparkle({ face }) {
  return (
    <Sparkle
      x={face.mouthX + 46 * face.mouthScale[0]}
      y={face.mouthY + 20}
      scale={1.1}
      color={COLORS.gold}
    />
  );
}

function SleepBubbles() {
  return (
    <g fill={COLORS.ice} stroke={WATER} strokeWidth="2.5">
      <Oval x={122} y={-22} rx={5} />
      <Oval x={138} y={-42} rx={8} />
      <Oval x={156} y={-72} rx={12} />
    </g>
  );
}

function Crumbs({ face }) {
  return (
    <g transform={`translate(${face.mouthX} ${face.mouthY})`} fill="#E8A040">
      <Oval x={32} y={27} rx={3.5} />
      <Oval x={20} y={33} rx={2.5} />
      <Oval x={-28} y={29} rx={3} />
    </g>
  );
}

export const FACE_EFFECTS = {
  sweat: Sweat,
  tears: Tears,
  flush: Flush,
  sparkle: ToothSparkle,
  bubbles: SleepBubbles,
  crumbs: Crumbs,
};
