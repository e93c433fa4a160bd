import { GrippedToothbrush } from '../../../../props/GrippedToothbrush.jsx';
import { MoodyBug } from '../../../../props/MoodyBug.jsx';
import { Sky } from '../../../../scenery/Sky.jsx';
import { StarField } from '../../../../scenery/StarField.jsx';
import { MotionLines } from '../../../../shared/MotionLines.jsx';
import { COLORS } from '../../../../shared/propColors.js';
import { Tint } from '../../../../shared/Tint.jsx';
import { RockerSunny } from '../cast.jsx';
import { Floodlight, SeatRow } from '../Stadium.jsx';

export function NoTicketSlide() {
  return (
    <>
      <Sky colors={['#120A33', '#7A1F85']} horizonY={300} />
      <StarField count={30} />
      <Floodlight x={560} y={110} rotation={-3} />
      <Floodlight x={110} y={130} rotation={-3} />
      <Floodlight x={1130} y={80} rotation={-3} />
      <Tint color="#7A2AE0" amount={0.26}>
        <SeatRow y={330} scale={0.7} rotation={-3} />
      </Tint>
      <MoodyBug x={800} y={280} scale={0.7} rotation={14} isRunning color="#FFB23D" />
      <MoodyBug x={1020} y={268} scale={0.65} rotation={24} isRunning />
      <Tint color="#7A2AE0" amount={0.1}>
        <SeatRow x={-40} y={540} scale={0.92} rotation={-3} />
      </Tint>
      <MoodyBug x={960} y={470} rotation={20} isRunning color="#C58BFF" />
      <SeatRow x={20} y={810} scale={1.2} rotation={-3} />
      <MoodyBug x={830} y={785} scale={1.25} rotation={14} isRunning />
      <MoodyBug x={1030} y={720} scale={0.95} rotation={26} isRunning color="#4FD6C0" />
      <MotionLines d="M690 690H620M680 720H640M860 420H810M720 240H680" color={COLORS.lemon} />
      <RockerSunny
        x={275}
        y={965}
        scale={1.7}
        expression={{ base: 'happy', brows: ['firm', 'raised'] }}
        gaze={[1, 0]}
        pose={{
          base: 'hands-on-hips',
          lean: 5,
          headTilt: -6,
          headTurn: 0.6,
          rightHand: { x: 172, y: -196, bend: 16 },
        }}
        heldRight={<GrippedToothbrush rotation={58} scale={1.15} color="#F5283F" />}
      />
    </>
  );
}
