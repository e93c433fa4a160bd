import { Glow } from '../shared/Glow.jsx';
import { darkenColor, lightenColor } from '../shared/mixColors.js';
import { StrokedPath } from '../shared/StrokedPath.jsx';
import { Transform } from '../shared/Transform.jsx';

const DEFAULT_COLORS = ['#FF6B9D', '#FFC933', '#00BFA6', '#A855F7', '#38A8F0'];

function Pennant({ color }) {
  return (
    <g>
      <path d="M-22 0H22Q14 30 0 52Q-14 30-22 0Z" fill={color} />
      <path d="M10 0H22Q14 30 0 52Z" fill={darkenColor(color, 0.12)} />
      <circle cx={-2} cy={16} r={5} fill="#FFFFFF" fillOpacity={0.7} />
    </g>
  );
}

function Bulb({ color }) {
  return (
    <g>
      <Glow y={18} radius={54} color={lightenColor(color, 0.4)} opacity={0.75} />
      <ellipse cy={19} rx={11} ry={14} fill={lightenColor(color, 0.55)} />
      <rect x={-5} y={-2} width={10} height={9} rx={2} fill="#5B4791" />
    </g>
  );
}

/** Pennants, or bulbs if `hasLights`, on a cord from `start` to `end` ([x, y]) that dips by `sag`. */
export function Bunting({
  start,
  end,
  sag = 60,
  count = 8,
  scale = 1,
  colors = DEFAULT_COLORS,
  cordColor = '#FFF6E6',
  hasLights,
}) {
  const width = end[0] - start[0];
  const rise = end[1] - start[1];
  const Ornament = hasLights ? Bulb : Pennant;
  return (
    <Transform x={start[0]} y={start[1]}>
      <StrokedPath
        d={`M0 0Q${width / 2} ${rise / 2 + sag * 2} ${width} ${rise}`}
        color={cordColor}
        width={4 * scale}
      />
      {Array.from({ length: count }, (_, index) => {
        const progress = (index + 1) / (count + 1);
        const slope = (rise + 4 * sag * (1 - 2 * progress)) / width;
        return (
          <Transform
            key={index}
            x={width * progress}
            y={rise * progress + 4 * sag * progress * (1 - progress)}
            rotation={(Math.atan(slope) * 180) / Math.PI}
            scale={scale}
          >
            <Ornament color={colors[index % colors.length]} />
          </Transform>
        );
      })}
    </Transform>
  );
}
