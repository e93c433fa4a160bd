import { Cloud } from '../../../scenery/Cloud.jsx';
import { Flower } from '../../../scenery/Flower.jsx';
import { Grass } from '../../../scenery/Grass.jsx';
import { Hill } from '../../../scenery/Hill.jsx';
import { Sky } from '../../../scenery/Sky.jsx';
import { TreeLine } from '../../../scenery/TreeLine.jsx';
import { Blur } from '../../../shared/Blur.jsx';
import { GridRepeat } from '../../../shared/GridRepeat.jsx';
import { darkenColor, lightenColor } from '../../../shared/mixColors.js';
import { MotionLines } from '../../../shared/MotionLines.jsx';
import { Scatter } from '../../../shared/Scatter.jsx';
import { Tint } from '../../../shared/Tint.jsx';
import { Transform } from '../../../shared/Transform.jsx';
import { LIGHTING, PALETTE } from './palette.js';

const ROW_COUNT = 22;
const BLOOM_DEPTHS = Array.from({ length: 20 }, (_, index) => ((index + 4) / 23) ** 2);
const BLOOM = 'M-20-22L-9-12L0-26L9-12L20-22C28 22-28 22-20-22Z';

/** One bed of tulips, from the vanishing point at the origin to `endX` at y = `depth`. */
function TulipRow({ endX, depth, color }) {
  return (
    <g>
      <path
        d={`M${endX * 0.2 - 24} 0h48L${endX + 100} ${depth}h-200Z`}
        fill={darkenColor(color, 0.24)}
      />
      {BLOOM_DEPTHS.map((fraction) => (
        <Transform
          key={fraction}
          x={endX * (0.2 + fraction * 0.8)}
          y={depth * fraction}
          scale={0.16 + fraction * 0.7}
        >
          <GridRepeat x={-108} columnCount={5} step={[54, 0]}>
            {(index) => (
              <path
                d={BLOOM}
                transform={`translate(0 ${(index % 2) * 14})`}
                fill={index % 2 ? color : lightenColor(color, 0.16)}
              />
            )}
          </GridRepeat>
        </Transform>
      ))}
    </g>
  );
}

/** Sky and tulip beds in perspective. `children` stand in the beds and share their haze. */
export function Fields({ lighting, horizonY, vanishingX = 600, children }) {
  const { sky, cloud, hazeColor, haze } = LIGHTING[lighting];
  return (
    <g>
      <Sky colors={sky} horizonY={horizonY} />
      <Scatter area={[0, 60, 1200, horizonY - 170]} count={5} seed={horizonY}>
        {(index) => <Cloud color={cloud} variant={index % 3} />}
      </Scatter>
      <Tint color={hazeColor} amount={haze}>
        <TreeLine y={horizonY + 4} scale={0.5} color="#86CDB8" />
        <rect y={horizonY} width={1200} height={900 - horizonY} fill="#35AE72" />
        <Transform x={vanishingX} y={horizonY}>
          {Array.from({ length: ROW_COUNT }, (_, index) => (
            <TulipRow
              key={index}
              endX={(index - ROW_COUNT / 2) * 310 + (600 - vanishingX) * 5}
              depth={900 - horizonY}
              color={PALETTE.tulips[index % 4]}
            />
          ))}
        </Transform>
        {children}
      </Tint>
    </g>
  );
}

/** Out-of-focus Fields. The sharp copy underneath fills the blur's translucent edge. */
export function BlurredFields(props) {
  return (
    <g>
      <Fields {...props} />
      <Blur radius={4}>
        <Fields {...props} />
      </Blur>
    </g>
  );
}

export function Lawn({ ridge }) {
  const top = Math.max(...ridge) + 20;
  return (
    <g>
      <Hill ridge={ridge} color="#A2E577" bottomColor="#5CC873" />
      <Grass area={[0, top, 1200, 900 - top]} count={18} />
    </g>
  );
}

/** A row of large tulips that extends right from (x, y). */
export function TulipBorder({ count = 3, lean = 0, ...transform }) {
  return (
    <Transform {...transform}>
      <GridRepeat columnCount={count} step={[64, 0]}>
        {(index) => (
          <Flower
            kind="tulip"
            color={PALETTE.tulips[(index * 3) % 4]}
            stemColor="#14805F"
            scale={2.1 - (index % 3) * 0.36}
            rotation={lean + (index % 3) * 6 - 4}
          />
        )}
      </GridRepeat>
    </Transform>
  );
}

export function CornerTulips() {
  return (
    <g>
      <TulipBorder x={30} y={920} />
      <TulipBorder x={1175} y={930} isMirrored />
    </g>
  );
}

export function Petals(scatter) {
  return (
    <Scatter count={18} maxRotation={180} {...scatter}>
      {(index) => (
        <path d="M0-12C14-8 12 8 0 12C-8 6-10-6 0-12Z" fill={index % 2 ? '#FFA8CC' : '#FFF1F5'} />
      )}
    </Scatter>
  );
}

/** A curl of wind that blows right from the origin; 260 units long. */
export function Breeze(transform) {
  return (
    <Transform {...transform}>
      <MotionLines
        d="M0 0C70-26 130 16 200 0C260-16 240-76 200-62Q180-50 196-34M50 30C100 16 150 46 230 32"
        width={7}
      />
    </Transform>
  );
}
