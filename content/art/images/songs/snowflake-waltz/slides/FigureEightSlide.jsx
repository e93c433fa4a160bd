import { Toothbrush } from '../../../../props/Toothbrush.jsx';
import { CastShadow } from '../../../../scenery/CastShadow.jsx';
import { Snowfall } from '../../../../scenery/Snowfall.jsx';
import { COLORS } from '../../../../shared/propColors.js';
import { StrokedPath } from '../../../../shared/StrokedPath.jsx';
import { Twinkles } from '../../../../shared/Twinkles.jsx';
import { Fern, GLIDING_POSE, Pebble } from '../cast.jsx';
import { FrozenPond, LIGHTING, Snowbanks } from '../FrozenPond.jsx';

const FIGURE_EIGHT =
  'M640 660C780 500 1090 520 1090 650S780 810 640 660S170 520 170 660S500 820 640 660';

export function FigureEightSlide() {
  return (
    <>
      <FrozenPond lighting={{ ...LIGHTING.morning, ice: ['#A5E3FF', '#3F94E8'] }} shoreY={260} />
      <Snowfall count={30} />
      <StrokedPath d={FIGURE_EIGHT} color="white" width={46} opacity={0.3} />
      <StrokedPath d={FIGURE_EIGHT} color="white" width={20} />
      <Twinkles
        points="1060,560 900,790 200,740 960,510 420,800"
        color={COLORS.lemon}
        scale={1.3}
      />
      <CastShadow x={960} y={408} radius={50} />
      <Fern
        x={960}
        y={400}
        scale={0.5}
        isMirrored
        expression="joy"
        pose={{ base: 'cheer', offset: [0, -14] }}
      />
      <CastShadow x={400} y={670} radius={110} />
      <Pebble
        x={375}
        y={648}
        scale={1.15}
        gaze={[1, 0.7]}
        pose={{
          ...GLIDING_POSE,
          headTurn: 0.7,
          headTilt: -4,
          leftHand: { x: 40, y: -124, bend: -16, layer: 'front' },
          rightHand: { x: 108, y: -96, bend: -10 },
        }}
        heldRight={
          <Toothbrush x={-140} y={-60} rotation={113} scale={1.95} color={COLORS.purple} />
        }
      />
      <Snowbanks />
    </>
  );
}
