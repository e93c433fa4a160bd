import { Foliage } from '../../../scenery/Foliage.jsx';
import { Hill } from '../../../scenery/Hill.jsx';
import { Mountain } from '../../../scenery/Mountain.jsx';
import { PineTree } from '../../../scenery/PineTree.jsx';
import { Sky } from '../../../scenery/Sky.jsx';
import { darkenColor, mixColors } from '../../../shared/mixColors.js';
import { PolkaDots } from '../../../shared/PolkaDots.jsx';
import { COLORS } from '../../../shared/propColors.js';
import { Scatter } from '../../../shared/Scatter.jsx';
import { ShadedPath } from '../../../shared/ShadedPath.jsx';
import { Sparkle } from '../../../shared/Sparkle.jsx';
import { StrokedPath } from '../../../shared/StrokedPath.jsx';
import { Tint } from '../../../shared/Tint.jsx';
import { Transform } from '../../../shared/Transform.jsx';
import { PALETTE } from './palette.js';

export function SnowyPine(props) {
  return <PineTree color={PALETTE.pine} snowColor={PALETTE.snow} {...props} />;
}

/** Sky, mountains, forest and the valley floor from `horizonY`. `children` are in the sky. */
export function Snowscape({ colors, horizonY, children }) {
  return (
    <g>
      <Sky colors={colors.sky} height={900} horizonY={horizonY - 40} />
      {children}
      <Tint color={colors.sky.at(-1)} amount={0.4}>
        <Mountain
          x={380}
          y={horizonY}
          scale={0.6}
          color={colors.mountain}
          snowColor={colors.snow}
        />
        <Mountain
          x={830}
          y={horizonY}
          scale={0.56}
          color={colors.mountain}
          snowColor={colors.snow}
        />
      </Tint>
      <Mountain x={70} y={horizonY} scale={0.85} color={colors.mountain} snowColor={colors.snow} />
      <Mountain x={1120} y={horizonY} scale={0.8} color={colors.mountain} snowColor={colors.snow} />
      <Hill ridge={[horizonY - 14, horizonY - 4, horizonY - 16]} color={colors.shade} />
      <Tint color={colors.trees} amount={0.75}>
        <Scatter area={[0, horizonY - 6, 1200, 24]} count={30} scaleRange={[0.14, 0.26]}>
          <SnowyPine />
        </Scatter>
      </Tint>
      <Hill
        ridge={[10, 26, 14, 28, 8].map((offset) => horizonY + offset)}
        color={mixColors(colors.snow, colors.shade, 0.35)}
        bottomColor={colors.shade}
      />
    </g>
  );
}

export function SnowSlope({ colors, ridge }) {
  const top = Math.min(820, Math.max(...ridge) + 30);
  return (
    <g>
      <Hill ridge={ridge} color={colors.snow} bottomColor={colors.shade} />
      <Scatter area={[0, top, 1200, 900 - top]} count={12} scaleRange={[0.6, 1.3]} opacity={0.7}>
        {(index) =>
          index % 2 ? (
            <Sparkle />
          ) : (
            <StrokedPath d="M-30 0Q0-12 30 0" color={darkenColor(colors.shade, 0.08)} width={5} />
          )
        }
      </Scatter>
    </g>
  );
}

/** A snow-capped holly bush for the foreground. Origin at bottom center; 300 units wide. */
export function HollyBush({ color = PALETTE.foreground, snowColor = PALETTE.snow, ...transform }) {
  return (
    <Transform {...transform}>
      <StrokedPath
        d="M-30-100L-50-220M-42-170L-84-200M40-100L84-196M62-148L50-200"
        color={color}
        width={7}
      />
      <PolkaDots
        points="-50,-224 -62,-210 -88,-202 86,-200 96,-184 50,-204"
        radius={10}
        color={COLORS.red}
      />
      <Foliage y={-50} radiusX={150} radiusY={85} color={color} fruitColor={COLORS.red} />
      <ShadedPath
        d="M-126-92C-130-126-90-134-70-130C-50-164 20-160 40-138C80-150 130-126 124-92C110-72 90-96 70-88C50-70 30-100 4-96C-20-70-50-100-70-92C-90-76-116-72-126-92Z"
        fill={snowColor}
        lightOffset={[-4, -9]}
      />
    </Transform>
  );
}
