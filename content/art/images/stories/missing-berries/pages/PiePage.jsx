import { Blueberry } from '../../../../props/Blueberry.jsx';
import { Bunting } from '../../../../scenery/Bunting.jsx';
import { Bush } from '../../../../scenery/Bush.jsx';
import { Canopy } from '../../../../scenery/Canopy.jsx';
import { Cottage } from '../../../../scenery/Cottage.jsx';
import { Hill } from '../../../../scenery/Hill.jsx';
import { Sky } from '../../../../scenery/Sky.jsx';
import { Sun } from '../../../../scenery/Sun.jsx';
import { TreeLine } from '../../../../scenery/TreeLine.jsx';
import { Gloss } from '../../../../shared/Gloss.jsx';
import { Basket, Pie, Table } from '../baking.jsx';
import { BlueWing, Olive } from '../cast/Olive.jsx';
import { Poppy } from '../cast/Poppy.jsx';
import { Ziggy } from '../cast/Ziggy.jsx';
import { KitchenBee } from '../kitchen/Room.jsx';
import { PALETTE } from '../palette.js';
import { createStainedSpecies } from '../stains.jsx';

const PRESENTING_POSE = { base: 'cheer', leftHand: { y: -236 }, rightHand: { y: -236 } };
const GIGGLING_POSE = { headTilt: -8, leftHand: { x: -70, y: -146, layer: 'back' } };

function BerryGarden() {
  return (
    <>
      <Sky colors={['#FF9E9E', '#FFCF94', '#FFF3BD']} height={900} horizonY={480} />
      <Sun x={380} y={300} hasRays={false} color="#FFF6C4" />
      <TreeLine y={470} color="#D9B58A" />
      <Hill ridge={[440, 470, 480, 440, 400]} color="#A8D470" />
      <Cottage x={1060} y={430} scale={0.8} color={PALETTE.wall} roofColor={PALETTE.red} />
      {[40, 400, 800, 1170].map((x) => (
        <Bush
          key={x}
          x={x}
          y={600}
          scale={1.35}
          color="#4FAF6B"
          berryColor={PALETTE.juice}
          seed={x}
        />
      ))}
      <Bunting
        start={[0, 50]}
        end={[1200, 30]}
        sag={40}
        count={13}
        colors={[PALETTE.juice, PALETTE.cream, PALETTE.red]}
      />
      <Canopy x={-60} y={-30} scale={0.85} color="#3F9460" />
    </>
  );
}

export function PiePage() {
  return (
    <>
      <BerryGarden />
      <Poppy
        x={575}
        y={700}
        scale={1.3}
        pose={PRESENTING_POSE}
        expression="joy"
        species={createStainedSpecies('panda')}
      />
      <Ziggy
        x={235}
        y={752}
        scale={1.1}
        pose={{ base: 'hold', headTilt: -10 }}
        expression="laugh"
      />
      <BlueWing x={990} y={590} scale={0.7} rotation={-6} isMirrored />
      <Olive
        x={940}
        y={735}
        scale={1.1}
        pose={GIGGLING_POSE}
        expression="joy"
        species={createStainedSpecies('owl')}
        isMirrored
      />
      <Table x={600} y={760} scale={1.1} />
      <Pie x={540} y={758} scale={1.3} isBaked />
      <Gloss d="M430 620q-18-20 0-40t0-40M716 620q18-20 0-40t0-40" width={11} opacity={0.75} />
      <Basket x={860} y={792} scale={0.8} isFull />
      <Blueberry x={290} y={790} scale={0.7} />
      <Blueberry x={335} y={815} scale={0.7} />
      <KitchenBee x={800} y={230} expression="joy" isMirrored />
      <Bush x={20} y={930} scale={1.2} color="#2E7D57" berryColor={PALETTE.juice} />
      <Bush x={1190} y={930} scale={1.2} color="#2E7D57" berryColor={PALETTE.juice} />
    </>
  );
}
