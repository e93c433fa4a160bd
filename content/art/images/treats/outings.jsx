import { Antennae } from '../../props/Antennae.jsx';
import { Droplet } from '../../props/Droplet.jsx';
import { GrassMound } from '../../props/GrassMound.jsx';
import { PlumpLeaf } from '../../props/PlumpLeaf.jsx';
import { WaveBand } from '../../props/WaveBand.jsx';
import { OakTree } from '../../scenery/OakTree.jsx';
import { Gloss } from '../../shared/Gloss.jsx';
import { PolkaDots } from '../../shared/PolkaDots.jsx';
import { COLORS } from '../../shared/propColors.js';
import { PropFace } from '../../shared/PropFace.jsx';
import { ShadedOval } from '../../shared/ShadedOval.jsx';
import { ShadedPath } from '../../shared/ShadedPath.jsx';
import { StrokedPath } from '../../shared/StrokedPath.jsx';
import { Symmetric } from '../../shared/Symmetric.jsx';

export function PlaygroundSlide() {
  return (
    <g>
      <OakTree x={76} y={-8} scale={0.24} />
      <GrassMound scale={1.15} color="#86DB55" />
      <StrokedPath d="M-82-26H-36M-82-54H-36M-82-82H-36" color={COLORS.gold} width={9} />
      <StrokedPath d="M-84 0V-156M-34 0V-156M-84-108H-34" color={COLORS.blue} width={12} />
      <ShadedPath
        d="M-98-148Q-108-148-101-157L-65-194Q-59-200-53-194L-17-157Q-10-148-20-148Z"
        fill={COLORS.purple}
      />
      <StrokedPath d="M30-50V0" color={COLORS.blue} width={9} />
      <path d="M-34-108H0C44-108 44-18 108-14L78 6C10 6 10-100-34-108Z" fill={COLORS.gold} />
      <StrokedPath
        d="M-34-110C12-104 8 4 76 6M-34-112H0C46-110 44-20 108-16"
        color={COLORS.red}
        width={9}
      />
      <Gloss d="M10-88C30-62 38-28 68-14" width={5} />
    </g>
  );
}

export function DuckFloat() {
  return (
    <g>
      <WaveBand scale={1.08} y={-6} />
      <path d="M-76-60L-108-86Q-112-44-84-30Z" fill={COLORS.gold} />
      <ShadedOval x={-6} y={-40} rx={90} ry={44} fill={COLORS.gold}>
        <StrokedPath
          d="M-30 0Q-56 14-54 44M22 0Q42 14 40 44M-30-20L-50-44"
          color={COLORS.pink}
          width={22}
        />
        <ellipse cx="-4" cy="-12" rx="46" ry="16" fill={COLORS.blue} />
      </ShadedOval>
      <StrokedPath d="M58-60V-104" color={COLORS.gold} width={40} />
      <ShadedOval x={102} y={-114} rx={22} ry={11} fill={COLORS.orange} />
      <ShadedOval x={56} y={-124} rx={40} fill={COLORS.gold} />
      <Gloss d="M30-134Q34-148 46-152" />
      <circle cx="70" cy="-132" r="7" fill={COLORS.ink} />
      <circle cx="72" cy="-135" r="2.5" fill="white" />
      <ellipse cx="56" cy="-112" rx="10" ry="7" fill={COLORS.pink} opacity="0.7" />
      <Droplet x={-58} y={-104} rotation={-20} />
      <Droplet x={-18} y={-124} scale={0.8} />
    </g>
  );
}

export function ZooGiraffe() {
  return (
    <g>
      <Symmetric>
        <PlumpLeaf x={34} y={-30} rotation={42} scale={1.15} />
      </Symmetric>
      <ShadedPath d="M-22-130H22L32-10H-32Z" fill={COLORS.gold}>
        <PolkaDots points="-16,-78 18,-62 -12,-40" radius={12} color="#D9822E" />
      </ShadedPath>
      <Antennae y={-178} scale={0.95} color={COLORS.amber} tipColor={COLORS.brown} />
      <Symmetric>
        <ShadedOval x={60} y={-168} rx={24} ry={13} rotation={-22} fill={COLORS.amber} />
      </Symmetric>
      <ShadedOval y={-140} rx={52} ry={48} fill={COLORS.gold}>
        <PolkaDots points="-22,-42 20,-38" radius={11} color="#D9822E" />
        <ellipse cy="30" rx="38" ry="25" fill={COLORS.cream} />
      </ShadedOval>
      <PropFace expression="grin" y={-139} scale={1.2} />
      <GrassMound y={-4} scale={1.1} color="#86DB55" />
      <StrokedPath d="M-92-34H92M-92-8H92" color={COLORS.brown} width={11} />
      <StrokedPath d="M-78-48V6M-26-48V6M26-48V6M78-48V6" color={COLORS.tan} width={19} />
    </g>
  );
}
