import { Clip } from '../characters/parts/Clip.jsx';
import { GradientPath } from '../shared/GradientPath.jsx';
import { Scatter } from '../shared/Scatter.jsx';
import { StrokedPath } from '../shared/StrokedPath.jsx';

/** Rippled water that fills `area` ([left, top, width, height]), clipped to `outline` if given. */
export function Water({
  area,
  outline,
  colors = ['#9BE8F2', '#38A8F0'],
  rippleColor = '#FFFFFF',
  seed = 1,
}) {
  const [left, top, width, height] = area;
  const shape = outline ?? `M${left} ${top}h${width}v${height}h${-width}Z`;
  return (
    <g>
      <StrokedPath d={shape} color={rippleColor} width={10} opacity={0.5} />
      <GradientPath d={shape} colors={colors} />
      <Clip d={shape}>
        <Scatter
          area={area}
          count={Math.ceil((width * height) / 11000)}
          seed={seed}
          scaleRange={[0.5, 1.1]}
          opacity={0.5}
        >
          {(index) => (
            <StrokedPath
              d={index % 2 ? 'M-36 0H18M32 0H42' : 'M-30 0Q-15 9 0 0Q15 9 30 0'}
              color={rippleColor}
              width={5}
            />
          )}
        </Scatter>
      </Clip>
    </g>
  );
}
