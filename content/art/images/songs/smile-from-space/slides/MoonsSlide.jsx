import { GrippedToothbrush } from '../../../../props/GrippedToothbrush.jsx';
import { Planet } from '../../../../props/Planet.jsx';
import { COLORS } from '../../../../shared/propColors.js';
import { Clover, FLYING_POSE, Pip } from '../cast.jsx';
import { Cosmos, NEON, NeonPath, StarFlare, ToothMoon } from '../Cosmos.jsx';

const MOONS = [
  { x: 900, y: 80, scale: 0.3, rotation: -30 },
  { x: 970, y: 156, scale: 0.42, rotation: -20 },
  { x: 1030, y: 262, scale: 0.58, rotation: -12 },
  { x: 1040, y: 420, scale: 0.78, rotation: -18 },
  { x: 950, y: 600, scale: 0.98, rotation: -22 },
  { x: 730, y: 725, scale: 1.2, rotation: -14 },
  { x: 440, y: 800, scale: 1.4, rotation: -6 },
  { x: 120, y: 830, scale: 1.6, rotation: 4 },
];

export function MoonsSlide() {
  return (
    <>
      <Cosmos />
      <Planet x={160} y={150} scale={0.95} color="#B55CF0" ringColor={NEON.cyan} />
      {MOONS.map((moon) => (
        <ToothMoon key={moon.y} {...moon} />
      ))}
      <NeonPath d="M-20 590Q90 590 170 540M-20 650Q110 650 200 610" color={NEON.pink} />
      <Pip
        x={650}
        y={410}
        scale={0.76}
        rotation={44}
        gaze={[1, 0.3]}
        pose={FLYING_POSE}
        heldRight={<GrippedToothbrush color={COLORS.lemon} rotation={36} scale={1.5} />}
      />
      <Clover
        x={250}
        y={600}
        rotation={48}
        gaze={[1, 0.6]}
        pose={FLYING_POSE}
        heldRight={<GrippedToothbrush color={NEON.cyan} rotation={58} scale={1.55} />}
      />
      <StarFlare x={520} y={700} scale={0.8} />
      <StarFlare x={1010} y={520} scale={0.6} />
    </>
  );
}
