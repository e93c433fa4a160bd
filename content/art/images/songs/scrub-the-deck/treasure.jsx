import { Droplet } from '../../../props/Droplet.jsx';
import { Gem } from '../../../props/Gem.jsx';
import { CastShadow } from '../../../scenery/CastShadow.jsx';
import { GridRepeat } from '../../../shared/GridRepeat.jsx';
import { MotionLines } from '../../../shared/MotionLines.jsx';
import { PolkaDots } from '../../../shared/PolkaDots.jsx';
import { COLORS } from '../../../shared/propColors.js';
import { Scatter } from '../../../shared/Scatter.jsx';
import { ShadedBox } from '../../../shared/ShadedBox.jsx';
import { ShadedOval } from '../../../shared/ShadedOval.jsx';
import { ShadedPath } from '../../../shared/ShadedPath.jsx';
import { StrokedPath } from '../../../shared/StrokedPath.jsx';
import { Transform } from '../../../shared/Transform.jsx';
import { Twinkles } from '../../../shared/Twinkles.jsx';

export function Coins(scatter) {
  return (
    <Scatter maxRotation={28} {...scatter}>
      <ellipse cy={6} rx={22} ry={12} fill="#DE8500" />
      <ellipse rx={22} ry={12} fill={COLORS.lemon} />
      <ellipse rx={12} ry={6} fill={COLORS.gold} />
    </Scatter>
  );
}

/** Origin at bottom center; 520 units wide and 290 high. */
export function GoldHeap(transform) {
  return (
    <Transform {...transform}>
      <ShadedPath
        d="M-260 0C-170-60-110-290 0-290S170-60 260 0Q0 50-260 0Z"
        fill="#FFBE26"
        lightOffset={[-30, -6]}
      >
        <Coins area={[-230, -290, 460, 310]} count={70} />
      </ShadedPath>
      <Gem x={-50} y={-170} scale={1.2} rotation={-14} />
      <Gem x={70} y={-80} scale={1.3} rotation={14} color={COLORS.mint} />
      <Gem x={-110} y={-40} color={COLORS.purple} />
      <Twinkles points="60,-250 -120,-150 10,-100" color="#FFFFFF" />
    </Transform>
  );
}

export function SoupBowl(transform) {
  return (
    <Transform {...transform}>
      <ShadedPath d="M-66-48H66C62 16-62 16-66-48Z" fill="#E6F2FF">
        <StrokedPath d="M-66-30Q0-10 66-30" color={COLORS.blue} width={7} />
      </ShadedPath>
      <ellipse cy={-48} rx={63} ry={15} fill="#9BCB4A" stroke="white" strokeWidth={6} />
      <PolkaDots points="-26,-48 8,-44 28,-51" radius={4.5} color={COLORS.orange} />
      <MotionLines
        d="M-22-60Q-32-72-22-82T-22-102M20-60Q10-72 20-82T20-102"
        width={5}
        color={COLORS.steel}
      />
    </Transform>
  );
}

/** Held at the origin. */
export function DrippingSpoon() {
  return (
    <>
      <StrokedPath d="M-20 20L46-46" color="#7F86C9" width={11} />
      <ShadedOval x={62} y={-56} rx={28} ry={18} rotation={-24} fill="#A5AEE3" />
      <ellipse cx={63} cy={-57} rx={17} ry={10} fill="#9BCB4A" />
      <Droplet x={76} y={-8} scale={0.6} color="#9BCB4A" />
    </>
  );
}

/** Eight pearls along an arc that dips by `sag` at its center. */
function PearlRow({ y, sag }) {
  return (
    <GridRepeat x={-161} y={y} columnCount={8} step={[46, 0]}>
      {(index) => (
        <Transform y={sag * Math.sin((index / 7) * Math.PI)}>
          <circle r={25} fill="#D9D6F7" />
          <circle cx={-2} cy={-3} r={21} fill="white" />
        </Transform>
      )}
    </GridRepeat>
  );
}

/** Origin at bottom center; 440 units wide and 400 high. */
export function PearlChest(transform) {
  return (
    <Transform {...transform}>
      <CastShadow radius={250} />
      <path
        d="M-200-220L-216-330C-200-420 200-420 216-330L200-220Z"
        fill="#A85A38"
        stroke={COLORS.gold}
        strokeWidth={16}
      />
      <path d="M-180-220L-192-322C-170-390 170-390 192-322L180-220Z" fill="#7A45D6" />
      <path d="M-196-226H196L210-140H-210Z" fill="#45258F" stroke={COLORS.gold} strokeWidth={10} />
      <ShadedPath
        d="M-200-140Q-216-290-150-296Q0-276 150-296Q216-290 200-140Z"
        fill={COLORS.pink}
      />
      <PearlRow y={-264} sag={20} />
      <PearlRow y={-208} sag={28} />
      <ShadedBox y={-70} width={420} height={140} radius={14} fill="#A85A38">
        <StrokedPath d="M-210-20H210M-210 24H210" color={COLORS.bark} />
        <StrokedPath d="M-150-70V70M150-70V70" color={COLORS.gold} width={28} />
      </ShadedBox>
      <StrokedPath d="M-210-136H210" color={COLORS.gold} width={20} />
      <ShadedBox y={-100} width={66} height={76} radius={18} fill={COLORS.gold}>
        <path d="M-8 18L-4 0A11 11 0 1 1 4 0L8 18Z" fill={COLORS.ink} />
      </ShadedBox>
      <Twinkles points="-130,-300 176,-236 70,-310 -60,-216" color={COLORS.lemon} />
    </Transform>
  );
}
