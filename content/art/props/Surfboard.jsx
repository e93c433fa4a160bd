import { COLORS } from '../shared/propColors.js';
import { ShadedPath } from '../shared/ShadedPath.jsx';
import { StrokedPath } from '../shared/StrokedPath.jsx';
import { Transform } from '../shared/Transform.jsx';

/** Upright; 120 units wide and 420 tall. */
export function Surfboard({ color, stripeColor = COLORS.cream, ...transform }) {
  return (
    <Transform {...transform}>
      <ShadedPath
        d="M-36 0C-76-150-66-340 0-420C66-340 76-150 36 0Z"
        fill={color}
        lightOffset={[-12, 0]}
      >
        <StrokedPath d="M0 0V-420" color={stripeColor} width={9} />
        <StrokedPath
          d="M-70-250L0-296L70-250M-70-214L0-260L70-214"
          color={stripeColor}
          width={16}
        />
      </ShadedPath>
    </Transform>
  );
}
