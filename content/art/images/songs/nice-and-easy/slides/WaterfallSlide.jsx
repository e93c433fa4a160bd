import { CongaDrum } from '../../../../props/CongaDrum.jsx';
import { FoamTrail } from '../../../../props/FoamTrail.jsx';
import { MusicNote } from '../../../../props/MusicNote.jsx';
import { Sky } from '../../../../scenery/Sky.jsx';
import { Sun } from '../../../../scenery/Sun.jsx';
import { Water } from '../../../../scenery/Water.jsx';
import { COLORS } from '../../../../shared/propColors.js';
import { Transform } from '../../../../shared/Transform.jsx';
import { Clover, Moss } from '../cast.jsx';
import { BambooRaft, GoldenWaterfall, Thicket } from '../Jungle.jsx';

export function WaterfallSlide() {
  return (
    <>
      <Sky colors={['#FF8F7A', '#FFD98A']} horizonY={200} />
      <Sun x={600} y={90} hasRays={false} color="#FFFBE0" />
      <GoldenWaterfall />
      <Water area={[0, 590, 1200, 310]} colors={['#FFE08A', '#5CCFC0', '#1A93B5']} />
      <FoamTrail d="M370 584H840" width={76} shadeColor="#FFE9B0" />
      <Transform x={600} y={730} rotation={2}>
        <BambooRaft scale={1.15} />
        <Clover
          x={-245}
          y={6}
          scale={1.1}
          expression="sing"
          pose={{ base: 'dance', rightHand: { x: 140, y: -200 } }}
        />
        <CongaDrum x={-10} y={24} color={COLORS.pine} scale={0.95} />
        <CongaDrum x={116} y={14} scale={1.05} />
        <Moss
          x={310}
          y={6}
          scale={1.1}
          expression="joy"
          pose={{
            base: 'dance',
            lean: -7,
            leftHand: { x: -160, y: -152, bend: -12, gesture: 'spread' },
          }}
        />
      </Transform>
      <MusicNote x={570} y={350} color={COLORS.crimson} rotation={-12} isBeamed />
      <MusicNote x={680} y={250} color={COLORS.pine} rotation={12} scale={0.8} />
      <Thicket x={20} y={930} rotation={14} scale={0.7} />
      <Thicket x={1190} rotation={-135} scale={0.7} />
      <Thicket x={10} rotation={135} scale={0.6} flowerColor={COLORS.gold} />
    </>
  );
}
