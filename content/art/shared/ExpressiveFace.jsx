import { EXPRESSIONS } from '../characters/face/expressions.js';
import { Face } from '../characters/face/Face.jsx';
import { resolveEntry } from '../characters/resolveEntry.js';
import { createSpecies } from '../characters/species/createSpecies.js';
import { Transform } from './Transform.jsx';

const NOSELESS_SPECIES = createSpecies({
  colors: {},
  face: { eyeX: 48, eyeY: 0, eyeScale: 1.15, mouthY: 30, cheekY: 34, hasMuzzle: false },
});

/** A Character `expression` for an object; 195 units wide, with its origin between the eyes. */
export function ExpressiveFace({ expression, gaze, ...transform }) {
  return (
    <Transform {...transform}>
      <Face
        species={NOSELESS_SPECIES}
        expression={resolveEntry(EXPRESSIONS, expression, 'expression')}
        gaze={gaze}
      />
    </Transform>
  );
}
