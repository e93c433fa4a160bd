import { Character } from '../../characters/Character.jsx';
import { Globe } from '../../props/Globe.jsx';
import { Planet } from '../../props/Planet.jsx';
import { Rocket } from '../../props/Rocket.jsx';
import { Crater } from '../../scenery/Crater.jsx';
import { Hill } from '../../scenery/Hill.jsx';
import { OuterSpace } from '../../scenery/OuterSpace.jsx';
import { Rock } from '../../scenery/Rock.jsx';
import { Sun } from '../../scenery/Sun.jsx';
import { Gloss } from '../../shared/Gloss.jsx';
import { Glow } from '../../shared/Glow.jsx';
import { COLORS } from '../../shared/propColors.js';
import { ShadedBox } from '../../shared/ShadedBox.jsx';
import { StrokedPath } from '../../shared/StrokedPath.jsx';
import { Transform } from '../../shared/Transform.jsx';

function Astronaut(transform) {
  return (
    <Transform {...transform}>
      <ShadedBox y={-120} width={190} height={120} radius={30} fill={COLORS.steel} />
      <Character species="duck" pose="cheer" expression="joy" hasShadow={false} />
      <circle
        cy={-280}
        r={150}
        fill={COLORS.ice}
        fillOpacity={0.22}
        stroke={COLORS.ice}
        strokeWidth={8}
      />
      <Gloss d="M-124-310Q-110-380-50-400" width={14} />
    </Transform>
  );
}

export function SpaceScene() {
  return (
    <>
      <OuterSpace />
      <Glow x={40} y={40} radius={460} color={COLORS.pink} opacity={0.8} />
      <Sun x={40} y={40} scale={1.7} glowRadius={140} />
      <Planet
        x={950}
        y={290}
        scale={1.4}
        rotation={-14}
        ringColor={COLORS.lemon}
        expression="happy"
      />
      <Globe x={930} y={600} scale={0.72} expression="happy" />
      <Planet x={330} y={220} scale={0.45} color="#FF7A66" />
      <Planet x={1120} y={520} scale={0.3} color={COLORS.aqua} />
      <StrokedPath
        d="M520 500C430 470 420 640 330 600S280 520 240 540"
        color={COLORS.ice}
        width={6}
      />
      <Rocket x={600} y={450} scale={1.65} rotation={34} />
      <Astronaut x={250} y={620} scale={0.62} rotation={-16} />
      <Hill ridge={[830, 785, 770, 785, 830]} color="#CFC4F5" />
      <Crater x={330} y={840} scale={0.8} />
      <Crater x={680} y={815} scale={0.5} />
      <Crater x={900} y={870} />
      <Rock x={50} y={920} scale={1.4} color="#6A55BD" />
    </>
  );
}
