import { Transform } from '../shared/Transform.jsx';
import { Figure } from './body/Figure.jsx';
import { GroundShadow } from './body/GroundShadow.jsx';
import { WornCosmetic } from './cosmetics/WornCosmetic.jsx';
import { EXPRESSIONS } from './face/expressions.js';
import { Face } from './face/Face.jsx';
import { FacePlane } from './face/FacePlane.jsx';
import { getEntry } from './getEntry.js';
import { FoamyToothbrush } from './parts/FoamyToothbrush.jsx';
import { resolvePose } from './poses/resolvePose.js';
import { SPECIES } from './species/index.js';

/** One of the 20 animals, about 400 units tall, with its origin between the feet. See docs/art.md. */
export function Character({
  species: speciesId,
  pose: poseInput = 'stand',
  expression: expressionName = 'happy',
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
  const species = getEntry(SPECIES, speciesId, 'species');
  const expression = getEntry(EXPRESSIONS, expressionName, 'expression');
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
