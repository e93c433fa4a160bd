import { Bush } from '../../../scenery/Bush.jsx';
import { Cattails } from '../../../scenery/Cattails.jsx';
import { Foliage } from '../../../scenery/Foliage.jsx';
import { Footbridge } from '../../../scenery/Footbridge.jsx';
import { Hill } from '../../../scenery/Hill.jsx';
import { Leaf } from '../../../scenery/Leaf.jsx';
import { OakTree } from '../../../scenery/OakTree.jsx';
import { PoplarTree } from '../../../scenery/PoplarTree.jsx';
import { Sky } from '../../../scenery/Sky.jsx';
import { TreeLine } from '../../../scenery/TreeLine.jsx';
import { Water } from '../../../scenery/Water.jsx';
import { GridRepeat } from '../../../shared/GridRepeat.jsx';
import { lightenColor } from '../../../shared/mixColors.js';
import { Tint } from '../../../shared/Tint.jsx';
import { Transform } from '../../../shared/Transform.jsx';
import { DAYLIGHT, PALETTE } from './palette.js';

function FarBank({ daylight, ...transform }) {
  return (
    <Transform {...transform}>
      <Tint color={daylight.sky[2]} amount={0.36}>
        <OakTree x={40} y={-24} scale={0.42} />
        <PoplarTree x={190} y={-26} scale={0.42} />
        <OakTree x={600} y={-20} scale={0.34} color="#FF9CC2" fruitColor="#FFFFFF" />
        <Footbridge x={790} y={2} scale={0.46} />
        <PoplarTree x={1010} y={-26} scale={0.36} />
        <OakTree x={1150} y={-24} scale={0.46} seed={3} />
        {[110, 420, 670, 930, 1080].map((x) => (
          <Bush key={x} x={x} y={2} scale={0.38} seed={x} />
        ))}
      </Tint>
    </Transform>
  );
}

/** Sky, far bank and water from `horizonY`. `panX` shifts the trees; `children` are in the sky. */
export function Pond({ daylight = DAYLIGHT.morning, horizonY, panX = 0, children }) {
  return (
    <g>
      <Sky colors={daylight.sky} height={900} horizonY={horizonY - 40} />
      {children}
      <TreeLine y={horizonY - 14} color={daylight.trees} scale={0.6} />
      <Hill ridge={[52, 34, 28, 20, 48].map((height) => horizonY - height)} color={daylight.bank} />
      <Water area={[0, horizonY, 1200, 900 - horizonY]} colors={daylight.water} />
      <g transform={`translate(${panX} ${horizonY + 4}) scale(1 -0.45)`} opacity={0.22}>
        <FarBank daylight={daylight} />
      </g>
      <FarBank daylight={daylight} x={panX} y={horizonY} />
    </g>
  );
}

/** Hangs from the top left corner; 330 units wide and up to 380 long. */
export function WillowCurtain({ color = '#2BAE6E', ...transform }) {
  return (
    <Transform {...transform}>
      {[11, 8, 9, 5, 6, 3].map((leafCount, strandIndex) => (
        <Transform key={strandIndex} x={14 + strandIndex * 56} rotation={3}>
          <GridRepeat y={-20} rowCount={leafCount} step={[0, 33]}>
            {(index) => (
              <Leaf
                rotation={index % 2 ? 156 : 204}
                color={strandIndex % 2 ? lightenColor(color, 0.25) : color}
              />
            )}
          </GridRepeat>
        </Transform>
      ))}
      <Foliage x={90} y={-30} radiusX={230} radiusY={84} color={color} />
    </Transform>
  );
}

/** A clump for the bottom left corner; mirror it for the right one. */
export function Reeds(transform) {
  return (
    <Transform {...transform}>
      <Cattails x={90} y={30} scale={0.85} rotation={9} color="#1B9A74" />
      <Cattails x={10} y={30} scale={1.4} color={PALETTE.reed} headColor="#7F4630" />
    </Transform>
  );
}
