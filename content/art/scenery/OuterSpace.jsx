import { Glow } from '../shared/Glow.jsx';
import { GradientPath } from '../shared/GradientPath.jsx';
import { Transform } from '../shared/Transform.jsx';
import { Sky } from './Sky.jsx';
import { StarField } from './StarField.jsx';

/** A starry sky with nebulae and a comet, from y = 0 to `height`. */
export function OuterSpace({ height = 900 }) {
  return (
    <>
      <Sky colors={['#150B45', '#2B1878', '#5230A8']} horizonY={height} />
      <Glow x={220} y={height * 0.6} radius={520} radiusY={340} color="#E85CC4" opacity={0.4} />
      <Glow x={960} y={height * 0.3} radius={480} radiusY={340} color="#38A8F0" opacity={0.4} />
      <StarField area={[0, 0, 1200, height]} count={130} />
      <Transform x={560} y={height * 0.24} rotation={62}>
        <GradientPath d="M-11 0L0-220L11 0Z" colors={['#8FD8FF00', '#DDF2FF']} />
        <Glow radius={44} color="#FFFFFF" />
        <circle r={11} fill="#FFFFFF" />
      </Transform>
    </>
  );
}
