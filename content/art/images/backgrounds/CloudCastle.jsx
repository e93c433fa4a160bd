import { GoldStar } from '../../props/GoldStar.jsx';
import { HotAirBalloon } from '../../props/HotAirBalloon.jsx';
import { Cloud } from '../../scenery/Cloud.jsx';
import { buildScallopPath } from '../../scenery/outlines.js';
import { Rainbow } from '../../scenery/Rainbow.jsx';
import { Sky } from '../../scenery/Sky.jsx';
import { StarField } from '../../scenery/StarField.jsx';
import { Sun } from '../../scenery/Sun.jsx';
import { Glow } from '../../shared/Glow.jsx';
import { GradientPath } from '../../shared/GradientPath.jsx';
import { mixColors } from '../../shared/mixColors.js';
import { COLORS } from '../../shared/propColors.js';
import { Scatter } from '../../shared/Scatter.jsx';
import { Sparkle } from '../../shared/Sparkle.jsx';
import { StrokedPath } from '../../shared/StrokedPath.jsx';
import { Transform } from '../../shared/Transform.jsx';
import { Castle } from './Castle.jsx';

function CloudBank({ y, color, seed }) {
  return (
    <Transform x={600} y={y}>
      <GradientPath
        d={buildScallopPath({ radiusX: 900, radiusY: 300, lobeCount: 30, seed })}
        colors={[color, mixColors(color, '#B79BF5', 0.55)]}
      />
    </Transform>
  );
}

function HangingStar({ x, y, scale }) {
  return (
    <>
      <StrokedPath d={`M${x} 0V${y}`} color="#FFFFFF" width={3} opacity={0.7} />
      <Glow x={x} y={y} radius={scale * 260} color="#FFF6C9" />
      <GoldStar x={x} y={y} scale={scale} expression="happy" />
    </>
  );
}

export function CloudCastle() {
  return (
    <>
      <Sky colors={['#8F8CF5', '#D6A8F7', '#FFC9DE', '#FFEFC9']} horizonY={950} />
      <StarField area={[0, 0, 1200, 520]} count={40} />
      <Sun x={520} y={850} hasRays={false} color="#FFF0B3" glowRadius={520} />
      <Rainbow x={400} y={930} radius={470} opacity={0.85} />
      <Cloud x={720} y={330} variant={1} scale={0.7} color="#FFE8F5" />
      <HotAirBalloon x={190} y={800} scale={0.7} color={COLORS.mint} rotation={-5} />
      <CloudBank y={1190} color="#FFD9EC" seed={2} />
      <Castle x={960} y={930} scale={1.02} />
      <Cloud x={830} y={960} scale={0.9} color="#FFF3FA" />
      <Cloud x={1110} y={965} color="#FFF3FA" />
      <Cloud x={70} y={950} scale={1.2} color="#FFF3FA" />
      <CloudBank y={1310} color="#FFFFFF" seed={5} />
      <Scatter area={[60, 1100, 1080, 280]} count={12}>
        <GradientPath
          d="M-110 30C-110-14-66-26-46-8C-34-60 40-58 48-8C76-24 110-4 110 30Z"
          colors={['#EDE0FF', '#EDE0FF00']}
        />
      </Scatter>
      <Scatter area={[40, 1040, 1120, 380]} count={14} seed={8} scaleRange={[0.8, 1.5]}>
        <Sparkle color={COLORS.gold} />
      </Scatter>
      <GoldStar x={1060} y={1280} scale={0.62} rotation={14} expression="asleep" />
      <Cloud x={600} y={1530} scale={1.8} variant={1} color="#FFF3FA" />
      <Cloud x={90} y={1450} scale={2} color="#FFE3F1" />
      <Cloud x={1120} y={1470} scale={1.8} color="#FFE3F1" isMirrored />
      <HangingStar x={110} y={330} scale={0.4} />
      <HangingStar x={270} y={220} scale={0.28} />
      <HangingStar x={1100} y={250} scale={0.34} />
      <Cloud x={130} y={40} scale={1.7} variant={1} color="#F0E3FF" />
      <Cloud x={1130} y={30} scale={1.4} color="#F0E3FF" />
    </>
  );
}
