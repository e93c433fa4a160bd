import { BrushCup } from '../../../props/BrushCup.jsx';
import { PedestalSink } from '../../../props/PedestalSink.jsx';
import { Strawberry } from '../../../props/Strawberry.jsx';
import { ArchedDoor } from '../../../scenery/ArchedDoor.jsx';
import { CastShadow } from '../../../scenery/CastShadow.jsx';
import { RoundWindow } from '../../../scenery/RoundWindow.jsx';
import { COLORS } from '../../../shared/propColors.js';
import { ShadedBox } from '../../../shared/ShadedBox.jsx';
import { ShadedOval } from '../../../shared/ShadedOval.jsx';
import { ShadedPath } from '../../../shared/ShadedPath.jsx';
import { StrokedPath } from '../../../shared/StrokedPath.jsx';
import { Transform } from '../../../shared/Transform.jsx';

function Room({ color, children, ...transform }) {
  return (
    <Transform {...transform}>
      <rect x={-88} y={-150} width={176} height={150} rx={8} fill={color} />
      <path d="M-88 0V-150H88V-136H-74V0Z" fill={COLORS.ink} opacity={0.12} />
      {children}
    </Transform>
  );
}

function Bed() {
  return (
    <>
      <RoundWindow x={26} y={-98} scale={0.7} frameColor="#FFFFFF" />
      <ShadedOval x={-36} y={-54} rx={22} ry={14} fill="white" />
      <ShadedBox y={-32} width={120} height={34} radius={12} fill={COLORS.blue} />
      <StrokedPath d="M-62-4V-74M62-4V-50" color={COLORS.brown} width={11} />
    </>
  );
}

function TeaTable() {
  return (
    <>
      <StrokedPath
        d="M0-4V-50M-66-4V-70M-66-30H-42V-4M66-4V-70M66-30H42V-4M0-146V-126"
        color={COLORS.brown}
        width={8}
      />
      <path d="M-24-108C-24-138 24-138 24-108Z" fill={COLORS.orange} />
      <StrokedPath d="M-34-52H34" color={COLORS.purple} width={14} />
      <Strawberry y={-58} scale={0.34} />
    </>
  );
}

/** Open at the front. Origin at bottom center; 480 units wide and 530 high. */
export function Dollhouse(transform) {
  return (
    <Transform {...transform}>
      <CastShadow radius={250} />
      <ShadedBox x={130} y={-460} width={54} height={110} fill={COLORS.gold} />
      <ShadedPath d="M-204 0V-340L0-500L204-340V0Z" fill="#FFF9EE" />
      <StrokedPath d="M-224-336L0-508L224-336" color={COLORS.pink} width={44} />
      <StrokedPath d="M-224-336L0-508L224-336" color="white" width={11} strokeDasharray="0.1 35" />
      <RoundWindow y={-396} scale={1.2} frameColor={COLORS.purple} />
      <Room x={-96} y={-182} color={COLORS.lilac}>
        <Bed />
      </Room>
      <Room x={94} y={-182} color={COLORS.aqua}>
        <PedestalSink scale={0.42} />
        <BrushCup x={-36} y={-74} scale={0.28} />
      </Room>
      <Room x={-96} y={-18} color={COLORS.lemon}>
        <TeaTable />
      </Room>
      <Room x={94} y={-18} color={COLORS.blush}>
        <ArchedDoor scale={0.9} />
      </Room>
    </Transform>
  );
}
