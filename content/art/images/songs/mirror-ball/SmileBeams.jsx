import { getHeading } from '../../../characters/geometry.js';
import { LightBeam } from '../../../scenery/LightBeam.jsx';
import { Transform } from '../../../shared/Transform.jsx';
import { LIGHT_COLORS, LightSpot } from './DiscoBathroom.jsx';

const SPOTS = [
  [340, -400],
  [500, -400],
  [430, -240],
  [660, -290],
  [680, -140],
];

/** Beams from the origin to spots of light on the wall. */
export function SmileBeams(transform) {
  return (
    <Transform {...transform}>
      {SPOTS.map(([x, y], index) => (
        <g key={index}>
          <LightBeam
            rotation={getHeading([0, 0], [x, y]) - 90}
            length={Math.hypot(x, y) * 1.25}
            width={110}
            color={LIGHT_COLORS[index]}
            opacity={1}
          />
          <LightSpot x={x} y={y} scale={2.8} colorIndex={index} />
        </g>
      ))}
    </Transform>
  );
}
