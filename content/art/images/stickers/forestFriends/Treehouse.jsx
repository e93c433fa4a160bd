import { GrassMound } from '../../../props/GrassMound.jsx';
import { Lantern } from '../../../props/Lantern.jsx';
import { SmallBlossom } from '../../../props/SmallBlossom.jsx';
import { ArchedDoor } from '../../../scenery/ArchedDoor.jsx';
import { Foliage } from '../../../scenery/Foliage.jsx';
import { RoundWindow } from '../../../scenery/RoundWindow.jsx';
import { COLORS } from '../../../shared/propColors.js';
import { PropFace } from '../../../shared/PropFace.jsx';
import { ShadedBox } from '../../../shared/ShadedBox.jsx';
import { ShadedPath } from '../../../shared/ShadedPath.jsx';
import { StrokedPath } from '../../../shared/StrokedPath.jsx';
import { Twinkles } from '../../../shared/Twinkles.jsx';

function Cabin() {
  return (
    <g>
      <ShadedBox y={-142} width={108} height={78} fill="#FFCF87">
        <StrokedPath d="M-54-16H54M-54 2H54M-54 20H54" color={COLORS.tan} width={2} />
      </ShadedBox>
      <ShadedPath
        d="M-66-164Q-78-164-70-174L-8-224Q0-230 8-224L70-174Q78-164 66-164Z"
        fill={COLORS.red}
        lightOffset={[-8, -6]}
      />
      <RoundWindow y={-192} scale={0.42} frameColor={COLORS.cream} />
      <RoundWindow x={26} y={-140} scale={0.46} />
      <ArchedDoor x={-22} y={-106} scale={0.42} />
      <ShadedBox y={-98} width={170} height={14} fill={COLORS.bark} />
    </g>
  );
}

export function Treehouse() {
  return (
    <g>
      <Foliage y={-196} radiusX={96} radiusY={62} color={COLORS.pine} seed={2} />
      <Foliage x={-78} y={-156} radiusX={60} radiusY={54} color={COLORS.green} seed={3} />
      <Foliage x={78} y={-158} radiusX={60} radiusY={54} color={COLORS.green} seed={5} />
      <GrassMound scale={1.15} color="#86DB55" />
      <ShadedPath
        d="M-40 4Q-12-16-18-64L-62-100H68L34-64Q30-16 58 4Q10 12-40 4Z"
        fill={COLORS.brown}
      />
      <StrokedPath
        d="M-40-96L-54 2M-14-96L-28 2M-43-76H-17M-46-56H-20M-48-36H-22M-51-16H-25"
        color={COLORS.gold}
        width={6}
      />
      <StrokedPath d="M76-96V-64" color={COLORS.tan} width={5} />
      <circle cx="76" cy="-50" r="14" fill="none" stroke={COLORS.purple} strokeWidth="10" />
      <Cabin />
      <Lantern x={-78} y={-52} scale={0.21} />
      <PropFace expression="happy" x={11} y={-56} scale={0.56} />
      <SmallBlossom x={-104} y={-160} scale={0.55} color={COLORS.blush} />
      <SmallBlossom x={102} y={-146} scale={0.55} color={COLORS.blush} />
      <SmallBlossom x={56} y={-220} scale={0.45} color={COLORS.blush} />
      <Twinkles points="-112,-226 118,-218 120,-84 -118,-84" />
    </g>
  );
}
