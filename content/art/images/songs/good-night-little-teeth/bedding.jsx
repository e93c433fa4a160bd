import { GoldStar } from '../../../props/GoldStar.jsx';
import { Glow } from '../../../shared/Glow.jsx';
import { GridRepeat } from '../../../shared/GridRepeat.jsx';
import { COLORS } from '../../../shared/propColors.js';
import { ShadedBox } from '../../../shared/ShadedBox.jsx';
import { ShadedOval } from '../../../shared/ShadedOval.jsx';
import { ShadedPath } from '../../../shared/ShadedPath.jsx';
import { Sparkle } from '../../../shared/Sparkle.jsx';
import { StrokedPath } from '../../../shared/StrokedPath.jsx';
import { Symmetric } from '../../../shared/Symmetric.jsx';
import { Transform } from '../../../shared/Transform.jsx';

const PATCH_COLORS = ['#7FC9F5', '#FFE49A', '#B89CF5', '#FFA8C9', '#8FE3D0'];

/** Patchwork inside the path `outline`, with a turned-down sheet along the path `hem`. */
export function Quilt({ outline, hem }) {
  return (
    <>
      <ShadedPath d={outline} fill={PATCH_COLORS[0]} lightOffset={[-16, -26]} shadeOpacity={0.22}>
        <Transform x={60} y={500} rotation={-4}>
          <GridRepeat columnCount={13} rowCount={6} step={[88, 88]}>
            {(index) => (
              <>
                <rect width={88} height={88} fill={PATCH_COLORS[index % PATCH_COLORS.length]} />
                <rect
                  x={8}
                  y={8}
                  width={72}
                  height={72}
                  rx={6}
                  fill="none"
                  stroke="white"
                  strokeWidth={2.5}
                  strokeDasharray="6 8"
                />
                {index % 2 === 0 && <Sparkle x={44} y={44} scale={1.6} />}
              </>
            )}
          </GridRepeat>
        </Transform>
      </ShadedPath>
      <StrokedPath d={hem} color="#9C85E8" width={44} />
      <StrokedPath d={hem} color="white" width={4} strokeDasharray="8 14" />
    </>
  );
}

export function Pillow({ color = '#CFE3FF', ...transform }) {
  return (
    <Transform {...transform}>
      <ShadedPath d="M-110-70Q0-96 110-70Q128 0 110 70Q0 96-110 70Q-128 0-110-70Z" fill={color} />
    </Transform>
  );
}

export function Headboard(transform) {
  return (
    <Transform {...transform}>
      <ShadedPath d="M-290 0V-400Q0-600 290-400V0Z" fill="#C2875F">
        <StrokedPath d="M-250-380Q0-546 250-380" color="#E3AE78" width={10} />
      </ShadedPath>
      <Symmetric>
        <ShadedBox x={300} y={-220} width={44} height={440} fill="#A86F52" />
        <ShadedOval x={300} y={-458} rx={36} fill="#E3AE78" />
      </Symmetric>
    </Transform>
  );
}

export function HangingStar(transform) {
  return (
    <Transform {...transform}>
      <StrokedPath d="M0 0V-400" color={COLORS.lilac} width={2} />
      <Glow radius={100} />
      <GoldStar scale={0.42} expression="asleep" />
    </Transform>
  );
}
