import { Bunting } from '../../../../scenery/Bunting.jsx';
import { Cloud } from '../../../../scenery/Cloud.jsx';
import { SKY_COLORS } from '../../../../scenery/Sky.jsx';
import { WoodFloor } from '../../../../scenery/WoodFloor.jsx';
import { COLORS } from '../../../../shared/propColors.js';
import { StrokedPath } from '../../../../shared/StrokedPath.jsx';
import { Apple } from '../../../foods/fruits.jsx';
import { Cheese } from '../../../foods/proteins.jsx';
import { Dottie, Passenger, Ticket } from '../cast.jsx';
import { Countryside, Station, Track } from '../Railway.jsx';
import { Wagon } from '../Train.jsx';

export function TicketSlide() {
  return (
    <>
      <Countryside skyColors={SKY_COLORS.dawn}>
        <Cloud x={920} y={170} variant={1} />
      </Countryside>
      <Bunting start={[540, 130]} end={[1220, 190]} count={7} />

      <Station x={-30} />
      <WoodFloor y={650} color="#E8B985" />
      <rect y={792} width={1200} height={60} fill="#A88FB5" />
      <StrokedPath d="M0 796H1200" color={COLORS.cream} width={14} />
      <Track y={842} />
      <Dottie
        x={280}
        y={764}
        scale={1.3}
        gaze={[1, 0]}
        pose={{
          base: 'walk',
          rightHand: { x: 166, y: -196, bend: 18 },
          leftHand: { x: -112, y: -130 },
        }}
        heldLeft={
          <>
            <Ticket x={-14} y={-30} rotation={60} />
            <Ticket x={-30} y={-14} rotation={24} />
          </>
        }
      />
      <Wagon x={1050} y={842} scale={1.15} color={COLORS.mint}>
        <Passenger
          x={-24}
          y={-26}
          scale={1.15}
          armColor={COLORS.amber}
          faceY={-56}
          expression="joy"
        >
          <Cheese />
        </Passenger>
      </Wagon>
      <Wagon x={670} y={842} scale={1.15} color={COLORS.blue}>
        <Passenger x={20} y={6} scale={1.2} armColor={COLORS.crimson} faceY={-92} expression="grin">
          <Apple />
        </Passenger>
      </Wagon>
    </>
  );
}
