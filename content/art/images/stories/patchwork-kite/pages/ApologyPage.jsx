import { GlossyHeart } from '../../../../props/GlossyHeart.jsx';
import { SmallBlossom } from '../../../../props/SmallBlossom.jsx';
import { Clearing } from '../../../../scenery/Clearing.jsx';
import { Foliage } from '../../../../scenery/Foliage.jsx';
import { LightRays } from '../../../../scenery/LightRays.jsx';
import { EmphasisLines } from '../../../../shared/EmphasisLines.jsx';
import { Scatter } from '../../../../shared/Scatter.jsx';
import { ShadedPath } from '../../../../shared/ShadedPath.jsx';
import { FieldLadybug, Juniper, Willow } from '../cast.jsx';
import { Fields, Lawn, Petals, TulipBorder } from '../Fields.jsx';
import { Kite } from '../Kite.jsx';
import { CheckedCloth } from '../picnic.jsx';
import { Windmill } from '../Windmill.jsx';

const SORRY_POSE = {
  lean: 5,
  headTilt: 5,
  headTurn: 0.6,
  bodyTurn: 0.4,
  tailRotation: -20,
  leftHand: { x: -78, y: -84, bend: -24 },
  rightHand: { x: 34, y: -112, bend: -34, gesture: 'spread', layer: 'front' },
};
const PATTING_POSE = {
  base: 'sit',
  lean: 5,
  headTilt: -13,
  headTurn: 0.6,
  tailRotation: -52,
  leftHand: { x: -112, y: -104 },
  rightHand: { x: 156, y: -26, bend: -6, gesture: 'spread' },
};
const BLOSSOM_CLUSTERS = [
  [560, 20],
  [1180, 220],
  [760, 110],
  [1120, 30],
  [950, 130],
];

function BlossomTree() {
  return (
    <g>
      <ShadedPath
        d="M880 720Q950 660 940 400Q900 280 760 190L790 150Q920 220 970 300L990 100H1060L1050 330Q1100 270 1170 240L1190 280Q1080 350 1070 440Q1070 660 1140 720Q1010 750 880 720Z"
        fill="#9A5F4A"
        lightOffset={[-30, 0]}
      />
      {BLOSSOM_CLUSTERS.map(([x, y], index) => (
        <Foliage
          key={x}
          x={x}
          y={y}
          radiusX={210}
          radiusY={120}
          seed={index}
          color={index % 2 ? '#FF9CC4' : '#FFB8D6'}
        />
      ))}
      <Scatter area={[560, 0, 640, 190]} count={20} maxRotation={40}>
        <SmallBlossom color="#FFFFFF" />
      </Scatter>
    </g>
  );
}

export function ApologyPage() {
  return (
    <>
      <Fields lighting="golden" horizonY={480} vanishingX={400}>
        <Windmill x={110} y={495} scale={0.26} />
      </Fields>
      <Lawn ridge={[660, 630, 610, 590, 590]} />
      <BlossomTree />
      <Clearing x={600} y={765} scale={0.5} />
      <LightRays x={200} y={-80} rotation={-30} opacity={0.35} />
      <Juniper
        x={330}
        y={785}
        scale={1.32}
        pose={SORRY_POSE}
        expression={{ base: 'sad', mouth: 'round' }}
        gaze={[1, 0.4]}
        heldLeft={
          <CheckedCloth
            d="M-70-60Q0-90 60-60L70 100Q0 80-84 116Z"
            folds="M-20-60L-26 96"
            scale={0.6}
            rotation={10}
          />
        }
      />

      <Willow
        x={810}
        y={785}
        scale={1.25}
        pose={PATTING_POSE}
        expression={{ base: 'sad', mouth: 'smile', earDroop: 0.4 }}
        gaze={[1, -0.5]}
        heldLeft={
          <Kite
            x={-76}
            y={-10}
            scale={0.52}
            rotation={-8}
            state="torn"
            tail={[
              [-50, 260],
              [-110, 250],
              [-190, 280],
            ]}
          />
        }
        isMirrored
      />
      <EmphasisLines x={596} y={735} rotation={-40} scale={0.75} />
      <GlossyHeart x={590} y={420} scale={0.34} rotation={10} />
      <Petals area={[500, 200, 700, 160]} count={9} />
      <Petals area={[150, 810, 900, 80]} count={14} />
      <FieldLadybug x={1040} y={370} rotation={-80} />
      <TulipBorder x={20} y={940} />
    </>
  );
}
