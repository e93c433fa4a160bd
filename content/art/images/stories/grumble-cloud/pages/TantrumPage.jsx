import { Crab } from '../../../../props/Crab.jsx';
import { SandBucket } from '../../../../props/SandBucket.jsx';
import { Sunburst } from '../../../../scenery/Sunburst.jsx';
import { MotionLines } from '../../../../shared/MotionLines.jsx';
import { ShadedPath } from '../../../../shared/ShadedPath.jsx';
import { Tint } from '../../../../shared/Tint.jsx';
import { Vignette } from '../../../../shared/Vignette.jsx';
import { Beach, DuneGrass } from '../Beach.jsx';
import { Bruno, PurpleStarfish } from '../cast.jsx';
import { SandSpray } from '../castles.jsx';
import { Breaker, Headland } from '../landmarks.jsx';
import { PALETTE } from '../palette.js';
import { LightningBolt, StormCloud } from '../weather.jsx';

const THROWING_POSE = {
  lean: -10,
  headTilt: 6,
  headTurn: 0.6,
  bodyTurn: 0.7,
  leftHand: { x: -156, y: -150, bend: 22 },
  rightHand: { x: 160, y: -208, bend: 6, gesture: 'spread' },
  leftFoot: { x: -30 },
  rightFoot: { x: 128, y: -52, bend: 4, rotation: -62 },
};

export function TantrumPage() {
  return (
    <>
      <g transform="translate(600 450) rotate(-8) scale(1.2) translate(-600 -450)">
        <Beach weather="fiery" horizonY={520} shore={[570, 590, 640, 730, 800]}>
          <Tint color="#E8617A" amount={0.35}>
            <Headland x={150} y={530} scale={0.42} isMirrored />
          </Tint>
          <Breaker x={950} y={630} scale={0.5} expression="surprised" isMirrored />
        </Beach>
      </g>
      <Sunburst x={430} y={520} opacity={0.1} />
      <LightningBolt x={200} y={290} scale={0.55} rotation={22} />
      <StormCloud x={400} y={190} scale={0.95} rotation={-5} color="#6E6A9C" faceY={10} />
      <Bruno
        x={440}
        y={815}
        scale={1.28}
        pose={THROWING_POSE}
        expression={{ base: 'angry', mouth: 'clenched' }}
        gaze={[1, -0.3]}
      />
      <MotionLines
        d="M680 490Q730 390 830 334M712 500Q760 420 840 384M680 420Q730 340 800 300"
        width={9}
      />
      <SandBucket x={870} y={310} rotation={68} scale={1.1} isEmpty />
      <ShadedPath
        d="M560 822Q690 790 690 690Q716 650 732 700Q770 630 796 668Q800 696 780 722Q850 690 856 734Q848 760 812 774Q880 780 850 812Q720 840 560 822Z"
        fill={PALETTE.castleLight}
      />
      <SandSpray area={[690, 600, 230, 190]} count={20} scaleRange={[0.3, 0.9]} />
      <PurpleStarfish x={780} y={610} rotation={40} expression="surprised" />
      <Crab x={170} y={770} scale={0.5} rotation={-16} expression="surprised" />
      <Vignette color="#8A1F5C" opacity={0.4} />
      <DuneGrass color="#6B4A8F" scale={0.75} />
    </>
  );
}
