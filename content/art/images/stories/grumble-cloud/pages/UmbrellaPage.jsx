import { Crab } from '../../../../props/Crab.jsx';
import { Droplet } from '../../../../props/Droplet.jsx';
import { Sailboat } from '../../../../props/Sailboat.jsx';
import { Ripples } from '../../../../scenery/Ripples.jsx';
import { Glow } from '../../../../shared/Glow.jsx';
import { GradientPath } from '../../../../shared/GradientPath.jsx';
import { MotionLines } from '../../../../shared/MotionLines.jsx';
import { Scatter } from '../../../../shared/Scatter.jsx';
import { Beach, DuneGrass } from '../Beach.jsx';
import { Bruno, PurpleStarfish, Ripple } from '../cast.jsx';
import { Headland } from '../landmarks.jsx';
import { BeachUmbrella, StormCloud } from '../weather.jsx';

const SLUMPED_POSE = { base: 'sit', lean: 4, headTilt: 6, headTurn: 0.3 };
const SHELTERING_POSE = {
  base: 'sit',
  lean: 2,
  headTilt: 3,
  headTurn: 0.6,
  rightHand: { x: 148, y: -106, bend: 14 },
  leftHand: { x: 10, y: -84, bend: -18 },
};
const RAIN_AREAS = [
  [195, 170, 80, 620],
  [945, 170, 80, 620],
  [270, 270, 680, 130],
];

function RainColumn() {
  return (
    <g>
      <GradientPath
        d="M200 160H1010L1075 790H945L905 420H315L275 790H135Z"
        colors={['#3D3C96', '#5C7FD6']}
        opacity={0.88}
      />
      <ellipse cx={605} cy={790} rx={480} ry={66} fill="#79A5E6" />
      <ellipse cx={610} cy={776} rx={336} ry={62} fill="#FFE6AE" />
      <MotionLines
        d="M210 160L155 780M250 190L215 780M296 420L262 780M1000 160L1055 780M965 190L1000 780M926 440L958 780"
        width={4}
        strokeDasharray="46 60"
        opacity={0.4}
      />
      <Ripples x={205} y={790} scale={0.5} />
      <Ripples x={1012} y={795} scale={0.5} />
      {RAIN_AREAS.map((area, index) => (
        <Scatter key={index} area={area} count={16} seed={index} scaleRange={[0.5, 0.8]}>
          <Droplet color="#BDEBFF" />
        </Scatter>
      ))}
    </g>
  );
}

export function UmbrellaPage() {
  return (
    <>
      <Beach weather="sunny" horizonY={500} shore={[630, 610, 630, 615, 640]}>
        <Headland x={1115} y={520} scale={0.5} />
        <Sailboat x={95} y={535} scale={0.3} />
      </Beach>
      <RainColumn />
      <StormCloud x={605} y={128} scale={1.6} color="#6660A8" expression="sad" faceY={36} />
      <Glow x={620} y={560} radius={380} radiusY={280} color="#FFE2A8" opacity={0.85} />
      <Bruno x={448} y={810} scale={1.04} pose={SLUMPED_POSE} expression="sad" gaze={[0.5, 0.8]} />
      <Ripple
        x={765}
        y={810}
        scale={0.94}
        pose={SHELTERING_POSE}
        expression="calm"
        gaze={[1, -0.2]}
        heldRight={<BeachUmbrella shaftLength={292} rotation={3} />}
        isMirrored
      />
      <PurpleStarfish x={85} y={730} rotation={-10} />
      <Crab x={1122} y={730} scale={0.42} expression="sad" />
      <DuneGrass scale={0.7} />
    </>
  );
}
