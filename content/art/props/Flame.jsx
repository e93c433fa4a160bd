import { EmbossedPath } from '../shared/EmbossedPath.jsx';
import { Gloss } from '../shared/Gloss.jsx';
import { GradientPath } from '../shared/GradientPath.jsx';
import { COLORS } from '../shared/propColors.js';
import { PropFace } from '../shared/PropFace.jsx';
import { Transform } from '../shared/Transform.jsx';

/** 200 units tall. */
export function Flame({ expression, ...transform }) {
  return (
    <Transform {...transform}>
      <EmbossedPath
        d="M0-9C-48-9-78-40-78-78Q-78-112-56-139Q-51-144-48-137Q-44-124-35-120C-36-152-22-182 6-199Q14-203 13-193C12-156 78-140 78-78C78-40 48-9 0-9Z"
        colors={['#FFA23D', '#FF5A47']}
        edgeColor={COLORS.crimson}
      />
      <GradientPath
        d="M0-20C-30-20-47-38-47-60C-47-88-16-98-4-126Q0-132 4-125C16-98 47-88 47-60C47-38 30-20 0-20Z"
        colors={[COLORS.gold, '#FFF3A8']}
      />
      <Gloss d="M-8-168Q-18-154-21-138" />
      <PropFace expression={expression} y={-62} />
    </Transform>
  );
}
