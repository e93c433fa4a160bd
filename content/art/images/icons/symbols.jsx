import { GoldStar, STAR_OUTLINE } from '../../props/GoldStar.jsx';
import { EmbossedPath } from '../../shared/EmbossedPath.jsx';
import { Gloss } from '../../shared/Gloss.jsx';
import { GradientPath } from '../../shared/GradientPath.jsx';
import { COLORS } from '../../shared/propColors.js';
import { PropFace } from '../../shared/PropFace.jsx';
import { RadialRepeat } from '../../shared/RadialRepeat.jsx';
import { ShadedBox } from '../../shared/ShadedBox.jsx';
import { StrokedPath } from '../../shared/StrokedPath.jsx';
import { Symmetric } from '../../shared/Symmetric.jsx';
import { Transform } from '../../shared/Transform.jsx';

export function EmptyStar() {
  return (
    <path
      d={STAR_OUTLINE}
      transform="translate(0 4)"
      fill="#E4D9FA"
      fillOpacity="0.4"
      stroke="#C9B8EC"
      strokeOpacity="0.8"
      strokeWidth="7"
    />
  );
}

export function LightningBolt() {
  return (
    <g>
      <EmbossedPath d="M-22-98H38Q50-98 45-87L22-36H60Q75-36 65-24L-18 86Q-31 100-28 81L-14 16H-56Q-68 16-64 4L-34-90Q-31-98-22-98Z" />
      <Gloss d="M-20-80L-36-30" width={10} opacity={0.75} />
    </g>
  );
}

export function SmilingSun() {
  return (
    <g>
      <RadialRepeat count={10}>
        <path
          d="M-12-72L0-95L12-72Z"
          fill={COLORS.orange}
          stroke={COLORS.orange}
          strokeWidth="13"
        />
      </RadialRepeat>
      <GradientPath
        d="M-68 0A68 68 0 1 0 68 0A68 68 0 1 0-68 0Z"
        colors={[COLORS.lemon, '#FFBE1A']}
      />
      <Gloss d="M-50-22Q-42-44-22-51" />
      <PropFace expression="grin" scale={1.25} />
    </g>
  );
}

export function Padlock() {
  return (
    <g>
      <StrokedPath d="M-42-10V-44A42 42 0 0 1 42-44V-10" color="#A79CCB" width={25} />
      <Gloss d="M-44-48Q-41-76-16-85" />
      <EmbossedPath d="M-52-26H52Q78-26 78 0V62Q78 88 52 88H-52Q-78 88-78 62V0Q-78-26-52-26Z" />
      <path d="M-8 34A18 18 0 1 1 8 34L12 58Q12 64 6 64H-6Q-12 64-12 58Z" fill={COLORS.bark} />
      <Gloss d="M-61 22V2Q-61-9-50-9" width={9} />
    </g>
  );
}

export function Trophy() {
  return (
    <g>
      <Symmetric>
        <StrokedPath d="M54-68H78Q92-68 90-50Q86-14 42-8" color={COLORS.amber} width={15} />
      </Symmetric>
      <path d="M-13 20H13Q12 50 34 62H-34Q-12 50-13 20Z" fill={COLORS.amber} />
      <EmbossedPath
        d="M-56-94H56Q66-94 66-84C66-16 40 24 0 24C-40 24-66-16-66-84Q-66-94-56-94Z"
        depth={6}
      />
      <ShadedBox y={78} width={112} height={38} radius={12} fill={COLORS.purple} />
      <StrokedPath d="M-20 76H20" color={COLORS.lemon} width={11} />
      <GoldStar y={-42} scale={0.32} colors={['white', COLORS.cream]} />
      <Gloss d="M-50-76Q-49-46-40-26" />
    </g>
  );
}

export function SparkleCluster() {
  const outline =
    'M-5-78Q0-90 5-78Q20-20 70-5Q82 0 70 5Q20 20 5 78Q0 90-5 78Q-20 20-70 5Q-82 0-70-5Q-20-20-5-78Z';
  return (
    <g>
      <Transform x={-20} y={4}>
        <EmbossedPath d={outline} depth={7} />
      </Transform>
      <Transform x={62} y={-60} scale={0.45}>
        <EmbossedPath d={outline} />
      </Transform>
      <Transform x={64} y={64} scale={0.32}>
        <EmbossedPath d={outline} />
      </Transform>
      <Gloss d="M-26-36Q-34-16-52-5" width={6} />
    </g>
  );
}
