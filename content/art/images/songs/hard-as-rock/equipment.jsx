import { BassDrum } from '../../../props/BassDrum.jsx';
import { SpeakerCone } from '../../../props/Loudspeaker.jsx';
import { Tooth } from '../../../props/Tooth.jsx';
import { Gloss } from '../../../shared/Gloss.jsx';
import { GridRepeat } from '../../../shared/GridRepeat.jsx';
import { PolkaDots } from '../../../shared/PolkaDots.jsx';
import { COLORS } from '../../../shared/propColors.js';
import { ShadedBox } from '../../../shared/ShadedBox.jsx';
import { ShadedOval } from '../../../shared/ShadedOval.jsx';
import { ShadedPath } from '../../../shared/ShadedPath.jsx';
import { StrokedPath } from '../../../shared/StrokedPath.jsx';
import { Symmetric } from '../../../shared/Symmetric.jsx';
import { Transform } from '../../../shared/Transform.jsx';

/** The band's emblem, centered on the origin. */
export function BoltTooth(transform) {
  return (
    <Transform {...transform}>
      <Tooth y={85} edgeColor="#4FE3FF" />
      <path
        d="M4-70L-36-2H-6L-18 52L38-24H6L30-70Z"
        fill={COLORS.gold}
        stroke={COLORS.orange}
        strokeWidth={5}
      />
    </Transform>
  );
}

export function AmplifierStack(transform) {
  return (
    <Transform {...transform}>
      <GridRepeat y={-300} rowCount={2} step={[0, 200]}>
        <ShadedBox width={220} height={198} radius={14} fill="#40357A">
          <rect
            x={-94}
            y={-84}
            width={188}
            height={168}
            rx={8}
            fill="#211747"
            stroke={COLORS.steel}
            strokeWidth={4}
          />
          <GridRepeat x={-44} y={-40} columnCount={2} rowCount={2} step={[88, 80]}>
            <SpeakerCone scale={0.5} color="#8073C9" />
          </GridRepeat>
        </ShadedBox>
      </GridRepeat>
      <ShadedBox y={-436} width={204} height={72} radius={12} fill="#40357A">
        <rect x={-88} y={-16} width={176} height={34} rx={6} fill={COLORS.gold} />
        <PolkaDots points="-64,0 -34,0 -4,0 26,0" radius={8} color={COLORS.ink} />
        <circle cx={66} r={8} fill={COLORS.red} />
      </ShadedBox>
    </Transform>
  );
}

function TomDrum(transform) {
  return (
    <Transform {...transform}>
      <ShadedPath
        d="M-80 0H80V76Q0 112-80 76Z"
        fill="#F5283F"
        lightOffset={[-20, 0]}
        shadeOpacity={0.25}
      />
      <StrokedPath
        d="M-80 76Q0 112 80 76M-52 36V66M0 44V76M52 36V66"
        color={COLORS.ice}
        width={8}
      />
      <ellipse rx={80} ry={25} fill="#FFF9EE" stroke={COLORS.steel} strokeWidth={8} />
    </Transform>
  );
}

export function DrumKit(transform) {
  return (
    <Transform {...transform}>
      <Symmetric>
        <StrokedPath
          d="M350-330V-50L310 0M350-50L390 0M200-90L186 0M280-90L294 0M80-170L30-120"
          color={COLORS.steel}
          width={9}
        />
        <ShadedOval x={350} y={-334} rx={24} ry={18} fill={COLORS.amber} />
        <ShadedOval x={350} y={-322} rx={100} ry={19} rotation={-12} fill={COLORS.gold}>
          <Gloss d="M-70-2Q-40-9-10-8" width={4} />
        </ShadedOval>
        <TomDrum x={240} y={-186} scale={1.1} rotation={-5} />
        <TomDrum x={80} y={-236} scale={0.84} rotation={-8} />
      </Symmetric>
      <BassDrum y={-108} color="#F5283F" rimColor={COLORS.ice} headColor="#25114F">
        <BoltTooth scale={0.7} />
      </BassDrum>
    </Transform>
  );
}
