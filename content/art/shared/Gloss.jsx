import { StrokedPath } from './StrokedPath.jsx';

/** A specular highlight along the path `d`. */
export function Gloss({ d, width = 7, opacity = 0.6 }) {
  return <StrokedPath d={d} color="white" width={width} opacity={opacity} />;
}
