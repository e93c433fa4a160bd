import { darkenColor, lightenColor } from '../shared/mixColors.js';
import { RadialRepeat } from '../shared/RadialRepeat.jsx';
import { StrokedPath } from '../shared/StrokedPath.jsx';
import { Transform } from '../shared/Transform.jsx';
import { Leaf } from './Leaf.jsx';

function Daisy({ color }) {
  return (
    <g>
      <RadialRepeat count={7}>
        <ellipse cy={-16} rx={8} ry={12} fill={color} />
      </RadialRepeat>
      <circle r={9.5} fill="#F5A800" />
      <circle cx={-1.5} cy={-1.5} r={7} fill="#FFD84D" />
    </g>
  );
}

function Tulip({ color }) {
  return (
    <g>
      <path d="M-12-12Q-8-26 0-31Q8-26 12-12Z" fill={darkenColor(color)} />
      <path d="M20-26C26 0 16 14 0 14S-4-20 20-26Z" fill={darkenColor(color, 0.08)} />
      <path d="M-20-26C-26 0-16 14 0 14C18 12 6-20-20-26Z" fill={color} />
    </g>
  );
}

function Lupine({ color }) {
  return [0, 1, 2, 3, 4].map((index) => (
    <Transform key={index} y={14 - index * 13} scale={1 - index * 0.14}>
      <circle cx={-10} r={9} fill={color} />
      <circle cx={10} r={9} fill={darkenColor(color, 0.12)} />
      <circle cy={-4} r={9} fill={lightenColor(color)} />
    </Transform>
  ));
}

const BLOSSOMS = { daisy: Daisy, tulip: Tulip, lupine: Lupine };

/** Origin at the base of the stem; 100 units high. `kind` is daisy, tulip or lupine. */
export function Flower({ kind = 'daisy', color = '#FFFFFF', stemColor = '#259B66', ...transform }) {
  const Blossom = BLOSSOMS[kind];
  return (
    <Transform {...transform}>
      <StrokedPath d="M0 0Q-6-36 2-70" color={stemColor} width={5} />
      <Leaf y={-4} rotation={48} scale={0.6} color={stemColor} />
      <Leaf x={-2} y={-12} rotation={-52} scale={0.5} color={stemColor} />
      <Transform x={2} y={-72}>
        <Blossom color={color} />
      </Transform>
    </Transform>
  );
}
