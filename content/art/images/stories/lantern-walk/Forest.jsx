import { Canopy } from '../../../scenery/Canopy.jsx';
import { FernPlant } from '../../../scenery/FernPlant.jsx';
import { Foliage } from '../../../scenery/Foliage.jsx';
import { Grass } from '../../../scenery/Grass.jsx';
import { Hill } from '../../../scenery/Hill.jsx';
import { LeafSprig } from '../../../scenery/LeafSprig.jsx';
import { Sky } from '../../../scenery/Sky.jsx';
import { StarField } from '../../../scenery/StarField.jsx';
import { Toadstool } from '../../../scenery/Toadstool.jsx';
import { TreeLine } from '../../../scenery/TreeLine.jsx';
import { Glow } from '../../../shared/Glow.jsx';
import { GridRepeat } from '../../../shared/GridRepeat.jsx';
import { lightenColor, mixColors } from '../../../shared/mixColors.js';
import { ShadedPath } from '../../../shared/ShadedPath.jsx';
import { StrokedPath } from '../../../shared/StrokedPath.jsx';
import { Symmetric } from '../../../shared/Symmetric.jsx';
import { Tint } from '../../../shared/Tint.jsx';
import { Transform } from '../../../shared/Transform.jsx';
import { FOREST_COLORS, PALETTE } from './palette.js';

const TRUNK =
  'M-76 0Q-34-24-32-120C-28-220-52-300-38-400Q-110-430-150-560L-128-568Q-94-480-34-456L-14-1100H36C22-700 14-480 18-330Q90-360 112-490L136-484Q116-320 24-276C30-220 36-170 36-120Q38-24 82 0Q0 14-76 0Z';

function Trunks({ positions, y, color, scale }) {
  return positions.map((x, index) => (
    <Transform
      key={x}
      x={x}
      y={y}
      scale={scale * (1 + (index % 3) * 0.16)}
      rotation={((index % 3) - 1) * 3}
      isMirrored={index % 2 === 1}
    >
      <ShadedPath d={TRUNK} fill={color} lightOffset={[-16, 0]}>
        <StrokedPath
          d="M-12-50Q-6-110-12-160M8-190Q4-240-8-280M-14-350V-420"
          color={lightenColor(color, 0.08)}
          width={6}
        />
      </ShadedPath>
    </Transform>
  ));
}

/** Sky, two rows of trunks, treetops and the ground from `horizonY`. `children` are in the sky. */
export function Forest({
  colors = FOREST_COLORS.cold,
  horizonY,
  trunkPositions,
  farTrunkPositions = [40, 210, 350, 540, 700, 860, 1010, 1160],
  children,
}) {
  return (
    <g>
      <Sky colors={colors.sky} height={900} horizonY={horizonY} />
      <StarField area={[0, 0, 1200, horizonY - 120]} count={50} />
      {children}
      <TreeLine y={horizonY + 10} color={mixColors(colors.far, colors.sky[2], 0.4)} scale={0.9} />
      <Trunks positions={farTrunkPositions} y={horizonY + 30} color={colors.far} scale={0.66} />
      <Hill ridge={[-10, 12, 0, -14, 6].map((offset) => horizonY + offset)} color={colors.far} />
      <Glow x={600} y={horizonY} radius={800} radiusY={90} color={colors.sky[2]} opacity={0.8} />
      <Hill
        ridge={[40, 56, 70, 62, 36].map((offset) => horizonY + offset)}
        color={colors.ground}
        bottomColor={colors.canopy}
      />
      <Trunks positions={trunkPositions} y={horizonY + 96} color={colors.middle} scale={1} />
      {trunkPositions.map((x) => (
        <FernPlant key={x} x={x + 50} y={horizonY + 112} scale={0.42} color={colors.plant} />
      ))}
      <GridRepeat y={-14} columnCount={6} step={[240, 0]}>
        {(index) => (
          <Foliage
            color={colors.canopy}
            radiusX={170}
            radiusY={80 + (index % 2) * 34}
            seed={index + 1}
          />
        )}
      </GridRepeat>
      <Grass area={[0, horizonY + 120, 1200, 780 - horizonY]} color={colors.plant} count={20} />
    </g>
  );
}

/** Leaves in silhouette for the top left corner; mirror them for the right one. */
export function DarkCanopy(props) {
  return (
    <Tint color={PALETTE.foreground} amount={0.75}>
      <Canopy color="#2038A8" {...props} />
    </Tint>
  );
}

export function GlowingToadstools({ color = '#4FE3D6', ...transform }) {
  return (
    <Transform {...transform}>
      <Glow y={-50} radius={150} color={color} opacity={0.5} />
      <Toadstool scale={0.8} color={color} stemColor="#D5E4FF" />
      <Toadstool x={62} y={10} scale={0.45} rotation={12} color={color} stemColor="#D5E4FF" />
    </Transform>
  );
}

/** Dark leaves in both bottom corners. */
export function Undergrowth({ scale = 1 }) {
  return (
    <Transform x={600} y={930}>
      <Symmetric>
        <LeafSprig x={-540} y={20} scale={scale * 0.9} rotation={34} color="#1B2F7D" />
        <LeafSprig x={-500} y={30} scale={scale * 0.8} rotation={64} color={PALETTE.foreground} />
        <LeafSprig x={-600} scale={scale * 1.15} rotation={8} color={PALETTE.foreground} />
      </Symmetric>
    </Transform>
  );
}
