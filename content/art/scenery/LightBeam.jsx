import { GradientPath } from '../shared/GradientPath.jsx';
import { Transform } from '../shared/Transform.jsx';

/** A cone of light that points down from the origin and is `width` units wide at `length`. */
export function LightBeam({
  color = '#FFF3C0',
  length = 900,
  width = 400,
  opacity = 0.6,
  ...transform
}) {
  return (
    <Transform {...transform}>
      <GradientPath
        d={`M-16 0H16L${width / 2} ${length}H${-width / 2}Z`}
        colors={[color, `${color}66`, `${color}00`]}
        fillOpacity={opacity}
      />
    </Transform>
  );
}
