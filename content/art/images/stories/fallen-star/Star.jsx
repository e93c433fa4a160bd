import { STAR_OUTLINE } from '../../../props/GoldStar.jsx';
import { EmbossedPath } from '../../../shared/EmbossedPath.jsx';
import { ExpressiveFace } from '../../../shared/ExpressiveFace.jsx';
import { Gloss } from '../../../shared/Gloss.jsx';
import { Glow } from '../../../shared/Glow.jsx';
import { Scatter } from '../../../shared/Scatter.jsx';
import { Sparkle } from '../../../shared/Sparkle.jsx';
import { Transform } from '../../../shared/Transform.jsx';
import { PALETTE } from './palette.js';

function Halo({ opacity }) {
  return (
    <g opacity={opacity}>
      <Glow radius={250} color="#FF4FA8" opacity={0.65} />
      {[122, 150].map((radius) => (
        <circle key={radius} r={radius} fill="#FF8F7A" opacity={0.12} />
      ))}
      <Glow radius={150} color="#FFB83D" opacity={1} />
    </g>
  );
}

/** Centered on the origin; 200 units wide. */
export function Star({ isFaded, hasHalo = true, expression, gaze, ...transform }) {
  return (
    <Transform {...transform}>
      {hasHalo && <Halo opacity={isFaded ? 0.15 : 1} />}
      <EmbossedPath
        d={STAR_OUTLINE}
        depth={6}
        {...(isFaded ? PALETTE.fadedStar : PALETTE.brightStar)}
      />
      <Gloss d="M-3-79L-18-50M-50-32L-72-28" width={6} />
      <ExpressiveFace y={-2} scale={0.5} expression={expression} gaze={gaze} />
    </Transform>
  );
}

export function Stardust(scatter) {
  return (
    <Scatter count={12} scaleRange={[0.5, 1.5]} {...scatter}>
      {(index) => <Sparkle color={index % 3 ? PALETTE.starlight : '#FFFFFF'} />}
    </Scatter>
  );
}
