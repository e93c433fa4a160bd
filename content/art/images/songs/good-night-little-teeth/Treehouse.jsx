import { Lantern } from '../../../props/Lantern.jsx';
import { Canopy } from '../../../scenery/Canopy.jsx';
import { Cottage } from '../../../scenery/Cottage.jsx';
import { FramingTrunk } from '../../../scenery/FramingTrunk.jsx';
import { Hill } from '../../../scenery/Hill.jsx';
import { Sky } from '../../../scenery/Sky.jsx';
import { StarField } from '../../../scenery/StarField.jsx';
import { TreeLine } from '../../../scenery/TreeLine.jsx';
import { WoodFloor } from '../../../scenery/WoodFloor.jsx';
import { Glow } from '../../../shared/Glow.jsx';
import { GridRepeat } from '../../../shared/GridRepeat.jsx';
import { COLORS } from '../../../shared/propColors.js';
import { ShadedBox } from '../../../shared/ShadedBox.jsx';
import { StrokedPath } from '../../../shared/StrokedPath.jsx';
import { Tint } from '../../../shared/Tint.jsx';
import { Transform } from '../../../shared/Transform.jsx';

const WOOD_COLOR = '#9C6667';
const LEAF_COLOR = '#2F5C8F';
const COTTAGES = [
  [0, 20, 0.34],
  [130, -10, 0.28],
  [250, 36, 0.38],
  [390, 0, 0.3],
  [510, 44, 0.36],
];

export function NightSky() {
  return (
    <>
      <Sky colors={['#1B1456', '#43349C', '#9A7FD9']} />
      <StarField area={[0, 0, 1200, 560]} count={80} />
    </>
  );
}

/** Hills with a row of cottages that starts at (x, y). Only the first has lit windows. */
export function SleepingTown({ x, y }) {
  return (
    <>
      <TreeLine y={y - 50} color="#6557B8" scale={0.6} />
      <Hill ridge={[y - 50, y - 80, y - 50, y - 70]} color="#4A479F" />
      {COTTAGES.map(([offsetX, offsetY, scale], index) => (
        <Transform key={offsetX} x={x + offsetX} y={y + offsetY} scale={scale}>
          <Tint color="#2F2A85" amount={index === 0 ? 0.25 : 0.6}>
            <Cottage windowColor={index === 0 ? '#FFE14D' : '#1B1456'} />
          </Tint>
          {index === 0 && <Glow y={-90} radius={300} />}
        </Transform>
      ))}
    </>
  );
}

/** A railing and a deck whose floor starts at `y`. */
export function Balcony({ y }) {
  return (
    <>
      <GridRepeat x={40} y={y - 56} columnCount={11} step={[115, 0]}>
        <ShadedBox width={24} height={120} fill={WOOD_COLOR} />
      </GridRepeat>
      <ShadedBox x={600} y={y - 116} width={1260} height={28} fill="#B87F73" />
      <WoodFloor y={y} color={WOOD_COLOR} />
    </>
  );
}

export function HomeTree(transform) {
  return (
    <Transform {...transform}>
      <FramingTrunk color="#6B4566" />
      <Canopy color={LEAF_COLOR} />
    </Transform>
  );
}

export function HangingLantern(transform) {
  return (
    <Transform {...transform}>
      <Glow y={-90} radius={380} opacity={0.7} />
      <StrokedPath d="M0-198V-700" color={COLORS.tan} width={6} />
      <Lantern color={COLORS.amber} />
    </Transform>
  );
}
