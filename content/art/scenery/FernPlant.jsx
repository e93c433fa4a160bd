import { darkenColor, lightenColor } from '../shared/mixColors.js';
import { StrokedPath } from '../shared/StrokedPath.jsx';
import { Transform } from '../shared/Transform.jsx';

const LEAFLET_COUNT = 11;

function Frond({ color, ...transform }) {
  return (
    <Transform {...transform}>
      <StrokedPath d="M0 0Q0-150 70-240" color={color} width={5} />
      {Array.from({ length: LEAFLET_COUNT }, (_, index) => {
        // The position is the stem's quadratic curve evaluated at `progress`.
        const progress = (index + 2) / (LEAFLET_COUNT + 1);
        return (
          <Transform
            key={index}
            x={70 * progress ** 2}
            y={-300 * progress + 60 * progress ** 2}
            rotation={progress * 38}
            scale={1.2 - progress * 0.85}
          >
            <path d="M0 0Q-34 8-54-18Q-20-26 0 0Q20-26 54-18Q34 8 0 0Z" fill={color} />
          </Transform>
        );
      })}
    </Transform>
  );
}

/** Origin at bottom center; 400 units wide and 250 high. */
export function FernPlant({ color = '#22996E', ...transform }) {
  return (
    <Transform {...transform}>
      <Frond rotation={-8} color={darkenColor(color, 0.14)} />
      <Frond rotation={-14} scale={0.92} isMirrored color={color} />
      <Frond rotation={24} scale={0.88} color={color} />
      <Frond rotation={-46} scale={0.72} isMirrored color={lightenColor(color, 0.12)} />
      <Frond rotation={54} scale={0.66} color={lightenColor(color, 0.12)} />
    </Transform>
  );
}
