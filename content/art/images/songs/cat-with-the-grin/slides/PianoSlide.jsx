import { MusicNote } from '../../../../props/MusicNote.jsx';
import { JazzWillow } from '../cast.jsx';
import { GrandPiano, PianoStool } from '../instruments.jsx';
import { CandleTable, CityWindow, ClubCurtains, JazzClub, Spotlight } from '../JazzClub.jsx';

export function PianoSlide() {
  return (
    <>
      <JazzClub />
      <CityWindow x={810} y={420} scale={0.72} />
      <Spotlight x={470} y={790} />
      <ClubCurtains />
      <PianoStool x={400} y={800} />
      <GrandPiano x={590} y={800} scale={1.05} />
      <JazzWillow
        x={400}
        y={738}
        scale={1.42}
        hasShadow={false}
        pose={{
          lean: 4,
          headTilt: -11,
          headTurn: 0.2,
          bodyTurn: 0.7,
          leftHand: { x: 98, y: -76, bend: -18, gesture: 'spread' },
          rightHand: { x: 140, y: -130, bend: -14, gesture: 'spread', layer: 'back' },
          leftFoot: { x: 44, y: 24, bend: 22 },
          rightFoot: { x: 96, y: 10, bend: 22, rotation: -20 },
        }}
      />
      <MusicNote x={590} y={210} rotation={-12} color="#FFFFFF" isBeamed scale={0.8} />
      <CandleTable x={90} y={900} />
      <CandleTable x={1100} y={920} />
    </>
  );
}
