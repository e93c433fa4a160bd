import { Tooth } from '../../../../props/Tooth.jsx';
import { Cloud } from '../../../../scenery/Cloud.jsx';
import { FlowerPatch } from '../../../../scenery/FlowerPatch.jsx';
import { Hill } from '../../../../scenery/Hill.jsx';
import { Sun } from '../../../../scenery/Sun.jsx';
import { MotionLines } from '../../../../shared/MotionLines.jsx';
import { COLORS } from '../../../../shared/propColors.js';
import { Countryside, Track } from '../Railway.jsx';
import { BubbleSteam, Locomotive, Wagon } from '../Train.jsx';

export function FullSteamSlide() {
  return (
    <>
      <Countryside>
        <Sun x={90} y={110} scale={0.85} />
        <Cloud x={1060} y={230} scale={0.8} />
      </Countryside>
      <Hill ridge={[720, 690, 700, 680]} color="#5FCB6E" />
      <Track y={790} />
      <Wagon x={90} y={790} color={COLORS.blue}>
        <Tooth x={40} y={10} rotation={8} expression="joy" />
      </Wagon>
      <BubbleSteam x={820} y={398} />
      <Locomotive
        x={640}
        y={790}
        scale={0.99}
        driver={{
          expression: 'happy',
          gaze: [0.5, 0],
          pose: {
            headTurn: 0.5,
            lean: 3,
            tailRotation: 30,
            leftHand: { x: -70, y: -128 },
            rightHand: { x: 158, y: -232, bend: 22 },
          },
        }}
      />
      <MotionLines d="M130 300H250M170 350H260" />
      <FlowerPatch area={[20, 890, 1160, 40]} count={12} />
    </>
  );
}
