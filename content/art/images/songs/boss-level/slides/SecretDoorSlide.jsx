import { Glow } from '../../../../shared/Glow.jsx';
import { GridRepeat } from '../../../../shared/GridRepeat.jsx';
import { COLORS } from '../../../../shared/propColors.js';
import { Vignette } from '../../../../shared/Vignette.jsx';
import { COIN_BITMAP, TOOTH_BITMAP, TORCH_BITMAP } from '../bitmaps.js';
import { PlayerMilo, PowerBrush } from '../cast.jsx';
import { Blocks, Lives } from '../GameWorld.jsx';
import { PixelSprite } from '../PixelSprite.jsx';
import { TreasureDoor } from '../TreasureDoor.jsx';

export function SecretDoorSlide() {
  return (
    <>
      <Blocks columnCount={15} rowCount={10} color="#3F2494" />
      <Vignette color="#0B0830" opacity={0.9} />
      <Blocks y={760} columnCount={15} rowCount={2} color="#5B43C9" />
      <GridRepeat x={760} y={260} columnCount={2} step={[330, 0]}>
        <Glow y={-80} radius={150} color="#FF6A3D" opacity={0.9} />
        <PixelSprite bitmap={TORCH_BITMAP} scale={12} color={COLORS.brown} />
      </GridRepeat>
      <TreasureDoor x={550} y={752} scale={1.15} />
      <PixelSprite bitmap={TOOTH_BITMAP} x={256} y={760} scale={28} color="#FF9CC4" />
      <Lives />
      <PlayerMilo
        x={925}
        y={765}
        scale={1.25}
        isMirrored
        expression={{ base: 'happy', eyes: 'wide', brows: 'raised' }}
        gaze={[1, 0.3]}
        pose={{
          base: 'pull',
          lean: -6,
          headTilt: 8,
          leftHand: { x: -104, y: -130 },
          rightHand: { x: 118, y: -168, bend: 16, layer: 'front' },
        }}
        heldLeft={<PowerBrush rotation={-16} scale={0.85} isMirrored />}
      />
      <PixelSprite bitmap={COIN_BITMAP} x={500} y={860} scale={11} />
      <PixelSprite bitmap={COIN_BITMAP} x={720} y={840} scale={9} />
    </>
  );
}
