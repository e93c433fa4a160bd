import { ShadedPath } from '../../shared/ShadedPath.jsx';
import { createEllipsePath } from '../geometry.js';
import { LIGHT_PINK } from '../palette.js';

/** The right ear, pointing up from its base at the origin. Children are markings. */
export function Ear({ path, innerPath, color, innerColor = LIGHT_PINK, children }) {
  return (
    <ShadedPath d={path} fill={color} lightOffset={[-7, -3]}>
      <path d={innerPath} fill={innerColor} />
      {children}
    </ShadedPath>
  );
}

export function RoundEar({ radius, ...colors }) {
  return (
    <Ear
      path={createEllipsePath(0, -radius * 0.5, radius)}
      innerPath={createEllipsePath(0, -radius * 0.42, radius * 0.62)}
      {...colors}
    />
  );
}
