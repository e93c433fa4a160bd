import { ShadedPath } from '../../shared/ShadedPath.jsx';
import { Transform } from '../../shared/Transform.jsx';
import { createLobedPath } from '../geometry.js';
import { WHITE } from '../palette.js';

const POMPOM_PATH = createLobedPath({ radiusX: 25, lobeCount: 8, lobeHeight: 7, roundness: 0.7 });

/** A fluffy ball of radius 32, centered on the origin. */
export function Pompom({ color = WHITE, ...transform }) {
  return (
    <Transform {...transform}>
      <ShadedPath d={POMPOM_PATH} fill={color} lightOffset={[-5, -7]} />
    </Transform>
  );
}
