import { CastShadow } from '../../../../scenery/CastShadow.jsx';
import { Cloud } from '../../../../scenery/Cloud.jsx';
import { Snowfall } from '../../../../scenery/Snowfall.jsx';
import { ShadedPath } from '../../../../shared/ShadedPath.jsx';
import { StrokedPath } from '../../../../shared/StrokedPath.jsx';
import { Tint } from '../../../../shared/Tint.jsx';
import { Transform } from '../../../../shared/Transform.jsx';
import { Vignette } from '../../../../shared/Vignette.jsx';
import { Cardinal, HillSnowman, Pebble } from '../cast.jsx';
import { LongSled } from '../LongSled.jsx';
import { PALETTE, WINTER_COLORS } from '../palette.js';
import { Scarf } from '../Scarf.jsx';
import { HollyBush, Snowscape, SnowSlope, SnowyPine } from '../Snowscape.jsx';
import { FrostedCheeks, Icicles, ShiverLines } from '../weather.jsx';

const SCENE_COLORS = WINTER_COLORS.dusk;
const BURIED_POSE = { base: 'hold', headTilt: -4 };

function WebbedSole(transform) {
  return (
    <Transform {...transform}>
      <ellipse cy={4} rx={40} ry={22} fill={PALETTE.snowShade} />
      <ShadedPath
        d="M-18 6Q-40-30-54-76Q-44-94-24-80Q0-112 24-80Q44-94 54-76Q40-30 18 6Q0 18-18 6Z"
        fill="#FFA12E"
      >
        <StrokedPath d="M-8-24L-22-76M8-24L22-76" color="#F07F1D" />
      </ShadedPath>
    </Transform>
  );
}

function SnowCap() {
  return (
    <Transform y={-18} scale={0.78}>
      <Icicles x={-50} y={14} scale={0.6} />
      <Icicles x={56} y={14} scale={0.5} />
      <ShadedPath
        d="M-90 18C-84-30-40-50 0-48C50-54 88-24 92 18Q70 30 50 14Q26 26 4 10Q-24 26-46 12Q-70 32-90 18Z"
        fill={PALETTE.snow}
        lightOffset={[-6, -6]}
      />
    </Transform>
  );
}

function StuckPebble(transform) {
  return (
    <Transform {...transform}>
      <ellipse cy={-160} rx={160} ry={50} fill={PALETTE.snowShade} />
      <Pebble
        y={100}
        scale={1.5}
        pose={BURIED_POSE}
        expression="sad"
        gaze={[0, 0]}
        glasses={<FrostedCheeks />}
        hat={<SnowCap />}
        hasShadow={false}
      />
      <ShadedPath
        d="M-160-160C-300-40-250 210 0 210C250 210 300-40 160-160Q136-176 114-146Q80-160 56-134Q26-148 0-130Q-30-148-58-134Q-84-160-114-146Q-136-176-160-160Z"
        fill="#E8F3FF"
        lightOffset={[-34, -30]}
        shadeOpacity={0.16}
      >
        <StrokedPath
          d="M-190-40Q-176-84-140-104M-60-70Q10-40 90-76M-40 20Q10 40 50 16M-50 150Q10 170 70 146M170-70Q200-30 204 10"
          color={PALETTE.snowShade}
          width={8}
        />
      </ShadedPath>

      <WebbedSole x={-170} y={100} rotation={-52} scale={1.2} />
      <WebbedSole x={166} y={80} rotation={46} scale={1.2} />
    </Transform>
  );
}

export function SnowballPage() {
  return (
    <>
      <Snowscape colors={SCENE_COLORS} horizonY={570}>
        <Cloud x={1000} y={100} scale={1.5} variant={1} color="#4559A8" />
      </Snowscape>
      <SnowSlope colors={SCENE_COLORS} ridge={[230, 380, 600, 670, 660]} />
      <HillSnowman x={130} y={292} scale={0.42} expression="surprised" />
      <Scarf points="168,250,9 210,230,10 250,250,10 300,220,11 340,236,11" hasFringe />
      <path
        d="M130 320C260 420 60 470 250 580C380 650 420 760 660 800L720 700C520 690 460 600 310 540C150 470 300 420 146 320Z"
        fill={SCENE_COLORS.shade}
        opacity={0.6}
      />
      <Tint color={SCENE_COLORS.trees} amount={0.45}>
        <SnowyPine x={1130} y={720} scale={1.3} />
      </Tint>
      <Snowfall count={90} />
      <Vignette x={700} color="#141C55" opacity={0.4} />
      <LongSled x={246} y={600} scale={0.8} rotation={228} />
      <ShadedPath
        d="M170 770Q180 730 222 726Q232 684 278 688Q316 660 350 700Q398 700 404 740Q430 748 432 770Q300 800 170 770Z"
        fill={SCENE_COLORS.snow}
      />
      <Cardinal x={104} y={476} />
      <CastShadow x={740} y={812} radius={270} />
      <StuckPebble x={710} y={610} rotation={7} />
      <ShiverLines x={750} y={330} radius={170} scale={1.3} />
      <HollyBush x={1140} y={960} color="#1B2F6E" snowColor={SCENE_COLORS.snow} />
    </>
  );
}
