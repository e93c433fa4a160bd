import { FloatingNotes } from '../../../../scenery/FloatingNotes.jsx';
import { Glow } from '../../../../shared/Glow.jsx';
import { JazzBiscuit, JazzWillow, Rose } from '../cast.jsx';
import { BandShell, CandleTable, ClubCurtains, JazzClub } from '../JazzClub.jsx';

export function CurtainCallSlide() {
  return (
    <>
      <JazzClub />
      <BandShell x={600} y={656} />
      <Glow x={600} y={750} radius={640} radiusY={130} opacity={1} />
      <ClubCurtains />
      <JazzBiscuit
        x={790}
        y={755}
        scale={1.15}
        expression="joy"
        pose={{
          base: 'cheer',
          lean: 5,
          leftHand: { x: -160, y: -214 },
          rightHand: { x: 166, y: -190 },
        }}
      />
      <JazzWillow
        x={430}
        y={755}
        scale={1.15}
        pose={{ base: 'dance', leftHand: { x: -170, y: -180 }, rightHand: { x: 146, y: -216 } }}
      />
      <FloatingNotes area={[240, 140, 740, 100]} count={5} seed={3} scaleRange={[0.7, 1.1]} />
      <Rose x={190} y={380} rotation={30} />
      <Rose x={1000} y={340} rotation={-40} />
      <Rose x={610} y={350} rotation={20} scale={0.9} />
      <Rose x={600} y={770} rotation={-76} />
      <Rose x={290} y={770} rotation={70} />
      <Rose x={960} y={720} rotation={-36} scale={1.2} />
      <CandleTable x={130} y={910} />
      <CandleTable x={1080} y={920} />
    </>
  );
}
