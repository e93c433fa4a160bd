import { PolkaDots } from '../shared/PolkaDots.jsx';
import { COLORS } from '../shared/propColors.js';
import { Symmetric } from '../shared/Symmetric.jsx';
import { Transform } from '../shared/Transform.jsx';

const PETALS = [
  { rotation: 72, color: '#F2508C' },
  { rotation: 38, color: '#FF7FAC' },
  { rotation: 0, color: '#FFA9C8' },
];

/** A flower seen from the side, 130 units wide and 70 tall. */
export function WaterLily(transform) {
  return (
    <Transform {...transform}>
      {PETALS.map(({ rotation, color }) => (
        <Symmetric key={rotation}>
          <path
            d="M0 0C-28-12-24-48 0-68C24-48 28-12 0 0Z"
            transform={`rotate(${rotation})`}
            fill={color}
          />
        </Symmetric>
      ))}
      <PolkaDots points="-10,-12 0,-17 10,-12 0,-7" radius={7} color={COLORS.lemon} />
    </Transform>
  );
}
