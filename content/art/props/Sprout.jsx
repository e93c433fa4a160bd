import { COLORS } from '../shared/propColors.js';
import { StrokedPath } from '../shared/StrokedPath.jsx';
import { Transform } from '../shared/Transform.jsx';
import { PlumpLeaf } from './PlumpLeaf.jsx';

/** A two-leaved seedling, 150 units wide and 120 tall. */
export function Sprout(transform) {
  return (
    <Transform {...transform}>
      <StrokedPath d="M0-4Q-6-34 2-62" color={COLORS.pine} width={11} />
      <PlumpLeaf x={1} y={-52} rotation={-60} scale={0.95} />
      <PlumpLeaf x={0} y={-58} rotation={48} scale={1.15} color="#86DB55" />
    </Transform>
  );
}
