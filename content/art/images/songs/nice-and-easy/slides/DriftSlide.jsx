import { GrippedToothbrush } from '../../../../props/GrippedToothbrush.jsx';
import { MusicNote } from '../../../../props/MusicNote.jsx';
import { Songbird } from '../../../../props/Songbird.jsx';
import { Sun } from '../../../../scenery/Sun.jsx';
import { COLORS } from '../../../../shared/propColors.js';
import { Moss } from '../cast.jsx';
import { BambooRaft, JungleLeaf, JungleRiver, Thicket } from '../Jungle.jsx';

const RECLINING = {
  base: 'sit',
  lean: -11,
  headTilt: 1,
  leftHand: { x: -158, y: -24, bend: -14 },
  rightHand: { x: 140, y: -150, bend: 20 },
  leftFoot: { x: -64, y: 4 },
  rightFoot: { x: 108, y: -6, rotation: 34 },
};

export function DriftSlide() {
  return (
    <>
      <JungleRiver bankY={500}>
        <Sun x={320} y={170} hasRays={false} color="#FFFBE0" scale={1.2} />
      </JungleRiver>
      <BambooRaft x={610} y={700} scale={1.05} rotation={-2} />
      <Moss
        x={620}
        y={705}
        scale={1.45}
        glasses="sunglasses"
        pose={RECLINING}
        expression={{ base: 'joy', mouth: 'happy' }}
        heldRight={<GrippedToothbrush color={COLORS.red} hasPaste rotation={14} isMirrored />}
      />
      <Songbird x={930} y={672} scale={0.8} color={COLORS.red} isMirrored />
      <MusicNote x={1010} y={560} scale={0.6} color={COLORS.red} rotation={12} />
      <Thicket x={10} y={0} rotation={130} scale={0.7} />
      <JungleLeaf x={1200} rotation={-135} scale={0.8} />
      <Thicket x={60} y={910} rotation={4} scale={0.95} />
      <Thicket x={1150} y={920} scale={0.8} isMirrored flowerColor={COLORS.red} />
    </>
  );
}
