import { Character } from '../../characters/Character.jsx';
import { GlossyHeart } from '../../props/GlossyHeart.jsx';
import { GoldStar } from '../../props/GoldStar.jsx';
import { SmallBlossom } from '../../props/SmallBlossom.jsx';
import { Confetti } from '../../scenery/Confetti.jsx';
import { FlowerPatch } from '../../scenery/FlowerPatch.jsx';
import { Foliage } from '../../scenery/Foliage.jsx';
import { Footpath } from '../../scenery/Footpath.jsx';
import { Rainbow } from '../../scenery/Rainbow.jsx';
import { Sunburst } from '../../scenery/Sunburst.jsx';
import { darkenColor } from '../../shared/mixColors.js';
import { COLORS } from '../../shared/propColors.js';
import { ShadedBox } from '../../shared/ShadedBox.jsx';
import { ShadedPath } from '../../shared/ShadedPath.jsx';
import { StrokedPath } from '../../shared/StrokedPath.jsx';
import { Symmetric } from '../../shared/Symmetric.jsx';
import { Transform } from '../../shared/Transform.jsx';
import { SpotBackdrop } from './SpotBackdrop.jsx';

const ARCH_ANGLES = [-90, 90, -60, 60, -30, 30, 0];

function GateDoor() {
  return (
    <>
      <StrokedPath d="M0-40H100M0-104H100" color={darkenColor(COLORS.mint)} width={13} />
      <StrokedPath
        d="M14-12V-126M40-12V-144M66-12V-156M92-12V-162"
        color={COLORS.mint}
        width={19}
      />
    </>
  );
}

/** Origin at bottom center; 340 units wide and 380 high. */
function GardenGate({ isOpen, ...transform }) {
  return (
    <Transform {...transform}>
      <ShadedPath d="M-116 0V-210C-116-364 116-364 116-210V0Z" fill="#FFF3B8" shadeOpacity={0}>
        <Sunburst y={-150} opacity={0.6} />
        <Rainbow y={-110} scale={0.42} />
        <path d="M-120-110Q0-150 120-110V0H-120Z" fill="#93E27F" />
        <Footpath x={14} y={-130} scale={0.26} />
        <GoldStar y={-224} scale={0.38} expression="joy" />
      </ShadedPath>
      <Symmetric>
        <ShadedBox x={120} y={-110} width={26} height={224} fill={COLORS.cream} />
        <g transform={`translate(-108 0) ${isOpen ? 'scale(-0.7 1) skewY(8)' : ''}`}>
          <GateDoor />
        </g>
      </Symmetric>
      {ARCH_ANGLES.map((angle, index) => (
        <Transform key={angle} y={-214} rotation={angle}>
          <Foliage y={-124} radiusX={46} radiusY={42} rotation={-angle} seed={index} />
          <SmallBlossom y={-126} scale={0.85} color={index % 3 ? COLORS.blush : '#FFFFFF'} />
        </Transform>
      ))}
      {!isOpen && <GlossyHeart y={-84} scale={0.3} />}
    </Transform>
  );
}

function GoldKey() {
  return (
    <Transform x={10} y={-46} rotation={12}>
      <StrokedPath d="M0-6V-100M0-94H26M0-70H20" color={COLORS.amber} width={14} />
      <circle cy={18} r={26} fill="none" stroke={COLORS.amber} strokeWidth={14} />
    </Transform>
  );
}

export function PaywallSpot() {
  return (
    <>
      <SpotBackdrop tone="pink" />
      <GardenGate x={400} y={424} />
      <Character
        species="deer"
        x={172}
        y={444}
        scale={0.66}
        pose="wave"
        isMirrored
        heldRight={<GoldKey />}
      />
      <FlowerPatch area={[520, 424, 60, 16]} count={3} />
    </>
  );
}

export function UnlockedSpot() {
  return (
    <>
      <SpotBackdrop tone="peach" />
      <Confetti area={[40, 30, 560, 220]} count={30} />
      <GardenGate x={320} y={416} isOpen />
      <Character species="deer" x={115} y={450} scale={0.52} pose="jump" expression="joy" />
      <Character
        species="fox"
        x={525}
        y={450}
        scale={0.56}
        pose="cheer"
        expression="joy"
        hat="party-hat"
        isMirrored
      />
    </>
  );
}
