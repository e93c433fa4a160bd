import { ShadedPath } from './ShadedPath.jsx';
import { Transform } from './Transform.jsx';

/** A shaded ellipse centered on (x, y). Children are markings relative to its center. */
export function ShadedOval({ rx, ry = rx, fill, shadeOpacity, children, ...transform }) {
  const offset = -Math.min(rx, ry) * 0.16;
  return (
    <Transform {...transform}>
      <ShadedPath
        d={`M${-rx} 0A${rx} ${ry} 0 1 0 ${rx} 0A${rx} ${ry} 0 1 0 ${-rx} 0Z`}
        fill={fill}
        lightOffset={[offset * 0.7, offset]}
        shadeOpacity={shadeOpacity}
      >
        {children}
      </ShadedPath>
    </Transform>
  );
}
