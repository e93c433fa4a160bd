import { Transform } from '../shared/Transform.jsx';
import { Figure } from './body/Figure.jsx';
import { GroundShadow } from './body/GroundShadow.jsx';
import { WornCosmetic } from './cosmetics/WornCosmetic.jsx';
import { EXPRESSIONS } from './face/expressions.js';
import { Face } from './face/Face.jsx';
import { FacePlane } from './face/FacePlane.jsx';
import { FoamyToothbrush } from './parts/FoamyToothbrush.jsx';
import { resolvePose } from './poses/resolvePose.js';
import { resolveEntry } from './resolveEntry.js';
import { SPECIES } from './species/index.js';

/** One of the 20 animals, about 400 units tall, with its origin between the feet. See docs/art.md. */
export function Character({
  species: speciesInput,
  pose: poseInput = 'stand',
  expression: expressionInput = 'happy',
  gaze,
  headTilt,
  headTurn,
  trunk,
  hat,
  glasses,
  neck,
  heldLeft,
  heldRight,
  hasShadow = true,
  ...transform
}) {
  const species = resolveEntry(SPECIES, speciesInput, 'species');
  const expression = resolveEntry(EXPRESSIONS, expressionInput, 'expression');
  const basePose = resolvePose(poseInput);
  const turn = headTurn ?? basePose.headTurn;
  const pose = { ...basePose, headTilt: headTilt ?? basePose.headTilt, headTurn: turn };
  return (
    <Transform {...transform}>
      {hasShadow && <GroundShadow radius={pose.shadowRadius} />}
      <Figure
        species={species}
        pose={pose}
        earDroop={expression.earDroop}
        neckwear={<WornCosmetic species={species} slot="neck" cosmetic={neck} />}
        heldLeft={heldLeft}
        heldRight={
          heldRight ?? (pose.hasToothbrush && <FoamyToothbrush species={species} pose={pose} />)
        }
      >
        <Face species={species} expression={expression} gaze={gaze} turn={turn} trunk={trunk} />
        <FacePlane turn={turn}>
          <WornCosmetic species={species} slot="glasses" cosmetic={glasses} />
        </FacePlane>
        <Transform x={turn * 4}>
          <WornCosmetic species={species} slot="hat" cosmetic={hat} />
        </Transform>
      </Figure>
    </Transform>
  );
}
