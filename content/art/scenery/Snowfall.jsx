import { RadialRepeat } from '../shared/RadialRepeat.jsx';
import { Scatter } from '../shared/Scatter.jsx';
import { StrokedPath } from '../shared/StrokedPath.jsx';

export function Snowfall({ area = [0, 0, 1200, 900], count = 80, color = '#FFFFFF', seed = 5 }) {
  return (
    <Scatter
      area={area}
      count={count}
      seed={seed}
      scaleRange={[0.45, 1.2]}
      maxRotation={30}
      opacity={0.9}
    >
      {(index) =>
        index % 7 === 0 ? (
          <RadialRepeat count={6}>
            <StrokedPath d="M0 0V-19M-5-16L0-11L5-16" color={color} width={3} />
          </RadialRepeat>
        ) : (
          <circle r={6} fill={color} />
        )
      }
    </Scatter>
  );
}
