import { Blueberry } from '../../../props/Blueberry.jsx';
import { CastShadow } from '../../../scenery/CastShadow.jsx';
import { GridRepeat } from '../../../shared/GridRepeat.jsx';
import { RadialRepeat } from '../../../shared/RadialRepeat.jsx';
import { Scatter } from '../../../shared/Scatter.jsx';
import { ShadedBox } from '../../../shared/ShadedBox.jsx';
import { ShadedOval } from '../../../shared/ShadedOval.jsx';
import { ShadedPath } from '../../../shared/ShadedPath.jsx';
import { StrokedPath } from '../../../shared/StrokedPath.jsx';
import { Symmetric } from '../../../shared/Symmetric.jsx';
import { Transform } from '../../../shared/Transform.jsx';
import { PALETTE } from './palette.js';

const BERRY_ROWS = [
  { y: -140, count: 3 },
  { y: -108, count: 4 },
  { y: -76, count: 5 },
];

/** Origin at bottom center; 290 units wide, with its rim at y = -110. */
export function Basket({ isFull, ...transform }) {
  return (
    <Transform {...transform}>
      <StrokedPath d="M-132-112C-140-290 140-290 132-112" color={PALETTE.darkWood} width={17} />
      <StrokedPath
        d="M-132-112C-140-290 140-290 132-112"
        color={PALETTE.wood}
        width={10}
        strokeDasharray="8 18"
      />
      <ShadedPath d="M-138-110H138Q130-20 90-4Q0 14-90-4Q-130-20-138-110Z" fill="#E8A45A">
        <GridRepeat x={-140} y={-70} columnCount={7} rowCount={4} step={[44, 19]} stagger={22}>
          <StrokedPath d="M0 0Q11 4 22 0" color="#B8703A" width={7} />
        </GridRepeat>
      </ShadedPath>
      <ShadedOval y={-112} rx={134} ry={48} fill="#A3602F">
        <ellipse cy={36} rx={96} ry={42} fill="#DBA066" />
        <path
          d="M-40 18q8-14 24-6q20-2 14 10q-18 12-38-4ZM22 24a9 5 0 1 0 0-1Z"
          fill={PALETTE.juice}
          opacity={0.7}
        />
      </ShadedOval>
      <ellipse cy={-112} rx={134} ry={48} fill="none" stroke="#F7C47F" strokeWidth={16} />
      {isFull &&
        BERRY_ROWS.map(({ y, count }) => (
          <GridRepeat key={y} x={(count - 1) * -25} y={y} columnCount={count} step={[50, 0]}>
            <Blueberry />
          </GridRepeat>
        ))}
      <StrokedPath d="M-134-112A134 48 0 0 0 134-112" color="#F7C47F" width={17} />
    </Transform>
  );
}

/** Origin at bottom center; 300 units wide. It is an empty crust unless `isBaked`. */
export function Pie({ isBaked, ...transform }) {
  return (
    <Transform {...transform}>
      <CastShadow radius={140} />
      <ShadedPath d="M-142-60H142L116-6Q0 22-116-6Z" fill="#3FAF8A" />
      <g transform="translate(0 -64) scale(1 0.36)">
        <RadialRepeat count={20}>
          <ShadedOval y={-130} rx={24} fill={PALETTE.crust} shadeOpacity={0.08} />
        </RadialRepeat>
        <ShadedOval rx={118} fill={isBaked ? PALETTE.darkJuice : '#DE9A48'} shadeOpacity={0}>
          {isBaked ? (
            <>
              <Scatter area={[-110, -90, 220, 220]} count={22}>
                <Blueberry scale={0.7} />
              </Scatter>
              <RadialRepeat count={4} rotation={45}>
                <StrokedPath d="M-130-30H130M-130-88H130" color="#FFCF85" width={17} />
              </RadialRepeat>
            </>
          ) : (
            <circle cy={44} r={104} fill="#FFE2AB" />
          )}
        </ShadedOval>
      </g>
    </Transform>
  );
}

export function RollingPin(transform) {
  return (
    <Transform {...transform}>
      <ellipse y={14} rx={140} ry={26} fill="#FFFFFF" opacity={0.8} />
      <StrokedPath d="M-120 0H120" color={PALETTE.darkWood} width={20} />
      <ShadedBox width={170} height={48} radius={14} fill="#E8A868" />
    </Transform>
  );
}

/** A round table with a gingham cloth. The origin is the center of its top, 1000 units wide. */
export function Table(transform) {
  const gingham = (
    <GridRepeat x={-520} columnCount={13} step={[84, 0]}>
      <rect y={-520} width={42} height={1040} fill={PALETTE.red} opacity={0.3} />
    </GridRepeat>
  );
  return (
    <Transform {...transform}>
      <StrokedPath d="M-330 100L-360 330M330 100L360 330" color={PALETTE.darkWood} width={56} />
      <ShadedPath
        d="M-500 0L-520 150Q-440 220-340 200Q-230 256-120 226Q0 266 120 226Q230 256 340 200Q440 220 520 150L500 0Z"
        fill="#F7DCCB"
        lightOffset={[-40, -12]}
      >
        {gingham}
        <StrokedPath
          d="M-520 60Q0 250 520 60M-520 136Q0 326 520 136"
          color={PALETTE.red}
          width={36}
          opacity={0.3}
        />
      </ShadedPath>
      <g transform="scale(1 0.22)">
        <ShadedOval rx={500} fill="#FFFAF0" shadeOpacity={0}>
          <Symmetric>
            <Transform rotation={45} opacity={0.7}>
              {gingham}
            </Transform>
          </Symmetric>
        </ShadedOval>
      </g>
    </Transform>
  );
}
