import { Head, HeadBack } from '../../characters/body/Head.jsx';
import { EXPRESSIONS } from '../../characters/face/expressions.js';
import { Face } from '../../characters/face/Face.jsx';
import { SPECIES } from '../../characters/species/index.js';
import { Toothbrush } from '../../props/Toothbrush.jsx';
import { Transform } from '../../shared/Transform.jsx';

/** The fox's grinning head above a toothbrush. It fits a circle of radius 200 around the origin. */
export function FoxEmblem(transform) {
  return (
    <Transform {...transform}>
      <HeadBack species={SPECIES.fox} />
      <Head species={SPECIES.fox} />
      <Face species={SPECIES.fox} expression={EXPRESSIONS.grin} />
      <Toothbrush x={-118} y={142} rotation={90} scale={1.4} isMirrored />
    </Transform>
  );
}
