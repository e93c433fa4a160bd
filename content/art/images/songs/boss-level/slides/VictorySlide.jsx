import { Glow } from '../../../../shared/Glow.jsx';
import { FIREWORK_BITMAP, SHIELD_BITMAP, TOOTH_BITMAP, TROPHY_BITMAP } from '../bitmaps.js';
import { PlayerMilo } from '../cast.jsx';
import { Castle } from '../Castle.jsx';
import { GameWorld } from '../GameWorld.jsx';
import { PixelSprite } from '../PixelSprite.jsx';

export function VictorySlide() {
  return (
    <>
      <GameWorld topColor="#140D4D" horizonColor="#C23FD6" horizonY={680} />
      <PixelSprite bitmap={FIREWORK_BITMAP} x={210} y={350} scale={19} color="#FFD633" />
      <PixelSprite bitmap={FIREWORK_BITMAP} x={1030} y={330} scale={17} color="#2FF0C8" />
      <PixelSprite bitmap={FIREWORK_BITMAP} x={440} y={140} scale={9} color="#FF6FB5" />
      <PixelSprite bitmap={FIREWORK_BITMAP} x={800} y={140} scale={9} color="#4FC3FF" />
      <Glow x={600} y={400} radius={400} />
      <Castle x={600} y={660} />
      <PlayerMilo
        x={590}
        y={664}
        scale={1.2}
        expression="joy"
        pose={{
          base: 'cheer',
          lean: -4,
          leftHand: { x: -130, y: -140, gesture: undefined },
          rightHand: { x: 196, y: -186, gesture: undefined },
          leftFoot: { x: -60 },
          rightFoot: { x: 64 },
        }}
        heldRight={<PixelSprite bitmap={TROPHY_BITMAP} x={6} y={42} scale={14} />}
      />
      <PixelSprite bitmap={SHIELD_BITMAP} x={400} y={610} scale={16} />
      <PixelSprite bitmap={TOOTH_BITMAP} x={400} y={548} scale={5} color="#FF9CC4" />
    </>
  );
}
