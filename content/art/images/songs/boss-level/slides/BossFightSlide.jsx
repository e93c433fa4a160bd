import { Glow } from '../../../../shared/Glow.jsx';
import { COLORS } from '../../../../shared/propColors.js';
import { FIREWORK_BITMAP, KING_BITMAP } from '../bitmaps.js';
import { PlayerMilo, PowerBrush } from '../cast.jsx';
import { Blocks, GameWorld, HealthBar, Lives } from '../GameWorld.jsx';
import { PixelSprite } from '../PixelSprite.jsx';

export function BossFightSlide() {
  return (
    <>
      <GameWorld topColor="#240B45" horizonColor="#FF4F6E" />
      <Glow x={850} y={500} radius={460} color={COLORS.lime} />
      <Blocks y={780} columnCount={15} rowCount={2} color="#4B3585" turfColor="#FF9A2E" />
      <PixelSprite bitmap={KING_BITMAP} x={860} y={782} scale={26} />
      <HealthBar x={645} y={155} />
      <Lives />
      <PlayerMilo
        x={240}
        y={784}
        scale={1.08}
        expression="determined"
        gaze={[1, -0.6]}
        pose={{
          lean: 8,
          offset: [0, 10],
          headTurn: 0.8,
          bodyTurn: 0.7,
          headTilt: -16,
          leftHand: { x: -110, y: -130, bend: -24 },
          rightHand: { x: 160, y: -150, bend: 20 },
          leftFoot: { x: -96, y: -6, rotation: 20 },
          rightFoot: { x: 76, bend: 22 },
        }}
        heldRight={<PowerBrush rotation={24} scale={1.6} />}
      />
      <PixelSprite bitmap={FIREWORK_BITMAP} x={530} y={410} scale={9} color="#2FF0C8" />
    </>
  );
}
