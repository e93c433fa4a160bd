import { BirchTree } from '../../../scenery/BirchTree.jsx';
import { FallingLeaves } from '../../../scenery/FallingLeaves.jsx';
import { FernPlant } from '../../../scenery/FernPlant.jsx';
import { ForegroundLeaves } from '../../../scenery/ForegroundLeaves.jsx';
import { Grass } from '../../../scenery/Grass.jsx';
import { Hill } from '../../../scenery/Hill.jsx';
import { OakTree } from '../../../scenery/OakTree.jsx';
import { PineTree } from '../../../scenery/PineTree.jsx';
import { PoplarTree } from '../../../scenery/PoplarTree.jsx';
import { Sky } from '../../../scenery/Sky.jsx';
import { TreeLine } from '../../../scenery/TreeLine.jsx';
import { mixColors } from '../../../shared/mixColors.js';
import { Tint } from '../../../shared/Tint.jsx';
import { Transform } from '../../../shared/Transform.jsx';
import { LEAF_COLORS, PALETTE, WOODS_COLORS } from './palette.js';

function Grove({ y }) {
  return (
    <Transform y={y}>
      <OakTree x={60} scale={0.62} color={PALETTE.red} />
      <PoplarTree x={230} y={-6} scale={0.55} color={PALETTE.orange} />
      <BirchTree x={390} scale={0.48} color={PALETTE.gold} />
      <PineTree x={600} scale={0.36} color="#4FA88A" />
      <PoplarTree x={680} y={4} scale={0.46} color={PALETTE.red} />
      <OakTree x={860} scale={0.46} color={PALETTE.orange} seed={3} />
      <BirchTree x={1060} y={4} scale={0.56} color={PALETTE.gold} seed={2} />
      <PineTree x={1170} y={8} scale={0.6} color="#4FA88A" />
    </Transform>
  );
}

/** Foreshortened leaves on the ground from `top` to the bottom of the page. */
export function LeafLitter({ top, count = 60, opacity = 0.85 }) {
  return (
    <g transform={`translate(0 ${top}) scale(1 0.5)`}>
      <FallingLeaves
        area={[0, 0, 1200, (900 - top) * 2]}
        count={count}
        colors={LEAF_COLORS}
        scaleRange={[0.4, 0.8]}
        seed={7}
        opacity={opacity}
      />
    </g>
  );
}

/** Sky, hills, two rows of trees and the ground from `horizonY`. `children` are in the sky. */
export function Woods({ colors = WOODS_COLORS.bright, horizonY, children }) {
  const getRidge = (offsets) => offsets.map((offset) => horizonY + offset);
  return (
    <g>
      <Sky colors={colors.sky} height={900} horizonY={horizonY - 60} />
      {children}
      <Hill
        ridge={getRidge([-130, -170, -100, -150, -110])}
        color={mixColors(colors.far, colors.sky[1], 0.55)}
      />
      <TreeLine y={horizonY} color={colors.far} scale={0.8} />
      <Hill
        ridge={getRidge([-14, 0, -8, 4, -12])}
        color={mixColors(colors.ground, colors.far, 0.55)}
      />
      <Tint color={colors.far} amount={colors.haze}>
        <Grove y={horizonY + 26} />
      </Tint>
      <Hill
        ridge={getRidge([34, 46, 54, 40, 48])}
        color={colors.ground}
        bottomColor={colors.groundShade}
      />
      <Grass
        area={[0, horizonY + 90, 1200, 810 - horizonY]}
        color={colors.groundShade}
        count={14}
      />
      <LeafLitter
        top={horizonY + 76}
        count={Math.round((900 - horizonY) / 6)}
        opacity={1.2 - colors.haze}
      />
    </g>
  );
}

/** Red ferns in both bottom corners. */
export function Bracken({ color = PALETTE.foreground }) {
  return (
    <g>
      <FernPlant x={20} y={940} scale={0.85} rotation={16} color={color} />
      <ForegroundLeaves x={1215} y={915} scale={0.7} color={color} isMirrored />
    </g>
  );
}
