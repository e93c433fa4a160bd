import { INK } from '../palette.js';

export function GroundShadow({ radius }) {
  return <ellipse cy="-1" rx={radius} ry="16" fill={INK} opacity="0.17" />;
}
