import { Character } from '../../characters/Character.jsx';
import { Bumblebee } from '../../props/Bumblebee.jsx';
import { Droplet } from '../../props/Droplet.jsx';
import { Sprout } from '../../props/Sprout.jsx';
import { WateringCan } from '../../props/WateringCan.jsx';
import { Cloud } from '../../scenery/Cloud.jsx';
import { Fence } from '../../scenery/Fence.jsx';
import { FernPlant } from '../../scenery/FernPlant.jsx';
import { Grass } from '../../scenery/Grass.jsx';
import { Hill } from '../../scenery/Hill.jsx';
import { Meadow } from '../../scenery/Meadow.jsx';
import { Sky } from '../../scenery/Sky.jsx';
import { Sun } from '../../scenery/Sun.jsx';
import { COLORS } from '../../shared/propColors.js';
import { PropFace } from '../../shared/PropFace.jsx';
import { Scatter } from '../../shared/Scatter.jsx';
import { ShadedPath } from '../../shared/ShadedPath.jsx';
import { StrokedPath } from '../../shared/StrokedPath.jsx';
import { Transform } from '../../shared/Transform.jsx';
import { TallSunflower } from './TallSunflower.jsx';

function Roots(transform) {
  return (
    <Transform {...transform}>
      <StrokedPath
        d="M0 0Q-10 60 4 130M-2 20Q-40 30-56 76M-2 36Q40 44 54 92M-38 44L-74 42M32 56L68 52M-2 82L-26 110"
        color={COLORS.cream}
        width={7}
      />
    </Transform>
  );
}

function BuriedCarrot(transform) {
  return (
    <Transform {...transform}>
      <FernPlant scale={0.45} color="#2FAF66" />
      <ShadedPath
        d="M-36 14C-40-22 40-22 36 14Q28 90 0 140Q-28 90-36 14Z"
        fill={COLORS.orange}
        lightOffset={[-8, 0]}
      >
        <StrokedPath d="M-30 64h20M24 86H6" color="#E06A28" />
      </ShadedPath>
      <PropFace y={26} scale={0.7} expression="asleep" />
    </Transform>
  );
}

export function PlantsScene() {
  return (
    <>
      <Sky />
      <Sun x={380} y={150} />
      <Cloud x={1020} y={140} />
      <Transform y={-60}>
        <Meadow seed={5}>
          <Fence x={10} y={670} postCount={27} />
        </Meadow>
      </Transform>
      <Hill ridge={[665, 660, 668, 660, 665]} color="#A86B45" bottomColor="#74432F" />
      <Scatter area={[0, 690, 1200, 210]} count={50} scaleRange={[0.4, 1.3]}>
        <ellipse rx={10} ry={6} fill="#C48B5E" fillOpacity={0.6} />
      </Scatter>
      <Grass area={[0, 664, 1200, 4]} count={30} />
      <Roots x={660} y={668} scale={1.3} />
      <Roots x={450} y={668} scale={0.6} />
      <Roots x={870} y={668} scale={0.85} isMirrored />
      <TallSunflower x={660} y={664} scale={1.25} />
      <TallSunflower x={870} y={664} scale={0.75} rotation={6} expression="joy" />
      <Sprout x={450} y={668} scale={0.75} />
      <BuriedCarrot x={1010} y={668} />
      <BuriedCarrot x={1120} y={668} scale={0.8} />
      <Character
        species="rabbit"
        x={150}
        y={660}
        scale={0.75}
        pose="reach"
        heldRight={<WateringCan x={66} y={96} rotation={20} scale={0.85} />}
      />
      <Scatter area={[425, 505, 50, 60]} count={4} scaleRange={[0.4, 0.55]}>
        <Droplet />
      </Scatter>
      <Bumblebee x={1000} y={350} scale={0.5} isMirrored />
      <StrokedPath d="M170 790Q200 740 230 780T290 780T346 756" color="#FFA3B8" width={28} />
      <PropFace x={342} y={756} scale={0.36} expression="happy" />
    </>
  );
}
