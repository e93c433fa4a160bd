import { StrokedPath } from '../../shared/StrokedPath.jsx';
import { CREASE } from '../palette.js';

/** A translucent line that reads as a fold on any fur color. */
export function Crease({ d }) {
  return <StrokedPath d={d} color={CREASE} width={3} />;
}
