import { Seashell } from '../../../../props/Seashell.jsx';
import { ForegroundLeaves } from '../../../../scenery/ForegroundLeaves.jsx';
import { PalmTree } from '../../../../scenery/PalmTree.jsx';
import { Sun } from '../../../../scenery/Sun.jsx';
import { Tint } from '../../../../shared/Tint.jsx';
import { Bay, Glitter, RainbowBubbles, Sandbank } from '../Bay.jsx';
import { IslandDottie, IslandRipple } from '../cast.jsx';

export function SunsetSlide() {
  return (
    <>
      <Bay time="sunset" horizonY={520}>
        <Sun x={890} y={490} scale={1.6} hasRays={false} color="#FFF0A0" />
      </Bay>
      <Glitter x={890} y={526} color="#FFF3B8" scale={1.2} />
      <Sandbank x={300} y={800} scale={1.25} color="#FFC48F" />
      <Tint color="#6B2A85" amount={0.3}>
        <PalmTree x={90} y={760} scale={1.3} rotation={5} />
      </Tint>
      <Tint color="#FF8A5C" amount={0.12}>
        <IslandRipple
          x={310}
          y={755}
          scale={1.15}
          expression="calm"
          gaze={[1, -0.7]}
          pose={{
            base: 'sit',
            lean: -7,
            headTurn: 0.8,
            headTilt: -3,
            leftHand: { x: -116, y: -24, bend: -8 },
          }}
        />
        <IslandDottie
          x={590}
          y={770}
          scale={1.05}
          expression="happy"
          gaze={[1, -0.8]}
          pose={{
            base: 'sit',
            lean: -6,
            headTurn: 0.8,
            headTilt: -8,
            rightHand: { x: 150, y: -170, bend: 12, gesture: 'open' },
          }}
        />
      </Tint>
      <RainbowBubbles area={[620, 130, 480, 280]} count={9} seed={6} />
      <RainbowBubbles area={[800, 520, 40, 40]} count={1} scaleRange={[0.7, 0.7]} />
      <Seashell x={790} y={860} scale={0.3} />
      <ForegroundLeaves x={1230} y={930} isMirrored color="#5B2A85" scale={0.8} />
    </>
  );
}
