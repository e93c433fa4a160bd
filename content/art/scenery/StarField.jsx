import { Scatter } from '../shared/Scatter.jsx';
import { Sparkle } from '../shared/Sparkle.jsx';

export function StarField({ area = [0, 0, 1200, 480], count = 70, seed = 3, color = '#FFF6D9' }) {
  return (
    <Scatter area={area} count={count} seed={seed} scaleRange={[0.5, 1.25]}>
      {(index) =>
        index % 5 === 0 ? (
          <Sparkle color={color} />
        ) : (
          <circle r={3} fill={color} fillOpacity={index % 2 ? 0.85 : 0.5} />
        )
      }
    </Scatter>
  );
}
