import { SleepLetters } from '../../../../props/SleepLetters.jsx';
import { Tooth } from '../../../../props/Tooth.jsx';
import { Toothbrush } from '../../../../props/Toothbrush.jsx';
import { CastShadow } from '../../../../scenery/CastShadow.jsx';
import { ExpressiveFace } from '../../../../shared/ExpressiveFace.jsx';
import { MotionLines } from '../../../../shared/MotionLines.jsx';
import { PolkaDots } from '../../../../shared/PolkaDots.jsx';
import { FunkyTimber, SleepingCracker } from '../cast.jsx';
import { CityBlock } from '../CityBlock.jsx';
import { Hydrant, TrafficLight } from '../streetProps.jsx';

export function SweepSlide() {
  return (
    <>
      <CityBlock wallWidth={380} y={110} />
      <TrafficLight x={1090} y={850} />
      <Hydrant x={110} y={880} scale={0.9} />
      <CastShadow x={540} y={880} radius={300} />
      <g transform="translate(540 890) scale(3.9 1.95)">
        <Tooth edgeColor="#C9D6F5" />
      </g>
      <ExpressiveFace x={540} y={680} scale={1.5} expression="happy" gaze={[0.3, -1]} />
      <FunkyTimber
        x={400}
        y={574}
        scale={1.05}
        expression="happy"
        gaze={[1, 0.6]}
        neck={<Toothbrush x={-50} y={36} rotation={97} scale={1.9} color="#8F3FD9" />}
        pose={{
          lean: 9,
          headTilt: -8,
          headTurn: 0.7,
          bodyTurn: 0.7,
          leftHand: { x: 0, y: -118, bend: -26, layer: 'front' },
          rightHand: { x: 104, y: -94, bend: -8, layer: 'front' },
          leftFoot: { x: -60, y: 0, rotation: 10 },
          rightFoot: { x: 50, y: -4, bend: 14 },
        }}
      />
      <SleepingCracker x={760} y={506} rotation={16} />
      <SleepingCracker x={905} y={560} rotation={42} />
      <SleepingCracker x={960} y={720} rotation={-18} scale={0.95} expression="surprised" />
      <SleepLetters x={850} y={350} scale={0.85} />
      <MotionLines d="M990 570Q1016 600 1020 636" />
      <PolkaDots points="690,550 850,470 880,670 676,566" radius={7} color="#E8A043" />
    </>
  );
}
