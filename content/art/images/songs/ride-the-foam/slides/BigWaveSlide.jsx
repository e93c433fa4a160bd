import { FoamTrail } from '../../../../props/FoamTrail.jsx';
import { Sun } from '../../../../scenery/Sun.jsx';
import { Sunburst } from '../../../../scenery/Sunburst.jsx';
import { Bay, CurlingWave, Islet } from '../Bay.jsx';
import { SurfingMaple } from '../cast.jsx';

export function BigWaveSlide() {
  return (
    <>
      <Bay horizonY={640} skyColors={['#FF9A62', '#FFD36E', '#FFF3C2']}>
        <Sunburst x={1060} y={330} opacity={0.25} />
        <Sun x={1060} y={330} color="#FFFBD6" hasRays={false} />
        <Islet x={1080} y={640} />
      </Bay>
      <CurlingWave />
      <FoamTrail d="M150 610Q260 740 560 756T960 790" width={58} />
      <SurfingMaple x={570} y={675} scale={1.22} rotation={7} />
    </>
  );
}
