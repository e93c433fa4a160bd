import { useId } from 'react';

import { Bush } from '../../../scenery/Bush.jsx';
import { CastShadow } from '../../../scenery/CastShadow.jsx';
import { InteriorWindow } from '../../../scenery/InteriorWindow.jsx';
import { LightRays } from '../../../scenery/LightRays.jsx';
import { Sky } from '../../../scenery/Sky.jsx';
import { Sun } from '../../../scenery/Sun.jsx';
import { Sunburst } from '../../../scenery/Sunburst.jsx';
import { WoodFloor } from '../../../scenery/WoodFloor.jsx';
import { Gloss } from '../../../shared/Gloss.jsx';
import { Glow } from '../../../shared/Glow.jsx';
import { GridRepeat } from '../../../shared/GridRepeat.jsx';
import { COLORS, RAINBOW_COLORS } from '../../../shared/propColors.js';
import { RadialRepeat } from '../../../shared/RadialRepeat.jsx';
import { ShadedBox } from '../../../shared/ShadedBox.jsx';
import { ShadedOval } from '../../../shared/ShadedOval.jsx';
import { StrokedPath } from '../../../shared/StrokedPath.jsx';
import { Transform } from '../../../shared/Transform.jsx';

/** Striped wallpaper above a baseboard and a wooden floor that starts at `floorY`. */
export function Playroom({ colors = ['#6FD6F0', '#C6F5EE'], floorY = 640 }) {
  return (
    <>
      <Sky colors={colors} horizonY={floorY} />
      <GridRepeat x={20} columnCount={9} step={[140, 0]}>
        <rect width={70} height={floorY} fill="white" opacity={0.2} />
      </GridRepeat>
      <WoodFloor y={floorY} color="#F7C98B" />
      <rect y={floorY - 34} width={1200} height={36} fill="#FFF9EE" />
    </>
  );
}

export function SunnyWindow(transform) {
  return (
    <Transform {...transform}>
      <Glow radius={420} color="#FFF6C2" opacity={0.7} />
      <InteriorWindow curtainColor={COLORS.gold}>
        <Sun x={-30} y={-40} scale={0.6} />
        <Bush x={40} y={160} />
      </InteriorWindow>
      <LightRays rotation={-48} opacity={0.3} />
    </Transform>
  );
}

/** Centered on the origin; 1000 units wide. */
export function RainbowRug(transform) {
  return (
    <Transform {...transform}>
      {[COLORS.pink, COLORS.lemon, COLORS.aqua, COLORS.lilac].map((color, index) => (
        <ellipse key={color} rx={500 - index * 55} ry={104 - index * 16} fill={color} />
      ))}
      <ellipse
        rx={474}
        ry={96}
        fill="none"
        stroke="white"
        strokeWidth={4}
        strokeDasharray="12 16"
      />
    </Transform>
  );
}

export function StackingRings(transform) {
  return (
    <Transform {...transform}>
      <CastShadow radius={100} />
      {RAINBOW_COLORS.slice(0, 5).map((color, index) => (
        <ShadedBox
          key={color}
          y={-20 - index * 36}
          width={180 - index * 26}
          height={40}
          radius={20}
          fill={color}
        />
      ))}
      <ShadedOval y={-206} rx={26} fill={COLORS.purple} />
    </Transform>
  );
}

/** Centered on the glass, which has radius 270. `children` are the reflection. */
export function RoundMirror({ children, ...transform }) {
  const id = useId();
  return (
    <Transform {...transform}>
      <StrokedPath d="M-140 250L-200 380M140 250L200 380" color={COLORS.amber} width={38} />
      <RadialRepeat count={20}>
        <circle cy={-292} r={48} fill={COLORS.amber} />
      </RadialRepeat>
      <ShadedOval rx={306} fill={COLORS.gold} />
      <RadialRepeat count={20}>
        <circle cy={-288} r={7} fill="white" />
      </RadialRepeat>
      <clipPath id={id}>
        <circle r={270} />
      </clipPath>
      <g clipPath={`url(#${id})`}>
        <circle r={270} fill="#A5E6FA" />
        <Sunburst opacity={0.4} />
        {children}
        <Gloss d="M-290 20L-20-290" width={50} opacity={0.2} />
        <Gloss d="M-280 90L50-290" width={14} opacity={0.2} />
      </g>
    </Transform>
  );
}
