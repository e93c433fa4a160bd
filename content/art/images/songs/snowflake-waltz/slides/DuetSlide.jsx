import { Snowflake } from '../../../../props/Snowflake.jsx';
import { CastShadow } from '../../../../scenery/CastShadow.jsx';
import { Snowfall } from '../../../../scenery/Snowfall.jsx';
import { Glow } from '../../../../shared/Glow.jsx';
import { MotionLines } from '../../../../shared/MotionLines.jsx';
import { COLORS } from '../../../../shared/propColors.js';
import { Twinkles } from '../../../../shared/Twinkles.jsx';
import { Fern, GLIDING_POSE, Pebble } from '../cast.jsx';
import { FrozenPond, LIGHTING, Reflected, Snowbanks } from '../FrozenPond.jsx';

export function DuetSlide() {
  return (
    <>
      <FrozenPond lighting={LIGHTING.morning} shoreY={560} />
      <Snowfall count={40} seed={9} />
      <Glow x={600} y={210} radius={200} color="#FFFFFF" />
      <Snowflake x={580} y={170} color="#FFFFFF" rotation={10} scale={0.9} />
      <Snowflake x={170} y={140} color="#FFFFFF" scale={0.65} />
      <Snowflake x={1070} y={160} color="#FFFFFF" scale={0.5} rotation={20} />
      <Twinkles points="450,110 710,110 270,90 590,330" color={COLORS.lemon} />
      <MotionLines
        d="M380 792C120 790 100 690 260 670M820 792C1100 790 1100 690 950 670M400 800Q600 860 810 800"
        width={6}
      />
      <CastShadow x={400} y={794} radius={120} />
      <CastShadow x={810} y={794} radius={120} />
      <Reflected y={792}>
        <Fern x={826} y={770} scale={1.25} isMirrored pose={GLIDING_POSE} gaze={[0.6, 0]} />
        <Pebble x={386} y={770} scale={1.25} pose={GLIDING_POSE} expression="joy" />
      </Reflected>
      <Snowbanks />
    </>
  );
}
