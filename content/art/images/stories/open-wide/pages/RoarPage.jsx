import { Sunburst } from '../../../../scenery/Sunburst.jsx';
import { Clam, Dottie, RoaringSunny, Timber } from '../cast.jsx';
import { Clinic, PottedPlant, RiverWindow } from '../Clinic.jsx';
import { DentalChair, HandMirror, RoarGust, Towel } from '../equipment.jsx';

const ROARING_POSE = {
  base: 'sit',
  lean: -2,
  headTilt: -6,
  headTurn: 0.7,
  leftHand: { x: -166, y: -120, bend: 14, gesture: 'open' },
  rightHand: { x: 106, y: -76, bend: 0 },
};
const STREAMING_POSE = {
  headTilt: 50,
  headTurn: -0.6,
  tailRotation: -70,
  leftHand: { x: -140, y: -306, bend: 0 },
  rightHand: { x: -50, y: -336, bend: 0, layer: 'back' },
  leftFoot: { x: -30, y: 30, rotation: 50 },
  rightFoot: { x: 56, y: 20, rotation: 30 },
};
const CLINGING_POSE = {
  headTilt: 56,
  leftHand: { x: -80, y: -400, bend: 0 },
  rightHand: { x: -40, y: -400, bend: 0, layer: 'back' },
};
const FLYING_TOWELS = [
  { x: 660, y: 190, rotation: -28, colorIndex: 0 },
  { x: 1110, y: 420, rotation: 24, colorIndex: 2, scale: 0.8 },
  { x: 850, y: 750, rotation: 18, colorIndex: 2 },
  { x: 1080, y: 810, rotation: -24, colorIndex: 0, scale: 1.3 },
  { x: 470, y: 110, rotation: 14, colorIndex: 1, scale: 0.75 },
];

export function RoarPage() {
  return (
    <>
      <g transform="translate(600 450) rotate(7) scale(1.17) translate(-600 -450)">
        <Clinic floorY={690} />
      </g>
      <Sunburst x={400} y={470} color="#FFFBD0" opacity={0.3} />
      <RoarGust x={440} y={470} />
      <RiverWindow x={1005} y={215} scale={0.9}>
        <Dottie
          x={96}
          y={4}
          scale={0.4}
          rotation={-90}
          pose={CLINGING_POSE}
          expression="surprised"
        />
      </RiverWindow>

      <DentalChair x={360} y={705} scale={1.38}>
        <RoaringSunny pose={ROARING_POSE} />
      </DentalChair>
      <Timber
        x={1015}
        y={555}
        scale={1.05}
        rotation={-75}
        pose={STREAMING_POSE}
        expression={{ base: 'calm', brows: 'raised' }}
        gaze={[-1, 0]}
        heldRight={<HandMirror rotation={-6} scale={0.72} />}
        hasShadow={false}
      />
      {FLYING_TOWELS.map((towel) => (
        <Towel key={towel.x} {...towel} />
      ))}
      <Clam x={850} y={735} rotation={18} scale={0.85} expression="joy" />
      <PottedPlant x={10} y={940} rotation={18} />
    </>
  );
}
