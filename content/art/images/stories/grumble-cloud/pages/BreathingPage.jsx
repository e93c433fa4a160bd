import { GrumbleCloud } from '../../../../props/GrumbleCloud.jsx';
import { buildScallopPath } from '../../../../scenery/outlines.js';
import { Sunburst } from '../../../../scenery/Sunburst.jsx';
import { MotionLines } from '../../../../shared/MotionLines.jsx';
import { Transform } from '../../../../shared/Transform.jsx';
import { Beach, DuneGrass } from '../Beach.jsx';
import { Bruno, PurpleStarfish, Ripple } from '../cast.jsx';
import { Headland } from '../landmarks.jsx';

const BLOWING_POSE = {
  lean: -3,
  headTilt: -15,
  headTurn: 0.9,
  bodyTurn: 0.5,
  leftHand: { x: 0, y: -92, bend: -22, gesture: 'spread' },
  rightHand: { x: 128, y: -116, bend: 14, gesture: 'open', layer: 'back' },
};
const BLOWING_EXPRESSION = { base: 'asleep', brows: 'raised', mouth: 'round' };

/** Flows from the origin toward the upper right. */
function Breath(transform) {
  return (
    <Transform {...transform}>
      <path
        d="M0 0C90-20 110-110 100-210L200-220C210-90 130 10 0 0Z"
        fill="#FFFFFF"
        opacity={0.3}
      />
      <MotionLines
        d="M20-10C100-36 124-110 116-170C110-206 70-196 80-168M34 0C120-20 160-110 156-220M70 6C130-4 170-50 186-100"
        opacity={1}
      />
    </Transform>
  );
}

export function BreathingPage() {
  return (
    <>
      <Beach
        weather="fresh"
        horizonY={700}
        shore={[810, 800, 815, 800, 810]}
        sun={{ x: 690, y: 185, scale: 1.15, glowRadius: 460 }}
      >
        <Headland x={640} y={715} scale={0.34} />
      </Beach>
      <Sunburst x={690} y={185} opacity={0.18} />
      <MotionLines
        d={buildScallopPath({ radiusX: 290, radiusY: 135, lobeCount: 11, seed: 4 })}
        transform="translate(620 200)"
        width={6}
        strokeDasharray="4 20"
        opacity={0.6}
      />
      <GrumbleCloud
        x={600}
        y={300}
        scale={0.95}
        rotation={-6}
        color="#FFFFFF"
        expression="asleep"
      />
      <Bruno x={300} y={930} scale={1.7} pose={BLOWING_POSE} expression={BLOWING_EXPRESSION} />
      <Ripple
        x={925}
        y={935}
        scale={1.5}
        pose={BLOWING_POSE}
        expression={{ ...BLOWING_EXPRESSION, eyes: 'open' }}
        gaze={[1, -1]}
        isMirrored
      />
      <Breath x={345} y={585} scale={1.2} />
      <Breath x={890} y={632} scale={1.3} isMirrored />
      <PurpleStarfish x={670} y={870} expression="asleep" />
      <DuneGrass scale={0.85} />
    </>
  );
}
