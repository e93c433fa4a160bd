import { GrippedToothbrush } from '../../../../props/GrippedToothbrush.jsx';
import { Planet } from '../../../../props/Planet.jsx';
import { COLORS } from '../../../../shared/propColors.js';
import { Transform } from '../../../../shared/Transform.jsx';
import { Clover } from '../cast.jsx';
import { Cosmos, EarthHorizon, NEON, NeonPath, StarFlare } from '../Cosmos.jsx';
import { NeonRocket } from '../spacecraft.jsx';

export function OrbitSlide() {
  return (
    <>
      <Cosmos />
      <Transform y={60}>
        <EarthHorizon />
      </Transform>
      <NeonRocket x={210} y={370} rotation={12} scale={0.82} hasExhaust />
      <Planet x={1090} y={520} scale={0.5} ringColor={NEON.pink} />
      <NeonPath
        d="M280 440C400 480 320 660 460 660S600 590 700 590"
        color={COLORS.lemon}
        width={6}
      />
      <Clover
        x={760}
        y={656}
        scale={1.25}
        rotation={-16}
        expression={{ base: 'grin', effect: undefined }}
        pose={{
          leftHand: { x: -168, y: -156, bend: 14, gesture: 'open' },
          rightHand: { x: 170, y: -170, bend: 16 },
          headTilt: 8,
          leftFoot: { x: -40, y: 4, rotation: -34 },
          rightFoot: { x: 76, y: -4, bend: 8, rotation: 30 },
        }}
        heldRight={<GrippedToothbrush color={NEON.cyan} glowColor={NEON.pink} rotation={24} />}
      />
      <StarFlare x={752} y={404} scale={1.1} color={COLORS.lemon} />
    </>
  );
}
