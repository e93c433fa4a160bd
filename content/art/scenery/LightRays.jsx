import { GradientPath } from '../shared/GradientPath.jsx';
import { Transform } from '../shared/Transform.jsx';

const RAYS = [
  { angle: -26, spread: 0.05 },
  { angle: -13, spread: 0.03 },
  { angle: 0, spread: 0.07 },
  { angle: 14, spread: 0.035 },
  { angle: 26, spread: 0.055 },
];

/** A fan of beams that points down from the origin and fades out at `length`. */
export function LightRays({ color = '#FFFBE0', length = 900, opacity = 0.4, ...transform }) {
  return (
    <Transform {...transform}>
      {RAYS.map(({ angle, spread }) => (
        <Transform key={angle} rotation={angle}>
          <GradientPath
            d={`M-4 0H4L${length * spread} ${length}H${-length * spread}Z`}
            colors={[color, `${color}99`, `${color}00`]}
            opacity={opacity}
          />
        </Transform>
      ))}
    </Transform>
  );
}
