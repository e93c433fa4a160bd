import { Clip } from '../../../characters/parts/Clip.jsx';
import { BirchTree } from '../../../scenery/BirchTree.jsx';
import { Cattails } from '../../../scenery/Cattails.jsx';
import { Cloud } from '../../../scenery/Cloud.jsx';
import { Grass } from '../../../scenery/Grass.jsx';
import { Hill } from '../../../scenery/Hill.jsx';
import { buildRidgePath } from '../../../scenery/outlines.js';
import { Sky } from '../../../scenery/Sky.jsx';
import { Sun } from '../../../scenery/Sun.jsx';
import { TreeLine } from '../../../scenery/TreeLine.jsx';
import { Water } from '../../../scenery/Water.jsx';
import { GridRepeat } from '../../../shared/GridRepeat.jsx';
import { SKIES } from './palette.js';

/** A river from `riverY` down to the near bank's `ridge`. `children` are in or beyond the water. */
export function Riverbank({ sky, riverY, ridge, sunX, children }) {
  const grassY = Math.max(...ridge) + 10;
  return (
    <g>
      <Sky colors={SKIES[sky]} horizonY={riverY - 60} />
      <Sun x={sunX} y={130} scale={0.75} hasRays={false} />
      <Cloud x={560} y={130} scale={0.8} variant={1} />
      <Cloud x={1090} y={220} scale={0.7} />
      <Hill
        ridge={[-170, -220, -140, -200, -150].map((offset) => riverY + offset)}
        color="#A9E2D2"
      />
      <TreeLine y={riverY - 50} scale={0.75} color="#6CC8A8" />
      <Hill ridge={[riverY - 60, riverY - 45, riverY - 66]} color="#93E27F" />
      <GridRepeat x={70} y={riverY - 22} columnCount={4} step={[355, 0]}>
        {(index) => <BirchTree scale={index % 2 ? 0.46 : 0.36} seed={index} />}
      </GridRepeat>
      <Water area={[0, riverY, 1200, 900 - riverY]} colors={['#8FE6F0', '#1F96E6']} />
      {children}
      <Hill ridge={ridge} color="#8FDE6E" bottomColor="#45BA72" />
      <Clip d={`${buildRidgePath(ridge, 1200)}V900H0Z`}>
        <Grass area={[0, grassY - 200, 1200, 320]} count={34} />
      </Clip>
    </g>
  );
}

export function CornerReeds() {
  return (
    <g>
      <Cattails x={30} y={950} scale={1.1} color="#17866B" />
      <Cattails x={1180} y={960} color="#17866B" isMirrored />
    </g>
  );
}
