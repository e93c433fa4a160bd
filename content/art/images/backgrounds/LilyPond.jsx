import { Dragonfly } from '../../props/Dragonfly.jsx';
import { Goldfish } from '../../props/Goldfish.jsx';
import { PaperBoat } from '../../props/PaperBoat.jsx';
import { Snail } from '../../props/Snail.jsx';
import { BirchTree } from '../../scenery/BirchTree.jsx';
import { Bush } from '../../scenery/Bush.jsx';
import { Cattails } from '../../scenery/Cattails.jsx';
import { Cloud } from '../../scenery/Cloud.jsx';
import { Cottage } from '../../scenery/Cottage.jsx';
import { DistantBirds } from '../../scenery/DistantBirds.jsx';
import { Foliage } from '../../scenery/Foliage.jsx';
import { Footbridge } from '../../scenery/Footbridge.jsx';
import { Hill } from '../../scenery/Hill.jsx';
import { Leaf } from '../../scenery/Leaf.jsx';
import { LilyPad } from '../../scenery/LilyPad.jsx';
import { OakTree } from '../../scenery/OakTree.jsx';
import { Ripples } from '../../scenery/Ripples.jsx';
import { Rock } from '../../scenery/Rock.jsx';
import { Sky } from '../../scenery/Sky.jsx';
import { Sun } from '../../scenery/Sun.jsx';
import { TreeLine } from '../../scenery/TreeLine.jsx';
import { Water } from '../../scenery/Water.jsx';
import { GradientPath } from '../../shared/GradientPath.jsx';
import { GridRepeat } from '../../shared/GridRepeat.jsx';
import { StrokedPath } from '../../shared/StrokedPath.jsx';
import { Symmetric } from '../../shared/Symmetric.jsx';
import { Transform } from '../../shared/Transform.jsx';

const POND = 'M520 800H700C720 850 1000 830 1200 880V1500H0V900C200 840 500 860 520 800Z';
const GIANT_PAD = 'M190 62L330 92C160 170-400 150-400 0C-400-180 400-180 400 0Q400 36 372 60Z';

function GiantLilyPad(transform) {
  return (
    <Transform {...transform}>
      <ellipse
        cy={16}
        rx={450}
        ry={160}
        fill="none"
        stroke="#FFFFFF"
        strokeWidth={6}
        strokeOpacity={0.45}
        strokeDasharray="260 40"
      />
      <path d={GIANT_PAD} fill="#259B66" transform="translate(0 20)" />
      <GradientPath
        d={GIANT_PAD}
        colors={['#A5E87F', '#62CF73']}
        stroke="#B8F08F"
        strokeWidth={8}
      />
      <StrokedPath
        d="M0 0L-330-20M0 0L-220-90M0 0L-10-112M0 0L210-92M0 0L336-14M0 0L-250 76M0 0L-20 110"
        color="#C9F5A3"
        width={6}
        opacity={0.6}
      />
    </Transform>
  );
}

function WillowBranches(transform) {
  return (
    <Transform {...transform}>
      {[14, 11, 12, 8, 6, 4].map((leafCount, index) => (
        <Transform key={index} x={30 + index * 62} y={60} rotation={2 - index}>
          <StrokedPath d={`M0 0V${leafCount * 38 - 30}`} color="#3DAF6B" />
          <GridRepeat rowCount={leafCount} step={[0, 38]}>
            <Symmetric>
              <Leaf rotation={150} scale={0.75} color={index % 2 ? '#7FD66B' : '#45BA72'} />
            </Symmetric>
          </GridRepeat>
        </Transform>
      ))}
      <Foliage x={150} y={10} radiusX={280} radiusY={130} color="#45BA72" />
    </Transform>
  );
}

export function LilyPond() {
  return (
    <>
      <Sky colors={['#7FD6F0', '#C4F2EC', '#FFF4C9']} horizonY={740} />
      <Sun x={880} y={430} hasRays={false} color="#FFE680" glowRadius={460} />
      <Cloud x={1010} y={490} variant={1} scale={0.8} />
      <Cloud x={620} y={290} scale={0.7} />
      <DistantBirds area={[480, 430, 200, 90]} />
      <TreeLine y={750} color="#9CDDC6" seed={4} />
      <Hill ridge={[730, 760, 790, 760, 720]} color="#A5E58C" bottomColor="#5CC77F" bottomY={920} />
      <Cottage x={1010} y={815} scale={0.56} roofColor="#FF8A6B" />
      <BirchTree x={1160} y={840} scale={0.8} />
      <OakTree x={190} y={830} scale={0.62} color="#FFA3C4" fruitColor="#FFFFFF" />
      <Water area={[0, 800, 1200, 700]} outline={POND} colors={['#B3F2EE', '#4CC9E0', '#2A9AD6']} />
      <Footbridge x={610} y={822} scale={0.72} />
      <Bush x={350} y={852} scale={0.55} berryColor="#FFC933" />
      <Rock x={850} y={856} scale={0.55} mossColor="#7FCF5C" />
      <Rock x={90} y={930} mossColor="#7FCF5C" />
      <Cattails x={1130} y={960} scale={0.8} />
      <LilyPad x={260} y={970} scale={0.75} flowerColor="#FF8FB1" />
      <LilyPad x={950} y={960} scale={0.65} />
      <LilyPad x={1060} y={1070} flowerColor="#FFC933" />
      <LilyPad x={110} y={1090} isMirrored />
      <PaperBoat x={800} y={935} scale={0.36} />
      <Ripples x={800} y={936} scale={0.55} />
      <Goldfish x={1080} y={1190} scale={0.4} isMirrored />
      <Goldfish x={560} y={1485} scale={0.4} />
      <Dragonfly x={400} y={680} scale={0.42} rotation={40} />
      <Snail x={84} y={846} scale={0.3} />
      <GiantLilyPad x={600} y={1230} scale={1.08} />
      <Cattails x={50} y={1520} scale={1.45} color="#17966B" />
      <Cattails x={1170} y={1530} scale={1.35} color="#17966B" isMirrored />
      <LilyPad x={240} y={1440} scale={1.5} flowerColor="#FF6B9D" />
      <LilyPad x={960} y={1460} scale={1.3} flowerColor="#C79BFF" />
      <WillowBranches />
      <WillowBranches x={1230} y={-40} scale={0.72} isMirrored />
    </>
  );
}
