import { Footpath } from '../../../../scenery/Footpath.jsx';
import { FramingTrunk } from '../../../../scenery/FramingTrunk.jsx';
import { Moon } from '../../../../scenery/Moon.jsx';
import { RoundWindow } from '../../../../scenery/RoundWindow.jsx';
import { Glow } from '../../../../shared/Glow.jsx';
import { StrokedPath } from '../../../../shared/StrokedPath.jsx';
import { Tint } from '../../../../shared/Tint.jsx';
import { Vignette } from '../../../../shared/Vignette.jsx';
import { Clover, NightSnail } from '../cast.jsx';
import { CloverHouse } from '../CloverHouse.jsx';
import { DarkCanopy, Forest, GlowingToadstools, Undergrowth } from '../Forest.jsx';
import { GlowingLantern, Halo, RimLight } from '../lighting.jsx';
import { PALETTE } from '../palette.js';

const TIPTOE_POSE = {
  base: 'walk',
  lean: -5,
  headTilt: 2,
  offset: [0, -14],
  leftHand: { x: 6, y: -112, bend: -26, layer: 'front' },
  rightHand: { x: 132, y: -146, bend: 12, layer: 'middle' },
  leftFoot: { x: -30, y: -14, rotation: 42 },
  rightFoot: { x: 54, y: -26, bend: 18, rotation: 24 },
};

export function DarkPathPage() {
  return (
    <>
      <Forest
        horizonY={430}
        trunkPositions={[190, 650, 1120]}
        farTrunkPositions={[90, 300, 450, 560, 730, 1060]}
      >
        <Moon x={880} y={175} scale={0.5} isCrescent />
      </Forest>
      <g transform="translate(880 452) skewX(-38)">
        <Footpath color="#5C86CC" scale={1.05} />
      </g>
      <Tint color="#22388A" amount={0.35}>
        <CloverHouse x={920} y={455} scale={0.15} />
      </Tint>
      <Glow x={873} y={389} radius={110} opacity={1} />
      <RoundWindow x={873} y={389} scale={0.55} />
      <Vignette x={560} y={520} color={PALETTE.night} opacity={0.7} />
      <Halo x={500} y={775} radius={300} flattening={0.26} />
      <Halo x={545} y={650} radius={210} />
      <GlowingLantern x={536} y={612} scale={0.7} rotation={-14} />
      <RimLight direction={[1, 0.3]}>
        <Clover
          x={385}
          y={780}
          scale={1.25}
          pose={TIPTOE_POSE}
          expression={{ base: 'scared', mouth: 'wavy' }}
          headTurn={0.3}
          gaze={[-1, -0.2]}
        />
      </RimLight>
      <StrokedPath
        d="M196 400l-14 18l14 18l-14 18l14 18M168 416l-10 14l10 14l-10 14M548 390l14 18l-14 18l14 18l-14 18M578 406l10 14l-10 14l10 14"
        color="#BFD8FF"
        width={6}
      />
      <FramingTrunk x={-20} color="#1A2263" />
      <FramingTrunk x={1240} color="#1A2263" isMirrored />
      <DarkCanopy y={-40} />
      <GlowingToadstools x={960} y={760} />
      <NightSnail x={958} y={672} />
      <Undergrowth />
    </>
  );
}
