import { Hill } from '../../../scenery/Hill.jsx';
import { LeafSprig } from '../../../scenery/LeafSprig.jsx';
import { Mountain } from '../../../scenery/Mountain.jsx';
import { PineTree } from '../../../scenery/PineTree.jsx';
import { Sky } from '../../../scenery/Sky.jsx';
import { Blur } from '../../../shared/Blur.jsx';
import { Gloss } from '../../../shared/Gloss.jsx';
import { Glow } from '../../../shared/Glow.jsx';
import { GradientPath } from '../../../shared/GradientPath.jsx';
import { GridRepeat } from '../../../shared/GridRepeat.jsx';
import { mixColors } from '../../../shared/mixColors.js';
import { PolkaDots } from '../../../shared/PolkaDots.jsx';
import { COLORS } from '../../../shared/propColors.js';
import { Scatter } from '../../../shared/Scatter.jsx';
import { StrokedPath } from '../../../shared/StrokedPath.jsx';
import { Symmetric } from '../../../shared/Symmetric.jsx';
import { Transform } from '../../../shared/Transform.jsx';

export const LIGHTING = {
  morning: {
    sky: ['#6F9FF5', '#C9C4FA', '#FFDDE8'],
    ice: ['#C9F0FF', '#62B5F0'],
    snow: '#FFFFFF',
    pine: '#2A9D9A',
  },
  night: {
    sky: ['#120C45', '#1F2A80', '#3560A8'],
    ice: ['#4F9FC9', '#2B2F8F'],
    snow: '#B5C4F5',
    pine: '#1F4F80',
  },
  dusk: {
    sky: ['#3D2A94', '#A85CC2', '#FFB5A8'],
    ice: ['#F5C9E8', '#8583E0'],
    snow: '#F5E8FF',
    pine: '#43609E',
  },
};

/** Snowy pines behind ice that starts at `shoreY`. `children` are drawn in the sky. */
export function FrozenPond({ lighting: { sky, ice, snow, pine }, shoreY, children }) {
  const distantColor = mixColors(ice[1], sky[1], 0.5);
  return (
    <>
      <Sky colors={sky} horizonY={shoreY} />
      {children}
      <Transform y={shoreY}>
        <Mountain x={380} y={-30} scale={0.7} color={distantColor} snowColor={snow} />
        <Mountain x={820} y={-30} scale={0.55} color={distantColor} snowColor={snow} />
        <Hill ridge={[-90, -50, -36, -50, -90]} color={snow} />
        <Transform x={600}>
          <Symmetric>
            <PineTree x={360} y={-24} scale={0.42} color={pine} snowColor={snow} />
            <PineTree x={455} y={-10} scale={0.62} color={pine} snowColor={snow} />
          </Symmetric>
        </Transform>
        <PineTree x={30} y={16} color={pine} snowColor={snow} />
        <PineTree x={1170} y={16} scale={0.85} color={pine} snowColor={snow} />
        <GradientPath d={`M0 50Q600-50 1200 50V${900 - shoreY}H0Z`} colors={ice} />
      </Transform>
      <Scatter area={[40, shoreY + 70, 1120, 800 - shoreY]} count={10}>
        <Gloss d="M-40 12L30-12M10 14L50 0" width={5} opacity={0.35} />
      </Scatter>
    </>
  );
}

export function Snowbanks({ color = '#FFFFFF' }) {
  return (
    <Transform x={600} y={900}>
      <Symmetric>
        <LeafSprig x={560} y={-60} rotation={-14} scale={0.5} color="#23808F" />
        <PolkaDots points="540,-132 558,-146 562,-124" radius={11} color={COLORS.red} />
        <GradientPath
          d="M290 20Q340-50 430-44Q500-120 620-104V20Z"
          colors={[color, mixColors(color, COLORS.blue, 0.25)]}
        />
      </Symmetric>
    </Transform>
  );
}

/** A curtain of light whose lower edge is a sine wave around y = 0. */
export function Aurora({ color, phase, ...transform }) {
  return (
    <Blur radius={6}>
      <Transform {...transform}>
        <GridRepeat x={-80} columnCount={70} step={[20, 0]}>
          {(index) => (
            <Transform y={Math.sin(index / 7 + phase) * 60}>
              <GradientPath
                d={`M0 0V${-190 - ((index * 37) % 70)}H21V0Z`}
                colors={[`${color}00`, `${color}55`, `${color}E6`]}
              />
            </Transform>
          )}
        </GridRepeat>
      </Transform>
    </Blur>
  );
}

/** Draws `children` above their foreshortened reflection in ice at `y`. */
export function Reflected({ y, children }) {
  return (
    <>
      <g transform={`translate(0 ${y * 1.6}) scale(1 -0.6)`} opacity={0.2}>
        {children}
      </g>
      {children}
    </>
  );
}

const LANTERN_COLORS = [COLORS.gold, COLORS.pink, COLORS.aqua];

/** A cord 720 units long that starts at the origin and sags by 70. */
export function LanternString(transform) {
  return (
    <Transform {...transform}>
      <StrokedPath d="M0 0Q360 140 720 0" color={COLORS.cream} />
      {[0.14, 0.32, 0.5, 0.68, 0.86].map((ratio, index) => (
        <Transform key={ratio} x={720 * ratio} y={280 * ratio * (1 - ratio) + 38}>
          <Glow radius={100} />
          <rect x={-13} y={-38} width={26} height={76} rx={5} fill={COLORS.amber} />
          <ellipse rx={36} ry={31} fill={LANTERN_COLORS[index % 3]} />
          <ellipse rx={17} ry={30} fill="#FFFBE0" opacity={0.6} />
        </Transform>
      ))}
    </Transform>
  );
}
