import { DentalMirror } from '../../../../props/DentalMirror.jsx';
import { Fedora } from '../../../../props/Fedora.jsx';
import { MoodyBug } from '../../../../props/MoodyBug.jsx';
import { BrickWall } from '../../../../scenery/BrickWall.jsx';
import { CastShadow } from '../../../../scenery/CastShadow.jsx';
import { Chimney } from '../../../../scenery/Chimney.jsx';
import { Moon } from '../../../../scenery/Moon.jsx';
import { Glow } from '../../../../shared/Glow.jsx';
import { COLORS } from '../../../../shared/propColors.js';
import { ShadedBox } from '../../../../shared/ShadedBox.jsx';
import { Transform } from '../../../../shared/Transform.jsx';
import { Twinkles } from '../../../../shared/Twinkles.jsx';
import { Vignette } from '../../../../shared/Vignette.jsx';
import { AgentZiggy } from '../cast.jsx';
import { HeistPlan } from '../evidence.jsx';
import { Rooftop } from '../Rooftop.jsx';

export function StakeoutSlide() {
  return (
    <>
      <Rooftop seed={5} />
      <Vignette color="#070A2B" />
      <Moon x={1020} y={190} scale={0.9} />
      <CastShadow x={620} y={800} radius={140} />
      <Glow x={930} y={620} radius={340} color={COLORS.lime} opacity={0.7} />
      <CastShadow x={930} y={775} radius={220} />
      <Chimney x={590} y={400} scale={1.1} color="#D9795E" />
      <BrickWall x={500} y={400} width={210} height={400} color="#B8506B" />
      <ShadedBox x={935} y={690} width={170} height={130} fill={COLORS.bark} />
      <MoodyBug x={935} y={628} scale={1.25} isSly>
        <Fedora y={-138} scale={0.56} rotation={8} color="#7A3FC4" bandColor={COLORS.gold} />
      </MoodyBug>
      <MoodyBug x={785} y={775} scale={0.95} rotation={6} color="#C58BFF" isSly />
      <MoodyBug x={1080} y={780} scale={0.95} rotation={-8} color="#FFB23D" isSly />
      <HeistPlan x={932} y={716} rotation={-3} scale={0.8} />
      <AgentZiggy
        x={275}
        y={975}
        scale={1.8}
        expression={{ base: 'determined', brows: ['firm', 'raised'] }}
        gaze={[1, -0.6]}
        pose={{
          lean: 4,
          headTilt: -6,
          headTurn: 0.6,
          leftHand: { x: -10, y: -110, bend: -22, layer: 'front' },
          rightHand: { x: 188, y: -226, bend: 26 },
        }}
        heldRight={
          <Transform rotation={30}>
            <DentalMirror y={24} />
            <MoodyBug x={16} y={-122} scale={0.42} rotation={-30} isSly />
          </Transform>
        }
      />
      <Twinkles points="850,230 760,200" color="#FFFFFF" scale={1.4} />
    </>
  );
}
