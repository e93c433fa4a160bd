// Hand coordinates: the origin is the center of the paw, the fingers point up, the thumb is left.
import { StrokedPath } from '../../shared/StrokedPath.jsx';
import { Symmetric } from '../../shared/Symmetric.jsx';
import { addPoints, rotatePoint, sampleCurve } from '../geometry.js';
import { CREAM, SHADE } from '../palette.js';
import { Crease } from '../parts/Crease.jsx';
import { Oval } from '../parts/Oval.jsx';
import { Tube } from '../parts/Tube.jsx';

const SPREAD_FINGERS = ['M-6 4L-21-4', 'M6 0L18-15', 'M0 0L4-22', 'M-4 0L-11-20'];
const FLIGHT_FEATHERS = [
  { t: 0.25, angle: 42, length: 30 },
  { t: 0.42, angle: 38, length: 42 },
  { t: 0.62, angle: 24, length: 46 },
  { t: 0.85, angle: 0, length: 36 },
];

function Digit({ d, color, width }) {
  return (
    <g>
      <StrokedPath d={d} color={color} width={width} />
      <StrokedPath d={d} color={SHADE} width={width} />
      <StrokedPath d={d} color={color} width={width - 3.5} />
    </g>
  );
}

function PawDigits({ colors, gesture }) {
  return (
    <g>
      {gesture === 'point' && <Digit d="M-7-8L-8-32" color={colors.paw} width={17} />}
      {gesture === 'spread' &&
        SPREAD_FINGERS.map((d) => <Digit key={d} d={d} color={colors.paw} width={18} />)}
      {gesture === 'open' && <Digit d="M-8 8L-20 2" color={colors.paw} width={17} />}
    </g>
  );
}

function PawPalm({ colors, gesture }) {
  if (gesture !== 'open') {
    return <Crease d="M-6-17V-10M6-17V-10" />;
  }
  return (
    <g fill={colors.pad}>
      <Oval y={4} rx={8.5} ry={7} />
      <Oval y={-10} rx={3.8} />
      <Symmetric>
        <Oval x={9.5} y={-6} rx={3.5} />
      </Symmetric>
    </g>
  );
}

/** Flight feathers along the trailing edge of the arm through `points`, in character coordinates. */
function Feathers({ points, side, color }) {
  return FLIGHT_FEATHERS.map(({ t, angle, length }) => {
    const { point, heading } = sampleCurve(points, t);
    const tip = addPoints(point, rotatePoint([length, 0], heading + side * angle));
    return <Tube key={t} points={[point, tip]} radii={[12, 14, 10]} color={color} />;
  });
}

function FrogDigits({ colors, gesture }) {
  const middleFinger = gesture === 'point' ? 'M0 0V-32' : 'M0 0V-20';
  return ['M0 0L-17-10', 'M0 0L17-10', middleFinger].map((d) => (
    <Digit key={d} d={d} color={colors.paw} width={16} />
  ));
}

function HoofCleft() {
  return <Crease d="M0-15V-4" />;
}

function Nails() {
  return (
    <g fill={CREAM}>
      <Oval y={-15} rx={5.5} />
      <Symmetric>
        <Oval x={12} y={-10} rx={5} />
      </Symmetric>
    </g>
  );
}

/** `Feathers` and `Digits` are drawn under the arm and `Palm` over it. */
export const ARM_TYPES = {
  paw: { radii: [17, 18.5, 20.5], Digits: PawDigits, Palm: PawPalm },
  wing: { radii: [15, 20, 13], Feathers },
  flipper: { radii: [16, 22, 12] },
  frog: { radii: [15, 13, 15], Digits: FrogDigits },
  hoof: { radii: [17, 16, 17], Palm: HoofCleft },
  stump: { radii: [18, 21, 23], Palm: Nails },
};
