import { Character } from '../../../characters/Character.jsx';
import { dressSpecies } from '../../../characters/dressSpecies.jsx';
import { SmallBlossom } from '../../../props/SmallBlossom.jsx';
import { CastShadow } from '../../../scenery/CastShadow.jsx';
import { COLORS } from '../../../shared/propColors.js';
import { RadialRepeat } from '../../../shared/RadialRepeat.jsx';
import { Scatter } from '../../../shared/Scatter.jsx';
import { ShadedBox } from '../../../shared/ShadedBox.jsx';
import { ShadedOval } from '../../../shared/ShadedOval.jsx';
import { ShadedPath } from '../../../shared/ShadedPath.jsx';
import { StrokedPath } from '../../../shared/StrokedPath.jsx';
import { Symmetric } from '../../../shared/Symmetric.jsx';
import { Transform } from '../../../shared/Transform.jsx';

const FLOWERED_SHIRT = dressSpecies('otter', {
  color: '#FF5470',
  isSleeveless: true,
  markings: (
    <>
      <Scatter area={[-80, -150, 160, 110]} count={8} maxRotation={40} scaleRange={[0.55, 0.75]}>
        <SmallBlossom color="#FFFFFF" />
      </Scatter>
      <path d="M-28-175H28L0-126Z" fill={COLORS.cream} />
    </>
  ),
});

function StrawHat() {
  return (
    <Transform rotation={-7} y={-4}>
      <ShadedOval rx={138} ry={26} fill="#F7C65C" />
      <ShadedPath d="M-72-2C-76-92 76-92 72-2Q0 14-72-2Z" fill="#FFDC85">
        <StrokedPath d="M-76-14Q0 2 76-14" color={COLORS.mint} width={20} />
        <StrokedPath d="M-50-42Q0-32 50-42M-30-58Q0-52 30-58" color="#E3A462" width={3} />
      </ShadedPath>
    </Transform>
  );
}

export function IslandRipple(character) {
  return <Character species={FLOWERED_SHIRT} hat={<StrawHat />} {...character} />;
}

export function IslandDottie(character) {
  return (
    <Character
      species="duck"
      neck="flower-garland"
      hat={<SmallBlossom x={-70} y={6} scale={1.7} color="#FF4785" />}
      {...character}
    />
  );
}

export function SteelDrum(transform) {
  return (
    <Transform {...transform}>
      <CastShadow radius={150} />
      <Symmetric>
        <StrokedPath d="M136-150V-60L108 0M136-60L160 0" color={COLORS.indigo} width={11} />
      </Symmetric>
      <ShadedPath
        d="M-128-140H128V-74C100-26-100-26-128-74Z"
        fill={COLORS.mint}
        lightOffset={[-22, 0]}
      >
        <StrokedPath
          d="M-130-96L-100-66L-66-80L-34-52L0-74L34-52L66-80L100-66L130-96"
          color={COLORS.lemon}
          width={8}
        />
      </ShadedPath>
      <ellipse cy={-140} rx={128} ry={42} fill="#A3AFD6" stroke="#F2F6FF" strokeWidth={9} />
      <g transform="translate(0 -138) scale(1 0.32)">
        <RadialRepeat count={8}>
          <ellipse cy={-80} rx={25} ry={30} fill="#E6ECFF" />
        </RadialRepeat>
        <circle r={28} fill="#E6ECFF" />
      </g>
    </Transform>
  );
}

export function PanStick(transform) {
  return (
    <Transform {...transform}>
      <StrokedPath d="M0 18V-66" color={COLORS.indigo} width={9} />
      <ShadedBox y={-70} width={22} height={28} radius={9} fill={COLORS.orange} />
    </Transform>
  );
}
