import { SPECIES } from '../../../../characters/species/index.js';
import { GrippedToothbrush } from '../../../../props/GrippedToothbrush.jsx';
import { GrippingPaw } from '../../../../props/GrippingPaw.jsx';
import { FloatingNotes } from '../../../../scenery/FloatingNotes.jsx';
import { Glow } from '../../../../shared/Glow.jsx';
import { COLORS } from '../../../../shared/propColors.js';
import { Tint } from '../../../../shared/Tint.jsx';
import { Twinkles } from '../../../../shared/Twinkles.jsx';
import { JazzBiscuit, JazzWillow } from '../cast.jsx';
import { DoubleBass } from '../instruments.jsx';
import { CityWindow, ClubCurtains, JazzClub, Spotlight } from '../JazzClub.jsx';

export function BluesSlide() {
  return (
    <>
      <Tint color="#10288F" amount={0.68}>
        <JazzClub />
        <CityWindow x={930} y={600} scale={1.15} />
        <ClubCurtains />
      </Tint>
      <Spotlight x={400} y={820} color="#6FC6FF" />
      <Tint color="#3F7FFF" amount={0.08}>
        <JazzBiscuit
          x={290}
          y={820}
          scale={1.45}
          expression={{ base: 'sad', mouth: 'smile' }}
          gaze={[1, 0]}
          neck={
            <>
              <DoubleBass x={104} y={170} scale={0.74} rotation={6} />
              <GrippingPaw
                x={138}
                y={-144}
                rotation={90}
                scale={0.9}
                color={SPECIES.dog.colors.paw}
              />
            </>
          }
          pose={{
            headTilt: -7,
            headTurn: 0.5,
            leftHand: { x: 84, y: -110, bend: -20, layer: 'front', gesture: 'spread' },
            rightHand: { x: 134, y: -296, bend: 20 },
          }}
        />
      </Tint>
      <Glow x={900} y={540} radius={380} opacity={0.45} />
      <JazzWillow
        x={930}
        y={840}
        scale={1.45}
        isMirrored
        gaze={[1, 0]}
        pose={{
          base: 'hands-on-hips',
          lean: 7,
          headTilt: -2,
          headTurn: 0.6,
          bodyTurn: 0.5,
          rightHand: { x: 172, y: -150, bend: 16 },
          leftFoot: { x: -70, y: -10, rotation: 34 },
        }}
        heldRight={<GrippedToothbrush rotation={14} color={COLORS.pink} glowColor="#FFF3C0" />}
      />
      <Twinkles points="620,400 700,370" scale={1.2} />
      <FloatingNotes area={[600, 150, 200, 130]} count={2} colors={[COLORS.sky]} />
    </>
  );
}
