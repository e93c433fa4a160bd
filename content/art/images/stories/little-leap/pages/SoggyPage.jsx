import { Dragonfly } from '../../../../props/Dragonfly.jsx';
import { Droplet } from '../../../../props/Droplet.jsx';
import { Goldfish } from '../../../../props/Goldfish.jsx';
import { Cloud } from '../../../../scenery/Cloud.jsx';
import { CornerLeaves } from '../../../../scenery/CornerLeaves.jsx';
import { FloatingBubbles } from '../../../../scenery/FloatingBubbles.jsx';
import { Hill } from '../../../../scenery/Hill.jsx';
import { LeafSprig } from '../../../../scenery/LeafSprig.jsx';
import { LightRays } from '../../../../scenery/LightRays.jsx';
import { Rock } from '../../../../scenery/Rock.jsx';
import { GradientPath } from '../../../../shared/GradientPath.jsx';
import { Scatter } from '../../../../shared/Scatter.jsx';
import { ShadedPath } from '../../../../shared/ShadedPath.jsx';
import { StrokedPath } from '../../../../shared/StrokedPath.jsx';
import { LeafWing, Pip, SailingLadybug } from '../cast.jsx';
import { DistantLilyPad, JumpingStone } from '../landmarks.jsx';
import { DAYLIGHT, PALETTE } from '../palette.js';
import { Pond } from '../Pond.jsx';
import { LeapTrail } from '../splashes.jsx';

const SURFACE =
  'M0 528q50-22 100 0t100 0t100 0t100 0t100 0t100 0t100 0t100 0t100 0t100 0t100 0t100 0';
const SLUMPED_POSE = {
  base: 'sit',
  headTilt: 4,
  leftHand: { x: -116, y: -84, bend: -8 },
  rightHand: { x: 116, y: -84, bend: -8 },
  leftFoot: { x: -100, rotation: -40 },
  rightFoot: { x: 100, rotation: 40 },
};

function SoggyLeaf() {
  return (
    <g transform="translate(0 -12)">
      <StrokedPath d="M70-42Q110-50 124-86" color={PALETTE.reed} width={12} />
      <ShadedPath
        d="M84-38C40-110-130-110-196-30Q-236 30-220 130C-170 90-168 20-130-14Q-20 14 84-38Z"
        fill={PALETTE.leaf}
      >
        <StrokedPath
          d="M84-40C-60-60-190-70-210 90M-10-48L-50-78M-10-48L-44-18M-96-44L-140-56"
          color="#A8EB85"
          width={7}
        />
      </ShadedPath>
      <Droplet x={-220} y={200} scale={1.2} color={PALETTE.spray} />
    </g>
  );
}

function PondBed() {
  return (
    <g>
      <GradientPath d={`${SURFACE}V900H0Z`} colors={['#48BFDB', '#1A68AD']} />
      <LightRays x={330} y={520} length={420} opacity={0.25} />
      {[60, 170, 800, 1010, 1130].map((x, index) => (
        <LeafSprig
          key={x}
          x={x}
          y={820}
          scale={0.7 + (index % 2) * 0.25}
          rotation={index * 5 - 10}
          color="#1F97A8"
        />
      ))}
      <Hill ridge={[810, 770, 738, 775, 800]} color="#D9D29E" />
      <Scatter area={[40, 810, 1120, 80]} count={9} scaleRange={[0.25, 0.5]}>
        <Rock />
      </Scatter>
    </g>
  );
}

export function SoggyPage() {
  return (
    <>
      <Pond daylight={DAYLIGHT.overcast} horizonY={410} panX={90}>
        <Cloud x={220} y={150} variant={1} color="#DDE4F5" />
        <Cloud x={1020} y={110} color="#CBD5EE" />
      </Pond>
      <JumpingStone x={140} y={436} scale={0.34} />
      <DistantLilyPad x={1010} y={474} scale={0.36} />
      <LeapTrail d="M140 414Q170 290 240 300T340 380Q370 440 376 490" width={8} />
      <PondBed />
      <Pip
        x={590}
        y={760}
        scale={1.55}
        pose={SLUMPED_POSE}
        expression="sad"
        gaze={[-0.7, -0.6]}
        hat={<SoggyLeaf />}
        hasShadow
      />
      <LeafWing x={290} y={760} rotation={-52} scale={0.75} />
      <path d={`${SURFACE}V900H0Z`} fill="#1FA0DB" opacity={0.2} />
      <StrokedPath d={SURFACE} color={PALETTE.spray} width={9} />
      <Goldfish x={960} y={745} scale={1.15} rotation={12} expression="surprised" isMirrored />
      <FloatingBubbles area={[800, 550, 70, 70]} count={3} scaleRange={[0.3, 0.6]} />
      <FloatingBubbles area={[120, 570, 240, 140]} count={5} scaleRange={[0.3, 0.7]} />
      <Dragonfly x={920} y={360} scale={0.85} rotation={-24} expression="surprised" />
      <SailingLadybug x={265} y={536} expression="surprised" />
      <CornerLeaves color="#0D5A80" scale={0.65} />
    </>
  );
}
