import { GridRepeat } from '../shared/GridRepeat.jsx';
import { darkenColor, lightenColor } from '../shared/mixColors.js';
import { ShadedPath } from '../shared/ShadedPath.jsx';
import { StrokedPath } from '../shared/StrokedPath.jsx';
import { Transform } from '../shared/Transform.jsx';
import { ArchedDoor } from './ArchedDoor.jsx';
import { CastShadow } from './CastShadow.jsx';
import { Chimney } from './Chimney.jsx';
import { RoundWindow } from './RoundWindow.jsx';

const ROOF =
  'M-176-150Q-130-220-108-306Q0-322 108-306Q130-220 176-150Q180-134 160-134Q0-148-160-134Q-180-134-176-150Z';

function WindowBox({ x, color }) {
  return (
    <Transform x={x} y={-78}>
      <RoundWindow scale={0.85} color={color} />
      <GridRepeat x={-21} y={22} columnCount={4} step={[14, 0]}>
        {(index) => <circle r={8} fill={index % 2 ? '#35B879' : '#FF6B9D'} />}
      </GridRepeat>
      <rect x={-31} y={24} width={62} height={16} rx={5} fill="#A8693F" />
    </Transform>
  );
}

/** Origin at bottom center; 350 units wide and 320 high, without the chimney. */
export function Cottage({
  color = '#FFF1D6',
  roofColor = '#8F5BE8',
  doorColor = '#00BFA6',
  windowColor,
  ...transform
}) {
  return (
    <Transform {...transform}>
      <CastShadow x={14} y={4} radius={190} />
      <Chimney x={66} y={-280} color="#E8927C" />
      <ShadedPath
        d="M-134 4Q-144-80-136-170H136Q144-80 134 4Q0 10-134 4Z"
        fill={color}
        lightOffset={[-22, 0]}
      >
        <path d="M-150-120Q0-134 150-120V-170H-150Z" fill={darkenColor(color, 0.14)} />
        <StrokedPath
          d="M-122-10h22M-82-8h14M76-10h20M114-14h12"
          color={darkenColor(color, 0.14)}
          width={13}
        />
      </ShadedPath>
      <ShadedPath d={ROOF} fill={roofColor} lightOffset={[-24, -10]}>
        <GridRepeat x={-190} y={-292} columnCount={10} rowCount={4} step={[40, 38]} stagger={-20}>
          <StrokedPath d="M0 0C2 24 38 24 40 0" color={lightenColor(roofColor, 0.26)} />
        </GridRepeat>
      </ShadedPath>
      <RoundWindow y={-222} color={windowColor} frameColor={color} />
      <WindowBox x={-90} color={windowColor} />
      <WindowBox x={90} color={windowColor} />
      <ArchedDoor y={2} scale={0.88} color={doorColor} frameColor="#C98F5C" />
    </Transform>
  );
}
