import { EmbossedPath } from '../../shared/EmbossedPath.jsx';
import { Gloss } from '../../shared/Gloss.jsx';
import { GradientPath } from '../../shared/GradientPath.jsx';
import { ShadedPath } from '../../shared/ShadedPath.jsx';
import { StrokedPath } from '../../shared/StrokedPath.jsx';
import { Transform } from '../../shared/Transform.jsx';

const LAUREL_ANGLES = [-12, 4, 20, 36, 52];
const FEATHERS = [
  { y: 74, rotation: 86, scale: 0.7 },
  { y: 58, rotation: 62, scale: 0.92 },
  { y: 38, rotation: 43, scale: 1.16 },
  { y: 14, rotation: 32, scale: 1.44 },
];

/** The laurel branch on the medal's right side. */
export function Laurel({ metal }) {
  return LAUREL_ANGLES.map((angle) => (
    <g key={angle} transform={`rotate(${angle}) translate(132 0) rotate(36)`}>
      <EmbossedPath
        d="M0 14C-24-6-18-38 0-56C18-38 24-6 0 14Z"
        colors={metal.colors}
        edgeColor={metal.edgeColor}
        depth={5}
      />
      <StrokedPath d="M0 6V-30" color={metal.edgeColor} width={3} opacity="0.5" />
    </g>
  ));
}

/** The wing on the medal's right side. */
export function MedalWing({ metal }) {
  return FEATHERS.map((feather) => (
    <Transform key={feather.y} x={90} {...feather}>
      <GradientPath
        d="M0 10C-26-30-26-100 0-100C26-100 26-30 0 10Z"
        colors={metal.colors}
        stroke={metal.edgeColor}
        strokeWidth="3"
      />
    </Transform>
  ));
}

/** The ribbon tail on the medal's right side. */
export function RibbonTail({ color }) {
  return (
    <Transform x={26} y={64} rotation={-18}>
      <ShadedPath
        d="M-32 0H32V120Q32 128 25 124L0 106L-25 124Q-32 128-32 120Z"
        fill={color}
        lightOffset={[0, -7]}
      >
        <Gloss d="M0 0V120" width={16} opacity={0.75} />
      </ShadedPath>
    </Transform>
  );
}
