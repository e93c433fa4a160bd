import { Scatter } from '../shared/Scatter.jsx';
import { Flower } from './Flower.jsx';

const KINDS = ['daisy', 'tulip', 'lupine', 'daisy', 'tulip'];
const DEFAULT_COLORS = ['#FFFFFF', '#FF6B9D', '#A879F7', '#FFB3CE', '#FFC933'];

/** Mixed flowers inside `area` ([left, top, width, height]). Other props go to Scatter. */
export function FlowerPatch({ colors = DEFAULT_COLORS, stemColor, count = 7, ...scatter }) {
  return (
    <Scatter count={count} maxRotation={12} scaleRange={[0.6, 0.95]} {...scatter}>
      {(index) => (
        <Flower
          kind={KINDS[index % KINDS.length]}
          color={colors[index % colors.length]}
          stemColor={stemColor}
        />
      )}
    </Scatter>
  );
}
