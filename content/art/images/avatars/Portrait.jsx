import { Head, HeadBack } from '../../characters/body/Head.jsx';
import { EXPRESSIONS } from '../../characters/face/expressions.js';
import { Face } from '../../characters/face/Face.jsx';
import { Canvas } from '../../shared/Canvas.jsx';
import { Transform } from '../../shared/Transform.jsx';

const PORTRAIT_SIZE = 256;
const CIRCLE_RADIUS = 124;

export function Portrait({ species }) {
  const { y, radius } = species.headBounds;
  const scale = CIRCLE_RADIUS / radius;
  return (
    <Canvas width={PORTRAIT_SIZE} height={PORTRAIT_SIZE}>
      <Transform x={PORTRAIT_SIZE / 2} y={PORTRAIT_SIZE / 2 - y * scale} scale={scale}>
        {species.behindPortrait}
        <HeadBack species={species} />
        <Head species={species} />
        <Face species={species} expression={EXPRESSIONS.happy} />
      </Transform>
    </Canvas>
  );
}
