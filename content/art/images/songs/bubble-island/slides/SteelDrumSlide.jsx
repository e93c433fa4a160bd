import { Goldfish } from '../../../../props/Goldfish.jsx';
import { Starfish } from '../../../../props/Starfish.jsx';
import { PalmTree } from '../../../../scenery/PalmTree.jsx';
import { Glow } from '../../../../shared/Glow.jsx';
import { Bay, RainbowBubbles, Sandbank } from '../Bay.jsx';
import { IslandDottie, IslandRipple, PanStick, SteelDrum } from '../cast.jsx';

export function SteelDrumSlide() {
  return (
    <>
      <Bay>
        <Glow x={120} y={60} radius={420} color="#FFFBE0" />
      </Bay>
      <Sandbank x={600} y={740} />
      <PalmTree x={170} y={730} scale={1.22} rotation={-6} />
      <RainbowBubbles area={[590, 110, 500, 200]} count={6} seed={2} scaleRange={[0.6, 1.3]} />
      <RainbowBubbles area={[40, 380, 130, 260]} count={3} />
      <IslandRipple
        x={390}
        y={775}
        scale={1.38}
        expression="joy"
        neck={<SteelDrum x={120} y={180} scale={0.8} />}
        pose={{
          headTilt: -8,
          headTurn: 0.3,
          leftHand: { x: 4, y: -112, bend: -26 },
          rightHand: { x: 156, y: -186, bend: 20 },
          leftFoot: { x: -64 },
        }}
        heldLeft={<PanStick rotation={100} />}
        heldRight={<PanStick rotation={50} />}
      />
      <IslandDottie
        x={915}
        y={775}
        scale={1.18}
        isMirrored
        expression="happy"
        pose={{ base: 'dance', leftHand: { x: -160, y: -200 }, rightHand: { x: 130, y: -150 } }}
      />
      <RainbowBubbles area={[1050, 620, 120, 220]} count={3} seed={5} />
      <Starfish x={780} y={815} scale={0.3} rotation={14} />
      <Goldfish x={110} y={860} scale={0.55} rotation={-24} expression="joy" />
    </>
  );
}
