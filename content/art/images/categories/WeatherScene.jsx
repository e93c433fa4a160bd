import { Character } from '../../characters/Character.jsx';
import { Droplet } from '../../props/Droplet.jsx';
import { GardenWindmill } from '../../props/GardenWindmill.jsx';
import { GrumbleCloud } from '../../props/GrumbleCloud.jsx';
import { PaperBoat } from '../../props/PaperBoat.jsx';
import { Umbrella } from '../../props/Umbrella.jsx';
import { Cloud } from '../../scenery/Cloud.jsx';
import { CornerLeaves } from '../../scenery/CornerLeaves.jsx';
import { FlowerPatch } from '../../scenery/FlowerPatch.jsx';
import { Meadow } from '../../scenery/Meadow.jsx';
import { PoplarTree } from '../../scenery/PoplarTree.jsx';
import { Rainbow } from '../../scenery/Rainbow.jsx';
import { Ripples } from '../../scenery/Ripples.jsx';
import { Sky } from '../../scenery/Sky.jsx';
import { Sun } from '../../scenery/Sun.jsx';
import { Water } from '../../scenery/Water.jsx';
import { Glow } from '../../shared/Glow.jsx';
import { COLORS } from '../../shared/propColors.js';
import { PropFace } from '../../shared/PropFace.jsx';
import { Scatter } from '../../shared/Scatter.jsx';
import { StrokedPath } from '../../shared/StrokedPath.jsx';

export function WeatherScene() {
  return (
    <>
      <Sky />
      <Glow x={1050} y={200} radius={620} color="#6A6FC9" opacity={0.7} />
      <Rainbow x={580} y={620} radius={420} />
      <Sun x={210} y={250} scale={1.3} />
      <PropFace x={208} y={244} scale={1.6} expression="grin" />
      <Cloud x={130} y={380} scale={0.8} variant={1} />
      <Meadow seed={7}>
        <GardenWindmill x={170} y={640} scale={0.8} />
        <PoplarTree x={1100} y={650} scale={0.55} rotation={-6} />
      </Meadow>
      <Scatter area={[820, 330, 290, 330]} count={20} scaleRange={[0.5, 0.8]}>
        <Droplet color="#4FA8F5" />
      </Scatter>
      <path
        d="M1010 290L970 390H1006L984 470L1066 360H1026L1056 290Z"
        fill={COLORS.gold}
        stroke={COLORS.gold}
        strokeWidth={8}
      />
      <GrumbleCloud x={960} y={330} scale={1.45} color="#C4C7F5" expression="happy" />
      <StrokedPath
        d="M420 130H560C610 130 600 76 566 90M470 160H650C690 160 690 118 660 124"
        color="#FFFFFF"
        width={8}
        opacity={0.8}
      />
      <Water
        area={[340, 730, 600, 110]}
        outline="M400 750Q600 716 820 744C960 750 950 806 820 812Q640 850 440 818C320 812 320 760 400 750Z"
      />
      <Ripples x={590} y={782} scale={1.2} />
      <Character
        species="duck"
        x={570}
        y={785}
        scale={0.9}
        pose="dance"
        expression="joy"
        heldRight={
          <Umbrella
            x={-6}
            y={40}
            scale={1.4}
            rotation={10}
            color={COLORS.purple}
            stripeColor="#FFFFFF"
          />
        }
      />
      <PaperBoat x={820} y={790} scale={0.4} />
      <FlowerPatch area={[170, 740, 140, 90]} count={4} />
      <CornerLeaves />
    </>
  );
}
