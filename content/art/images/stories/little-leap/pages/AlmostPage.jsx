import { Goldfish } from '../../../../props/Goldfish.jsx';
import { ForegroundLeaves } from '../../../../scenery/ForegroundLeaves.jsx';
import { buildScallopPath } from '../../../../scenery/outlines.js';
import { Ripples } from '../../../../scenery/Ripples.jsx';
import { Water } from '../../../../scenery/Water.jsx';
import { Glow } from '../../../../shared/Glow.jsx';
import { Scatter } from '../../../../shared/Scatter.jsx';
import { Transform } from '../../../../shared/Transform.jsx';
import { Pip, SailingLadybug } from '../cast.jsx';
import { PinkLilyFromAbove, BigLilyPad } from '../landmarks.jsx';
import { PALETTE } from '../palette.js';
import { Spray } from '../splashes.jsx';

const SPLASH_RAY = 'M-60-160Q-2-200-18-268C-30-318 40-314 22-268Q2-200 60-160Z';
const RAY_SCALES = [
  1, 0.8, 0.95, 0.85, 0.74, 0.72, 0.76, 0.98, 0.8, 1.06, 0.84, 0.94, 1.1, 0.78, 0.9,
];
const STRETCHING_POSE = {
  headTilt: -34,
  headTurn: 0.5,
  leftHand: { x: -160, y: -110, bend: 14 },
  rightHand: { x: 134, y: -270, bend: 10 },
  leftFoot: { x: -70, y: 70, bend: 16, rotation: 60 },
  rightFoot: { x: 74, y: 66, bend: 16, rotation: 40 },
};

export function AlmostPage() {
  return (
    <>
      <Water area={[0, 0, 1200, 900]} colors={['#5FDDE0', '#1C9CD6']} />
      <Scatter
        area={[0, 0, 1200, 900]}
        count={34}
        maxRotation={90}
        opacity={0.13}
        scaleRange={[0.5, 1.4]}
      >
        <ellipse rx={30} ry={20} fill={PALETTE.deepWater} />
      </Scatter>
      {[290, 360, 450].map((radius, index) => (
        <circle
          key={radius}
          cx={430}
          cy={490}
          r={radius}
          fill="none"
          stroke={PALETTE.foam}
          strokeWidth={10 - index * 2}
          strokeDasharray="260 36"
          opacity={0.6 - index * 0.17}
        />
      ))}
      <Transform x={430} y={490} scale={1.12} rotation={-30}>
        {RAY_SCALES.map((scale, index) => (
          <path
            key={index}
            d={SPLASH_RAY}
            transform={`rotate(${index * 24 + scale * 40}) scale(${scale})`}
            fill={index % 3 ? PALETTE.foam : PALETTE.spray}
          />
        ))}
        <path
          d={buildScallopPath({ radiusX: 195, radiusY: 190, lobeCount: 15, seed: 4 })}
          fill={PALETTE.foam}
        />
        <path
          d={buildScallopPath({ radiusX: 160, radiusY: 150, lobeCount: 12, seed: 2 })}
          fill={PALETTE.shallows}
        />
        <Spray radius={320} angles={[-170, 10]} count={15} />
      </Transform>
      <BigLilyPad x={1066} y={530} flattening={1} scale={1.02}>
        <PinkLilyFromAbove x={-70} y={-40} />
      </BigLilyPad>
      <Pip
        x={315}
        y={605}
        scale={1.3}
        rotation={52}
        pose={STRETCHING_POSE}
        expression="happy"
        gaze={[1, 0.2]}
      />
      <Glow x={790} y={290} radius={100} radiusY={50} color={PALETTE.deepWater} />
      <Ripples x={755} y={300} scale={0.5} />
      <Goldfish x={850} y={280} scale={0.95} rotation={-28} expression="joy" />
      <SailingLadybug x={710} y={755} expression="joy" isMirrored />
      <BigLilyPad flattening={1} x={110} y={130} scale={0.24} rotation={40} />
      <BigLilyPad flattening={1} x={250} y={50} scale={0.16} rotation={-20} />
      <BigLilyPad flattening={1} x={560} y={890} scale={0.2} rotation={-60} />
      <ForegroundLeaves x={-40} y={950} scale={0.7} />
      <ForegroundLeaves x={1230} y={-40} scale={0.8} rotation={180} />
    </>
  );
}
