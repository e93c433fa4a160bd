import { Twinkles } from '../../../../shared/Twinkles.jsx';
import { Clam, GrinningSunny, Timber } from '../cast.jsx';
import { Clinic, PottedPlant, ToothPoster } from '../Clinic.jsx';
import { DentalChair, DentalLamp, HandMirror, Towel, TowelCabinet } from '../equipment.jsx';

const CHEERING_POSE = {
  base: 'jump',
  headTurn: 0.4,
  leftHand: { x: -176, y: -216, gesture: 'closed' },
};
const PROUD_POSE = {
  base: 'sit',
  headTilt: -5,
  headTurn: 0.2,
  leftHand: { x: -16, y: -92, bend: -24, layer: 'front' },
  rightHand: { x: 120, y: -80, bend: 4 },
};

export function ProudPage() {
  return (
    <>
      <Clinic floorY={590} />
      <ToothPoster x={570} y={240} rotation={24} scale={0.8} />
      <TowelCabinet x={40} y={630} scale={0.9} towelCount={0} />
      <Towel x={30} y={520} rotation={70} colorIndex={2} scale={0.7} />
      <DentalLamp x={1010} y={130} rotation={20} />
      <Towel x={1050} y={96} rotation={44} colorIndex={2} scale={0.8} />
      <g transform="translate(0 760) scale(1 0.6)">
        <Towel x={190} y={30} rotation={-20} />
        <Towel x={560} y={-170} rotation={14} />
        <Towel x={330} y={150} rotation={30} colorIndex={2} scale={1.2} />
      </g>
      <Timber
        x={360}
        y={740}
        scale={1.12}
        pose={CHEERING_POSE}
        expression="joy"
        hasTowel
        heldLeft={<HandMirror rotation={-30} />}
      />
      <DentalChair x={860} y={890} scale={1.75} isMirrored>
        <GrinningSunny pose={PROUD_POSE} gaze={[0.5, 0]} />
      </DentalChair>
      <Clam x={530} y={752} expression="joy" />
      <Twinkles points="965,600 745,610" color="#FFFFFF" scale={1.5} />
      <PottedPlant x={20} y={960} />
    </>
  );
}
