import { Tooth } from '../../../props/Tooth.jsx';
import { Sky } from '../../../scenery/Sky.jsx';
import { StarField } from '../../../scenery/StarField.jsx';
import { Glow } from '../../../shared/Glow.jsx';
import { ShadedPath } from '../../../shared/ShadedPath.jsx';
import { Sparkle } from '../../../shared/Sparkle.jsx';
import { StrokedPath } from '../../../shared/StrokedPath.jsx';
import { Transform } from '../../../shared/Transform.jsx';

export const NEON = { pink: '#FF4FD0', cyan: '#4FF0FF', navy: '#1B1057' };

export function NeonPath({ d, color = NEON.cyan, width = 8 }) {
  return (
    <>
      <StrokedPath d={d} color={color} width={width * 4.5} opacity={0.1} />
      <StrokedPath d={d} color={color} width={width * 2.5} opacity={0.22} />
      <StrokedPath d={d} color={color} width={width} />
      <StrokedPath d={d} color="white" width={width * 0.35} />
    </>
  );
}

export function Cosmos() {
  return (
    <>
      <Sky colors={['#0E0838', '#24126B', '#4A1F9E']} horizonY={900} />
      <Glow x={160} y={300} radius={560} color={NEON.pink} opacity={0.3} />
      <Glow x={1000} y={640} radius={560} color={NEON.cyan} opacity={0.22} />
      <StarField area={[0, 0, 1200, 900]} count={110} />
    </>
  );
}

export function StarFlare({ color, ...transform }) {
  return (
    <Transform {...transform}>
      <Glow radius={56} color={NEON.cyan} opacity={0.7} />
      <Sparkle scale={3.2} color={color} />
      <Sparkle scale={1.6} />
    </Transform>
  );
}

/** The curved edge of Earth along the bottom of the picture. */
export function EarthHorizon() {
  const outline = 'M-100 980Q500 560 1300 690V980Z';
  return (
    <>
      <NeonPath d={outline} width={20} />
      <ShadedPath d={outline} fill="#2B8CF5" shadeOpacity={0}>
        <path
          d="M820 660Q780 730 880 740T960 800Q1060 850 1100 780T1220 760V640ZM300 900Q300 810 420 800T560 790Q660 790 620 840T700 900Z"
          fill="#4FD98F"
        />
        <StrokedPath
          d="M640 750L760 732M700 772L790 760M980 716H1100M830 850L960 846M880 874H1010M220 850L330 806"
          color="white"
          width={16}
          opacity={0.85}
        />
        <StrokedPath d={outline} color={NEON.cyan} width={44} opacity={0.35} />
      </ShadedPath>
    </>
  );
}

/** A band 1700 units long, centered on the origin. */
export function MilkyWay(transform) {
  return (
    <Transform {...transform}>
      <Glow radius={1000} radiusY={290} color={NEON.pink} opacity={0.9} />
      <Glow radius={850} radiusY={90} color="#FFC2EE" opacity={0.6} />
      <StarField area={[-750, -110, 1500, 220]} count={110} color="#FFD6F5" seed={8} />
    </Transform>
  );
}

/** Centered on the origin. */
export function ToothMoon(transform) {
  return (
    <Transform {...transform}>
      <Glow radius={170} color={NEON.cyan} opacity={0.45} />
      <Tooth y={88} />
    </Transform>
  );
}
