import { Gloss } from '../../../shared/Gloss.jsx';
import { PolkaDots } from '../../../shared/PolkaDots.jsx';
import { ShadedPath } from '../../../shared/ShadedPath.jsx';
import { StrokedPath } from '../../../shared/StrokedPath.jsx';
import { Symmetric } from '../../../shared/Symmetric.jsx';
import { Transform } from '../../../shared/Transform.jsx';
import { PALETTE } from './palette.js';

/** Zigzags on both sides of the origin, `radius` units away from it. */
export function ShiverLines({ radius, color = PALETTE.icicle, ...transform }) {
  return (
    <Transform {...transform}>
      <Symmetric>
        <StrokedPath
          d={`M${radius}-50l12 18l-12 18l12 18l-12 18l12 18m20-72l10 16l-10 16l10 16`}
          color={color}
          width={6}
        />
      </Symmetric>
    </Transform>
  );
}

/** A curl of wind that blows right from the origin; 380 units long. */
export function Gust(transform) {
  return (
    <Transform opacity={0.55} {...transform}>
      <StrokedPath
        d="M0 0C100-40 200 30 320-10C390-40 350-110 304-84C280-66 300-40 322-54M60 34C130 16 190 50 270 36"
        color={PALETTE.snow}
        width={7}
      />
    </Transform>
  );
}

/** A row of icicles that hangs from the origin; 60 units wide. */
export function Icicles(transform) {
  return (
    <Transform {...transform}>
      <path
        d="M-28 0Q0 8 28 0L20 28L12 8L2 46L-8 8L-18 32Z"
        fill={PALETTE.icicle}
        stroke={PALETTE.frost}
        strokeWidth={2.5}
      />
    </Transform>
  );
}

/** Blue cheeks, for a character's `glasses`. */
export function FrostedCheeks() {
  return (
    <Symmetric>
      <ellipse cx={75} cy={39} rx={22} ry={16} fill={PALETTE.frost} />
      <Gloss d="M68 34L64 44M78 34L74 44M88 34L84 44" width={2.5} />
    </Symmetric>
  );
}

/** Powder thrown up and to the left of the origin; 300 units wide. */
export function SnowSpray(transform) {
  return (
    <Transform {...transform}>
      <ShadedPath
        d="M40 0C20-30-10-34-30-30C-40-74-90-80-112-62C-130-126-220-120-224-64C-280-70-290-6-240 4Z"
        fill={PALETTE.snow}
        lightOffset={[-4, -12]}
        shadeOpacity={0.12}
      />
      <PolkaDots points="-60,-104 -150,-150 -256,-124 -306,-66" radius={13} />
      <PolkaDots points="-14,-66 -108,-128 -208,-160 -296,-150 -334,-104" radius={7} />
    </Transform>
  );
}
