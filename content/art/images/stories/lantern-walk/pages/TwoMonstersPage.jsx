import { Grass } from '../../../../scenery/Grass.jsx';
import { Hill } from '../../../../scenery/Hill.jsx';
import { Rock } from '../../../../scenery/Rock.jsx';
import { Blur } from '../../../../shared/Blur.jsx';
import { ThoughtBubble } from '../../../../shared/ThoughtBubble.jsx';
import { Transform } from '../../../../shared/Transform.jsx';
import { Vignette } from '../../../../shared/Vignette.jsx';
import { Clover, Milo, NightSnail } from '../cast.jsx';
import { FallenLog } from '../FallenLog.jsx';
import { Forest } from '../Forest.jsx';
import { GlowingLantern, Halo, RimLight, WallShadow } from '../lighting.jsx';
import { MonsterFace } from '../MonsterFace.jsx';
import { FOREST_COLORS, PALETTE } from '../palette.js';

const GASPING_POSE = {
  lean: 3,
  leftHand: { x: -62, y: -180, bend: 22, layer: 'front' },
  rightHand: { x: 86, y: -184, bend: 22, layer: 'front' },
};
const CLASPING_POSE = {
  leftHand: { x: 0, y: -100, bend: -24 },
  rightHand: { x: 84, y: -180, bend: 30, layer: 'front' },
};
const MONSTER_POSE = {
  base: 'cheer',
  tailRotation: -50,
  leftHand: { gesture: 'spread' },
  rightHand: { gesture: 'spread' },
};

function ImaginedMonster({ children, ...transform }) {
  return (
    <Transform {...transform}>
      <WallShadow color="#6250A6" opacity={1}>
        {children}
      </WallShadow>
      <MonsterFace />
    </Transform>
  );
}

export function TwoMonstersPage() {
  return (
    <>
      <rect width={1200} height={900} fill={PALETTE.night} />
      <Blur>
        <Forest horizonY={470} trunkPositions={[70, 720, 1130]} />
      </Blur>
      <FallenLog x={560} y={920} scale={1.9} lightX={30} />
      <Vignette y={620} color={PALETTE.night} opacity={0.75} />
      <Hill ridge={[860, 840, 834, 840, 860]} color={FOREST_COLORS.cold.ground} />
      <Halo x={620} y={750} radius={280} />
      <NightSnail x={675} y={548} scale={0.38} expression="surprised" />
      <RimLight direction={[1, 0.4]}>
        <Clover
          x={280}
          y={1005}
          scale={1.7}
          pose={CLASPING_POSE}
          expression={{ base: 'surprised', brows: 'worried', earDroop: 0.1 }}
          headTurn={0.65}
          headTilt={-3}
          gaze={[1, 0.1]}
        />
      </RimLight>
      <RimLight direction={[-1, 0.4]}>
        <Milo
          x={960}
          y={985}
          scale={1.36}
          pose={GASPING_POSE}
          expression="scared"
          headTurn={0.6}
          gaze={[1, -0.2]}
          isMirrored
        />
      </RimLight>
      <Rock x={630} y={880} scale={1.5} color="#8F7CB8" />
      <GlowingLantern x={612} y={560} />
      <ThoughtBubble x={620} y={275} scale={1.3} tail={[-108, 140]} color="#D9F7D0">
        <ImaginedMonster y={140} scale={0.52}>
          <Milo pose={MONSTER_POSE} />
        </ImaginedMonster>
      </ThoughtBubble>
      <ThoughtBubble x={975} y={265} scale={1.2} tail={[36, 152]} color="#FFE9B8">
        <ImaginedMonster y={160} scale={0.49}>
          <Clover pose={MONSTER_POSE} />
        </ImaginedMonster>
      </ThoughtBubble>
      <Grass
        area={[440, 895, 360, 20]}
        count={7}
        scaleRange={[1.1, 1.6]}
        color={PALETTE.foreground}
      />
    </>
  );
}
