import { GradientPath } from './GradientPath.jsx';
import { RadialRepeat } from './RadialRepeat.jsx';
import { Transform } from './Transform.jsx';

/** A gradient disk behind a subject, centered on the origin, with radius 100. */
export function BackdropDisk({ colors, hasRays, ...transform }) {
  return (
    <Transform {...transform}>
      <GradientPath d="M-100 0A100 100 0 1 0 100 0A100 100 0 1 0-100 0Z" colors={colors} />
      {hasRays && (
        <RadialRepeat count={12}>
          <path d="M0 0L-13-99Q0-101 13-99Z" fill="white" opacity="0.22" />
        </RadialRepeat>
      )}
      <RadialRepeat count={36}>
        <circle cy="-93" r="1.6" fill="white" opacity="0.8" />
      </RadialRepeat>
    </Transform>
  );
}
