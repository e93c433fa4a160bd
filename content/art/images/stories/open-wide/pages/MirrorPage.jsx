import { Twinkles } from '../../../../shared/Twinkles.jsx';
import { Clam, Sunny, Timber } from '../cast.jsx';
import { Clinic, SupplyShelf } from '../Clinic.jsx';
import { DentalChair, DentalLamp, HandMirror } from '../equipment.jsx';

const MUFFLED_POSE = {
  base: 'sit',
  lean: -4,
  headTilt: -2,
  headTurn: 0.3,
  leftHand: { x: -14, y: -160, bend: -22, gesture: 'spread', layer: 'front' },
  rightHand: { x: 18, y: -162, bend: -22, gesture: 'spread', layer: 'front' },
};
const SHOWING_POSE = {
  lean: 3,
  headTilt: 3,
  headTurn: 0.5,
  rightHand: { x: 162, y: -160, bend: 28 },
};

export function MirrorPage() {
  return (
    <>
      <Clinic floorY={860} />
      <DentalLamp x={640} y={150} rotation={14} />
      <DentalChair x={340} y={880} scale={1.85}>
        <Sunny pose={MUFFLED_POSE} expression={{ base: 'scared', mouth: 'skewed' }} gaze={[1, 0]} />
      </DentalChair>
      <Timber
        x={960}
        y={970}
        scale={1.75}
        pose={SHOWING_POSE}
        expression={{ base: 'happy', brows: 'raised' }}
        gaze={[1, 0]}
        heldRight={<HandMirror rotation={-6} />}
        isMirrored
      />
      <Twinkles points="716,410 630,410" color="#FFFFFF" scale={1.3} />
      <SupplyShelf x={1070} y={236} />
      <Clam x={1000} y={236} scale={0.9} />
    </>
  );
}
