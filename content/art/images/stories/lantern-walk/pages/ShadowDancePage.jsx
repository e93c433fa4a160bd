import { MusicNote } from '../../../../props/MusicNote.jsx';
import { Fireflies } from '../../../../scenery/Fireflies.jsx';
import { StrokedPath } from '../../../../shared/StrokedPath.jsx';
import { Vignette } from '../../../../shared/Vignette.jsx';
import { Boulder } from '../Boulder.jsx';
import { Clover, Milo, NightSnail } from '../cast.jsx';
import { Forest, Undergrowth } from '../Forest.jsx';
import { GlowingFirefly, Halo, RimLight, WallShadow } from '../lighting.jsx';
import { FOREST_COLORS, PALETTE } from '../palette.js';

const WAVING_POSE = {
  leftHand: { x: -10, y: -84, bend: -30 },
  rightFoot: { x: 62, y: -6, rotation: -26 },
  lean: -4,
  headTilt: -5,
  headTurn: -0.3,
  rightHand: { x: 150, y: -216, bend: 16, gesture: 'spread' },
};

const DANCING_POSE = { base: 'dance', tailRotation: -26 };

export function ShadowDancePage() {
  return (
    <>
      <Forest colors={FOREST_COLORS.warm} horizonY={560} trunkPositions={[20, 1180]} />
      <Boulder x={600} y={715} scale={1.3} lightColor="#FFC060">
        <WallShadow y={20} color="#6A3590">
          <Clover
            x={-215}
            y={-6}
            scale={0.94}
            rotation={-9}
            pose={WAVING_POSE}
            hasShadow={false}
            isMirrored
          />
          <Milo x={205} y={-50} scale={0.95} rotation={12} pose={DANCING_POSE} hasShadow={false} />
        </WallShadow>
      </Boulder>
      <Vignette color="#4A1F80" opacity={0.55} />
      <Halo x={610} y={815} radius={500} flattening={0.18} opacity={0.95} />
      <RimLight direction={[0, 0.6]}>
        <Clover x={490} y={815} scale={1} pose={WAVING_POSE} expression="joy" isMirrored />
        <Milo x={790} y={815} scale={0.8} rotation={8} pose={DANCING_POSE} expression="laugh" />
      </RimLight>
      <StrokedPath
        d="M284 590Q278 620 294 646M258 582Q250 622 270 660M950 606Q970 626 966 656M900 804Q920 794 924 772"
        color="#FFFFFF"
        width={7}
      />
      <MusicNote x={590} y={250} scale={0.7} rotation={-12} color={PALETTE.cape} isBeamed />
      <MusicNote x={680} y={400} scale={0.55} rotation={12} color="#12A594" />
      <Fireflies area={[470, 60, 260, 260]} count={5} />
      <Fireflies area={[20, 100, 110, 320]} count={4} seed={2} />
      <Fireflies area={[150, 740, 200, 110]} count={4} seed={3} />
      <GlowingFirefly x={130} y={680} rotation={-14} />
      <GlowingFirefly x={1085} y={690} rotation={14} isMirrored />
      <NightSnail x={1010} y={755} expression="joy" isMirrored />
      <Undergrowth scale={0.7} />
    </>
  );
}
