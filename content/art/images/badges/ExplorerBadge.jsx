import { COLORS } from '../../shared/propColors.js';
import { PropFace } from '../../shared/PropFace.jsx';
import { RadialRepeat } from '../../shared/RadialRepeat.jsx';
import { StrokedPath } from '../../shared/StrokedPath.jsx';
import { Transform } from '../../shared/Transform.jsx';
import { FRAMES } from './frames.js';
import { Medal } from './Medal.jsx';
import { METALS } from './metals.js';

const MODE_COLORS = [COLORS.red, COLORS.blue, COLORS.purple, COLORS.mint];

/** A compass with one point for each brushing mode. */
export function ExplorerBadge() {
  return (
    <Medal
      frame={FRAMES.modes}
      metal={{ colors: METALS.gold.colors, edgeColor: METALS.gold.edgeColor }}
      fieldColors={['#FFF9EE', '#FFE2AD']}
    >
      <RadialRepeat count={24}>
        <StrokedPath d="M0-92V-86" color={COLORS.tan} />
      </RadialRepeat>
      <RadialRepeat count={4} rotation={45}>
        <path d="M-20-30L0-76L20-30Z" fill={COLORS.amber} />
      </RadialRepeat>
      {MODE_COLORS.map((color, index) => (
        <Transform key={color} rotation={index * 90}>
          <path d="M-28-28L0-96L28-28Z" fill={color} />
          <path d="M0-28V-96L28-28Z" fill={COLORS.ink} opacity="0.18" />
        </Transform>
      ))}
      <circle r="42" fill="white" stroke={COLORS.gold} strokeWidth="7" />
      <PropFace expression="grin" y={-5} scale={0.92} />
    </Medal>
  );
}
