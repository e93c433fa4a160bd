import { Loudspeaker } from '../../../../props/Loudspeaker.jsx';
import { FloatingNotes } from '../../../../scenery/FloatingNotes.jsx';
import { Glow } from '../../../../shared/Glow.jsx';
import { COLORS } from '../../../../shared/propColors.js';
import { Symmetric } from '../../../../shared/Symmetric.jsx';
import { Transform } from '../../../../shared/Transform.jsx';
import { FunkyPip, FunkyTimber } from '../cast.jsx';
import { RainbowSwirl, Sidewalk } from '../CityBlock.jsx';

export function DanceOffSlide() {
  return (
    <>
      <RainbowSwirl x={600} y={330} />
      <Glow x={600} y={430} radius={560} color="#FFFBE0" opacity={0.95} />
      <Sidewalk />
      <Transform x={600}>
        <Symmetric>
          <Loudspeaker x={500} y={760} scale={1.15} />
          <Loudspeaker x={500} y={486} rotation={-3} coneColor="#2FD6B8" />
        </Symmetric>
      </Transform>
      <FunkyPip
        x={450}
        y={790}
        scale={1.2}
        expression="grin"
        pose={{
          base: 'jump',
          offset: [0, -110],
          lean: -8,
          leftHand: { x: -170, y: -290 },
          rightHand: { x: 140, y: -350 },
          leftFoot: { x: -140, y: -130, rotation: -50 },
          rightFoot: { x: 130, y: -150, rotation: -56 },
        }}
      />
      <FunkyTimber
        x={790}
        y={810}
        scale={1.15}
        expression="joy"
        isMirrored
        pose={{
          base: 'stomp',
          lean: -10,
          leftHand: { x: -150, y: -190, bend: 28 },
          rightHand: { x: 110, y: -100, bend: -28 },
          rightFoot: { x: 110, y: -30, rotation: -40 },
        }}
      />
      <FloatingNotes area={[640, 120, 320, 120]} count={2} colors={[COLORS.plum]} />
    </>
  );
}
