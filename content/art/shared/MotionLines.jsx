import { StrokedPath } from './StrokedPath.jsx';

/** Translucent strokes along the path `d`: speed, wind or trembling. */
export function MotionLines(attributes) {
  return <StrokedPath color="#FFFFFF" width={8} opacity={0.85} {...attributes} />;
}
