import { Tube } from '../../../../characters/parts/Tube.jsx';
import { SPECIES } from '../../../../characters/species/index.js';
import { EmphasisLines } from '../../../../shared/EmphasisLines.jsx';
import { PolkaDots } from '../../../../shared/PolkaDots.jsx';
import { Vignette } from '../../../../shared/Vignette.jsx';
import { MagnifyingGlass, Olive } from '../cast/Olive.jsx';
import { JamShelf, Stove } from '../kitchen/furniture.jsx';
import { Groceries } from '../kitchen/Groceries.jsx';
import { Pantry } from '../kitchen/Pantry.jsx';
import { KitchenBee, Room } from '../kitchen/Room.jsx';
import { PALETTE } from '../palette.js';
import { JuiceDrip, PawPrint } from '../stains.jsx';

const TRACKING_POSE = {
  lean: 20,
  headTilt: -2,
  headTurn: 0.7,
  bodyTurn: 0.6,
  rightHand: { x: 130, y: -92, bend: 14 },
  leftFoot: { x: -66, y: -14, rotation: 34 },
  rightFoot: { x: 36, bend: 8 },
};
const TAIL_POINTS = [
  [972, 478],
  [1020, 540],
  [1090, 500],
  [1098, 400],
];
const TAIL_BANDS = [0.16, 0.4, 0.64, 0.88].map((from) => ({
  from,
  to: from + 0.12,
  color: SPECIES.raccoon.colors.paw,
}));
const PRINTS = [
  { x: 380, y: 846, rotation: 84, scale: 1.25 },
  { x: 480, y: 760, rotation: 74, scale: 1.2 },
  { x: 570, y: 820, rotation: 58, scale: 1.2 },
  { x: 880, y: 730, rotation: 60, scale: 1.05 },
  { x: 850, y: 650, rotation: 10, scale: 0.95 },
  { x: 930, y: 620, rotation: -10, scale: 0.9 },
  { x: 846, y: 572, rotation: 0, scale: 0.8 },
];

export function FootprintsPage() {
  return (
    <>
      <Room floorY={480} vanishingX={940} />
      <Stove x={110} y={510} scale={0.9} />
      <JamShelf x={520} y={110} scale={0.85} />
      <PolkaDots
        points="790,508 808,513 826,510 864,510 882,513 900,508"
        radius={13}
        color={PALETTE.juice}
      />
      <Pantry x={920} y={500} />
      <path d="M930 500Q960 470 972 380Q984 470 1016 500Z" fill={PALETTE.shade} />
      <Tube
        points={TAIL_POINTS}
        radii={[17, 38, 36, 22]}
        color={SPECIES.raccoon.colors.fur}
        bands={TAIL_BANDS}
      />
      <EmphasisLines x={1100} y={350} scale={0.8} color={PALETTE.cream} />
      <Vignette color={PALETTE.dusk} opacity={0.32} />
      {PRINTS.map((print) => (
        <PawPrint key={print.x} {...print} />
      ))}
      <JuiceDrip x={150} y={770} scale={0.65} />
      <Olive
        x={320}
        y={765}
        scale={1.4}
        pose={TRACKING_POSE}
        expression="surprised"
        gaze={[1, 1]}
        heldRight={
          <MagnifyingGlass x={14} rotation={104} scale={1.12}>
            <PawPrint scale={1.35} rotation={-50} />
          </MagnifyingGlass>
        }
      />
      <KitchenBee x={650} y={300} />
      <Groceries x={1220} y={935} scale={0.9} isMirrored />
    </>
  );
}
