import { COLORS } from './propColors.js';
import { StrokedPath } from './StrokedPath.jsx';
import { Symmetric } from './Symmetric.jsx';
import { Transform } from './Transform.jsx';

function InkLine({ d }) {
  return <StrokedPath d={d} color={COLORS.ink} width={3.6} />;
}

const OPEN_EYE = (
  <g>
    <ellipse rx="6.6" ry="8" fill={COLORS.ink} />
    <circle cx="2" cy="-3" r="2.7" fill="white" />
    <circle cx="-2.2" cy="3.2" r="1.3" fill="white" opacity="0.8" />
  </g>
);
const SMILING_EYE = <InkLine d="M-7 3Q0-8 7 3" />;
const CLOSED_EYE = <InkLine d="M-7 0Q0 8 7 0" />;

const SMILE = <InkLine d="M-7 9Q0 17 7 9" />;
const FROWN = <InkLine d="M-7 16Q0 8 7 16" />;
const ROUND_MOUTH = <ellipse cy="15" rx="5" ry="6.5" fill={COLORS.ink} />;
const OPEN_MOUTH = (
  <g>
    <path d="M-8 7Q0 9 8 7Q11 7 10 11C8 25-8 25-10 11Q-11 7-8 7Z" fill={COLORS.ink} />
    <path d="M-6 18Q0 12 6 18Q0 24-6 18Z" fill={COLORS.pink} />
  </g>
);

const EXPRESSIONS = {
  happy: { eye: OPEN_EYE, mouth: SMILE },
  grin: { eye: OPEN_EYE, mouth: OPEN_MOUTH },
  joy: { eye: SMILING_EYE, mouth: OPEN_MOUTH },
  wink: { eye: OPEN_EYE, rightEye: SMILING_EYE, mouth: OPEN_MOUTH },
  asleep: { eye: CLOSED_EYE, mouth: SMILE },
  surprised: { eye: OPEN_EYE, mouth: ROUND_MOUTH },
  grumpy: { eye: OPEN_EYE, mouth: FROWN, brows: <InkLine d="M-28-14L-11-8M28-14L11-8" /> },
  sad: { eye: OPEN_EYE, mouth: FROWN, brows: <InkLine d="M-27-11L-14-16M27-11L14-16" /> },
};

/**
 * The face of an object, 76 units wide, with its origin between the eyes. `expression` is a key of
 * EXPRESSIONS; without it nothing is drawn.
 */
export function PropFace({ expression, cheekColor = '#FF8FB1', ...transform }) {
  if (!expression) {
    return null;
  }
  const { eye, rightEye = eye, mouth, brows } = EXPRESSIONS[expression];
  return (
    <Transform {...transform}>
      <Symmetric>
        <ellipse cx="30" cy="12" rx="8" ry="5.2" fill={cheekColor} opacity="0.9" />
      </Symmetric>
      <Transform x={-19}>{eye}</Transform>
      <Transform x={19}>{rightEye}</Transform>
      {mouth}
      {brows}
    </Transform>
  );
}
