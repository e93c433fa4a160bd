import { Character } from '../../../../characters/Character.jsx';
import { Fedora } from '../../../../props/Fedora.jsx';
import { Moon } from '../../../../scenery/Moon.jsx';
import { Glow } from '../../../../shared/Glow.jsx';
import { COLORS } from '../../../../shared/propColors.js';
import { Vignette } from '../../../../shared/Vignette.jsx';
import { AgentZiggy } from '../cast.jsx';
import { GermJar } from '../evidence.jsx';
import { RoofVent, Rooftop } from '../Rooftop.jsx';

export function CaseClosedSlide() {
  return (
    <>
      <Rooftop seed={5}>
        <Moon x={630} y={270} scale={2.9} glowRadius={170} />
      </Rooftop>
      <Vignette color="#070A2B" />
      <Glow x={600} y={800} radius={640} radiusY={110} color="#9FC6FF" />
      <GermJar x={640} y={795} scale={1.12} />
      <AgentZiggy
        x={285}
        y={800}
        scale={1.38}
        expression={{ base: 'grin', eyes: ['open', 'squeezed'] }}
        pose={{
          base: 'hands-on-hips',
          lean: 6,
          headTilt: -10,
          headTurn: 0.3,
          rightHand: { x: 166, y: -150, bend: 14, gesture: 'spread' },
          rightFoot: { x: 66, y: -6, rotation: -24 },
        }}
      />

      <Character
        species="owl"
        x={965}
        y={800}
        scale={1.25}
        isMirrored
        expression="grin"
        neck="bow-tie"
        hat={<Fedora scale={0.8} rotation={8} color="#D92F50" bandColor={COLORS.ink} />}
        pose={{
          base: 'hands-on-hips',
          lean: -4,
          headTurn: 0.3,
          rightHand: { x: 146, y: -200, bend: 14, gesture: 'open' },
        }}
      />
      <RoofVent x={1170} y={1030} isMirrored />
    </>
  );
}
