import { Gloss } from '../shared/Gloss.jsx';
import { COLORS } from '../shared/propColors.js';
import { RadialRepeat } from '../shared/RadialRepeat.jsx';
import { ShadedBox } from '../shared/ShadedBox.jsx';
import { ShadedPath } from '../shared/ShadedPath.jsx';
import { Transform } from '../shared/Transform.jsx';

/** A pompom hat, 96 units wide and 80 tall. */
export function KnitHat({ color = COLORS.purple, trimColor = COLORS.gold, ...transform }) {
  return (
    <Transform {...transform}>
      <ShadedPath d="M-42-12C-42-74 42-74 42-12Z" fill={color} lightOffset={[-8, 0]}>
        <Gloss d="M-40-28L-30-37L-20-28L-10-37L0-28L10-37L20-28L30-37L40-28" width={4} />
      </ShadedPath>
      <ShadedBox y={-10} width={96} height={20} radius={10} fill={trimColor} />
      <RadialRepeat count={8} y={-66}>
        <circle cy="-7" r="7.5" fill={trimColor} />
      </RadialRepeat>
    </Transform>
  );
}
