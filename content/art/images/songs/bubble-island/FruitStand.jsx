import { PlumpLeaf } from '../../../props/PlumpLeaf.jsx';
import { Bunting } from '../../../scenery/Bunting.jsx';
import { CastShadow } from '../../../scenery/CastShadow.jsx';
import { Gloss } from '../../../shared/Gloss.jsx';
import { Glow } from '../../../shared/Glow.jsx';
import { GridRepeat } from '../../../shared/GridRepeat.jsx';
import { darkenColor } from '../../../shared/mixColors.js';
import { COLORS } from '../../../shared/propColors.js';
import { ShadedBox } from '../../../shared/ShadedBox.jsx';
import { ShadedOval } from '../../../shared/ShadedOval.jsx';
import { ShadedPath } from '../../../shared/ShadedPath.jsx';
import { StrokedPath } from '../../../shared/StrokedPath.jsx';
import { Symmetric } from '../../../shared/Symmetric.jsx';
import { Transform } from '../../../shared/Transform.jsx';

const BAMBOO_COLOR = '#D9A05C';
const MANGO_COUNTS = [5, 4, 3];

export function Mango(transform) {
  return (
    <Transform {...transform}>
      <ShadedPath
        d="M-8-34C30-44 52-10 40 16C30 38-14 42-40 30C-50 22-36 12-34-4Q-30-28-8-34Z"
        fill="#FFB82E"
        lightOffset={[-5, -6]}
      >
        <Glow x={26} y={-24} radius={64} color="#FF3F4F" opacity={1} />
        <Glow x={-40} y={30} radius={40} color={COLORS.lime} opacity={1} />
        <Gloss d="M-20-10Q-16-22-4-25" width={5} />
      </ShadedPath>
      <PlumpLeaf x={18} y={-32} scale={0.4} rotation={56} color={COLORS.pine} />
    </Transform>
  );
}

function ThatchRow({ count, color, y }) {
  return (
    <GridRepeat x={(1 - count) * 22} y={y} columnCount={count} step={[44, 0]}>
      {(index) => (
        <Transform rotation={((count - 1) / 2 - index) * 4}>
          <path d="M-28-70H28V6L16-6L8 18L-4-2L-16 14L-28 0Z" fill={color} />
          <StrokedPath d="M-8-44V-14M14-56V-24" color={darkenColor(color, 0.14)} width={3} />
        </Transform>
      )}
    </GridRepeat>
  );
}

/** Origin at bottom center; 620 units wide and 680 high. */
export function FruitStand(transform) {
  return (
    <Transform {...transform}>
      <CastShadow radius={320} />
      <Symmetric>
        <ShadedBox x={236} y={-260} width={28} height={520} fill={BAMBOO_COLOR} />
      </Symmetric>
      <Bunting start={[-230, -470]} end={[230, -470]} count={7} sag={30} />
      <ThatchRow y={-490} count={13} color="#E3A83F" />
      <ThatchRow y={-550} count={10} color="#F7C65C" />
      <ThatchRow y={-608} count={7} color="#FFDC85" />
      {MANGO_COUNTS.map((count, rowIndex) => (
        <GridRepeat
          key={count}
          x={(1 - count) * 43}
          y={-228 - rowIndex * 58}
          columnCount={count}
          step={[86, 0]}
        >
          {(index) => <Mango scale={1.1} rotation={index * 14 - 30} />}
        </GridRepeat>
      ))}
      <GridRepeat x={-220} y={-90} columnCount={11} step={[44, 0]}>
        <ShadedBox width={44} height={180} radius={12} fill={BAMBOO_COLOR}>
          <StrokedPath d="M-22-30H22M-22 46H22" color={COLORS.brown} />
        </ShadedBox>
      </GridRepeat>
      <ShadedBox y={-184} width={550} height={34} radius={14} fill={COLORS.pink} />
      <ShadedOval y={-88} rx={86} ry={60} fill={COLORS.cream}>
        <Mango y={4} />
      </ShadedOval>
    </Transform>
  );
}
