import { Gloss } from '../../shared/Gloss.jsx';
import { COLORS } from '../../shared/propColors.js';
import { PropFace } from '../../shared/PropFace.jsx';
import { Scatter } from '../../shared/Scatter.jsx';
import { ShadedOval } from '../../shared/ShadedOval.jsx';
import { ShadedPath } from '../../shared/ShadedPath.jsx';
import { StrokedPath } from '../../shared/StrokedPath.jsx';
import { Transform } from '../../shared/Transform.jsx';
import { Peas } from '../foods/vegetables.jsx';
import { CloseUpBrush } from './CloseUpBrush.jsx';
import { SpotBackdrop } from './SpotBackdrop.jsx';

const PASTE_COLOR = '#1FCFC0';

/** A magnified size reference, with a dotted pointer to the paste. */
function SizeReference({ children }) {
  return (
    <>
      <StrokedPath
        d="M360 150Q290 140 258 186"
        color={COLORS.plum}
        width={7}
        strokeDasharray="1 15"
      />
      <Transform x={470} y={160}>
        <circle r={102} fill={COLORS.sand} stroke="#FFFFFF" strokeWidth={10} />
        {children}
      </Transform>
    </>
  );
}

export function PasteSmearSpot() {
  return (
    <>
      <SpotBackdrop tone="sky" hasGround={false}>
        <CloseUpBrush x={240} y={246} scale={1.2} />
      </SpotBackdrop>
      <ShadedPath
        d="M200 246Q206 228 240 228Q268 228 282 240Q280 252 240 252Q208 254 200 246Z"
        fill={PASTE_COLOR}
        lightOffset={[-3, -5]}
      />
      <Gloss d="M218 238Q230 233 244 234" width={4} />
      <SizeReference>
        <ShadedOval y={-50} rx={40} ry={14} rotation={-14} fill="#FFFFFF" />
        <path d="M-50 26C-40-22 40-22 50 26Z" fill="#EDE3D9" />
        <Scatter area={[-34, 0, 68, 22]} count={14} maxRotation={60}>
          <ellipse rx={10} ry={4} fill="#FFFFFF" />
        </Scatter>
        <ShadedPath d="M-60 24H60Q56 62 24 72V80H-24V72Q-56 62-60 24Z" fill={COLORS.blue} />
        <PropFace y={44} scale={0.7} expression="happy" />
      </SizeReference>
    </>
  );
}

export function PastePeaSpot() {
  return (
    <>
      <SpotBackdrop tone="lilac" hasGround={false}>
        <CloseUpBrush x={240} y={246} scale={1.2} color={COLORS.pink} />
      </SpotBackdrop>
      <ShadedPath
        d="M236 254C196 254 198 204 230 198Q240 196 242 188C276 204 280 254 236 254Z"
        fill={PASTE_COLOR}
        lightOffset={[-6, -6]}
      />
      <Gloss d="M218 226Q220 212 232 209" width={6} />
      <SizeReference>
        <Transform x={14} y={36} scale={0.72} rotation={14}>
          <Peas />
        </Transform>
        <ShadedOval x={-30} y={-46} rx={30} fill="#7FD648">
          <PropFace y={-3} scale={0.58} expression="happy" />
        </ShadedOval>
      </SizeReference>
    </>
  );
}
