import { StrokedPath } from '../../shared/StrokedPath.jsx';
import { Transform } from '../../shared/Transform.jsx';
import { CREASE, INK, WATER, WHITE } from '../palette.js';
import { Clip } from '../parts/Clip.jsx';
import { Oval } from '../parts/Oval.jsx';

// Paths describe the right eye. `lid` is a left-to-right edge above which the eyeball is hidden.
const EYE_SHAPES = {
  open: {},
  teary: { hasTear: true },
  wide: { hasSclera: true, scale: 1.08, pupilScale: 0.86 },
  averted: { hasSclera: true, pupilScale: 0.95 },
  heavy: { lid: 'M-17-4Q2-9 20 1', pupilScale: 0.92 },
  narrowed: { lid: 'M-19-4L18-16' },
  blink: { line: 'M-16 3Q0 10 16 3' },
  closed: { line: 'M-17 1Q0 19 17 1' },
  arched: { line: 'M-16 7C-12-12 12-12 16 7' },
  squeezed: { line: 'M14-11L-13 2L15 11' },
};

function Pupil() {
  return (
    <g>
      <Oval rx={16} ry={19.5} fill={INK} />
      <path d="M-11 8Q0 15 11 8Q8 16.5 0 16.5Q-8 16.5-11 8Z" fill="#7550B8" />
      <Oval x={-5} y={-7.5} rx={6.4} fill={WHITE} />
      <Oval x={6.5} y={5} rx={2.9} fill={WHITE} />
    </g>
  );
}

function Eyeball({ gaze, hasSclera, hasTear, scale, pupilScale = 1.08 }) {
  return (
    <Transform scale={scale}>
      {hasSclera && <Oval rx={21} ry={23.5} fill={WHITE} stroke={CREASE} strokeWidth={1.5} />}
      <Transform x={gaze[0] * 6} y={gaze[1] * 5} scale={pupilScale}>
        <Pupil />
      </Transform>
      {hasTear && <StrokedPath d="M-13 19Q0 26 13 19" color={WATER} width={6} />}
    </Transform>
  );
}

/** One eye around the origin. The left eye mirrors its lids, but not its gaze or catchlights. */
export function Eye({ shapeName, isLeft, gaze, face }) {
  const { line, lid, ...eyeballProps } = EYE_SHAPES[shapeName];
  const eyeball = (
    <Transform isMirrored={isLeft}>
      <Eyeball gaze={gaze} hasSclera={face.hasSclera} {...eyeballProps} />
    </Transform>
  );
  const edge = line ?? lid;
  return (
    <Transform isMirrored={isLeft}>
      {lid && <Clip d={`${lid}H30V40H-30V0Z`}>{eyeball}</Clip>}
      {edge ? (
        <StrokedPath d={edge} color={line ? face.closedEyeColor : INK} width={line ? 7 : 5} />
      ) : (
        eyeball
      )}
    </Transform>
  );
}
