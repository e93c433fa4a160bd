import { Character } from '../../characters/Character.jsx';
import { Butterfly } from '../../props/Butterfly.jsx';
import { GlossyHeart } from '../../props/GlossyHeart.jsx';
import { GoldStar } from '../../props/GoldStar.jsx';
import { Toothbrush } from '../../props/Toothbrush.jsx';
import { CastShadow } from '../../scenery/CastShadow.jsx';
import { Fence } from '../../scenery/Fence.jsx';
import { FloatingBubbles } from '../../scenery/FloatingBubbles.jsx';
import { FlowerPatch } from '../../scenery/FlowerPatch.jsx';
import { StumpHouse } from '../../scenery/StumpHouse.jsx';
import { GridRepeat } from '../../shared/GridRepeat.jsx';
import { COLORS } from '../../shared/propColors.js';
import { ShadedBox } from '../../shared/ShadedBox.jsx';
import { StrokedPath } from '../../shared/StrokedPath.jsx';
import { Transform } from '../../shared/Transform.jsx';
import { Twinkles } from '../../shared/Twinkles.jsx';
import { Jar } from '../icons/Jar.jsx';
import { SpotBackdrop } from './SpotBackdrop.jsx';

function StepStool(transform) {
  return (
    <Transform {...transform}>
      <CastShadow radius={80} />
      <StrokedPath d="M-44-40L-52-6M44-40L52-6" color={COLORS.brown} width={16} />
      <ShadedBox y={-44} width={140} height={22} radius={10} fill={COLORS.tan} />
    </Transform>
  );
}

export function GrownUpSpot() {
  return (
    <>
      <SpotBackdrop tone="lilac" />
      <Character
        species="bear"
        x={448}
        y={436}
        scale={0.58}
        pose={{ base: 'wave', leftHand: { x: -122, y: -140 } }}
        headTurn={-0.4}
        gaze={[-1, -0.8]}
        neck="bandana"
      />
      <Character
        species="bear"
        x={240}
        y={436}
        pose={{ rightHand: { x: 126, y: -88, bend: 8 } }}
        expression="calm"
        headTilt={6}
        headTurn={0.4}
        gaze={[1, 0.6]}
        glasses="round-glasses"
      />
      <GlossyHeart x={440} y={140} scale={0.32} rotation={12} />
    </>
  );
}

export function HelperSpot() {
  return (
    <>
      <SpotBackdrop tone="sky" />
      <StepStool x={450} y={440} />
      <Character
        species="bear"
        x={450}
        y={388}
        scale={0.62}
        expression="open-wide"
        gaze={[-1, -0.4]}
        neck="bandana"
        hasShadow={false}
      />
      <Character
        species="bear"
        x={205}
        y={438}
        pose={{ lean: 4, rightHand: { x: 140, y: -150, bend: 14 } }}
        expression="calm"
        headTurn={0.6}
        gaze={[1, 0.2]}
        glasses="round-glasses"
        heldRight={<Toothbrush x={-22} y={4} rotation={84} scale={0.76} isMirrored hasFoam />}
      />
      <FloatingBubbles
        area={[520, 110, 50, 170]}
        count={4}
        color={COLORS.sky}
        scaleRange={[0.3, 0.7]}
      />
    </>
  );
}

export function NoChildrenSpot() {
  return (
    <>
      <SpotBackdrop tone="mint" />
      <Fence x={420} y={410} scale={0.6} postCount={6} />
      <StumpHouse x={290} y={424} scale={0.96} isDoorOpen hasChimney={false} />
      <Character species="duck" x={226} y={452} scale={0.52} pose="wave" isMirrored />
      <FlowerPatch area={[470, 420, 80, 20]} count={3} />
      <Butterfly x={530} y={210} scale={0.32} rotation={14} />
    </>
  );
}

export function GoalSpot() {
  return (
    <>
      <SpotBackdrop tone="lilac" />
      <CastShadow x={440} y={434} radius={110} />
      <Transform x={290} y={150} scale={0.78}>
        <Jar />
      </Transform>
      <GridRepeat x={382} y={304} columnCount={3} rowCount={3} step={[54, 48]} stagger={8}>
        {(index) => <GoldStar scale={0.29} rotation={index * 23} />}
      </GridRepeat>

      <Character
        species="otter"
        x={210}
        y={436}
        scale={0.85}
        pose="reach"
        expression="joy"
        heldRight={<GoldStar x={20} y={-46} scale={0.5} rotation={12} expression="happy" />}
      />
      <Twinkles points="470,110 550,180 520,70" />
    </>
  );
}
