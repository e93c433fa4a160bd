import { darkenColor } from '../shared/mixColors.js';
import { ShadedPath } from '../shared/ShadedPath.jsx';
import { StrokedPath } from '../shared/StrokedPath.jsx';
import { Transform } from '../shared/Transform.jsx';
import { ArchedDoor } from './ArchedDoor.jsx';
import { CastShadow } from './CastShadow.jsx';
import { Chimney } from './Chimney.jsx';
import { LeafSprig } from './LeafSprig.jsx';
import { RoundWindow } from './RoundWindow.jsx';
import { Toadstool } from './Toadstool.jsx';

const STUMP =
  'M-176 4Q-126-20-122-90L-112-250H112L122-90Q126-24 180 4Q140 18 104 2Q70 16 0 10Q-70 16-100 2Q-136 18-176 4Z';
const ROOF =
  'M-186-232C-170-320-84-410 4-412C96-410 172-322 188-236Q190-206 150-212Q0-240-148-208Q-190-202-186-232Z';

function Roof({ color }) {
  return (
    <ShadedPath d={ROOF} fill={color} lightOffset={[-26, -14]}>
      <g fill="#FFF6E6">
        <ellipse cx={-112} cy={-286} rx={28} ry={22} transform="rotate(-30 -112 -286)" />
        <ellipse cx={-40} cy={-376} rx={28} ry={16} transform="rotate(-18 -40 -376)" />
        <ellipse cx={78} cy={-340} rx={20} ry={17} />
        <ellipse cx={134} cy={-262} rx={25} ry={19} />
        <circle cx={-58} cy={-256} r={10} />
        <circle cx={66} cy={-266} r={9} />
      </g>
    </ShadedPath>
  );
}

/** A stump with a toadstool roof. Origin at bottom center; 380 units wide and 420 high. */
export function StumpHouse({
  color = '#CB8B55',
  roofColor = '#FF6B8B',
  doorColor,
  windowColor,
  isDoorOpen,
  hasChimney = true,
  ...transform
}) {
  return (
    <Transform {...transform}>
      <CastShadow x={14} y={6} radius={215} />
      {hasChimney && <Chimney x={104} y={-330} rotation={8} />}
      <ShadedPath d={STUMP} fill={color} lightOffset={[-30, 0]} shadeOpacity={0.18}>
        <StrokedPath
          d="M-96-84Q-98-44-120-14M-70-60V-24M-36-200V-160M22-196V-150M72-70Q72-36 84-14M102-200V-176M100-84Q102-50 116-30"
          color={darkenColor(color, 0.17)}
          width={5}
        />
        <path d="M-130-186Q0-216 130-186V-260H-130Z" fill={darkenColor(color, 0.28)} />
      </ShadedPath>
      <Roof color={roofColor} />
      <RoundWindow y={-300} scale={0.95} color={windowColor} frameColor="#FFF6E6" />
      <RoundWindow x={-76} y={-140} scale={0.8} color={windowColor} />
      <RoundWindow x={78} y={-132} scale={0.8} color={windowColor} />
      <ArchedDoor y={4} color={doorColor} isOpen={isDoorOpen} />
      <LeafSprig x={-128} y={6} rotation={-14} scale={0.36} color="#35B879" />
      <Toadstool x={142} y={14} scale={0.4} color="#FFB733" />
    </Transform>
  );
}
