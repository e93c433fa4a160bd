import { Glow } from '../../../../shared/Glow.jsx';
import { GridRepeat } from '../../../../shared/GridRepeat.jsx';
import { StrokedPath } from '../../../../shared/StrokedPath.jsx';
import { BUG_BITMAP, COIN_BITMAP } from '../bitmaps.js';
import { PlayerMilo, PowerBrush } from '../cast.jsx';
import { Blocks, GameWorld, Lives } from '../GameWorld.jsx';
import { PixelSprite } from '../PixelSprite.jsx';

export function LeapSlide() {
  return (
    <>
      <GameWorld topColor="#2A1A9C" horizonColor="#2FD3F5" />
      <Lives />
      <Blocks y={790} columnCount={15} rowCount={2} color="#8A4FD1" turfColor="#2FF0C8" />
      <Blocks x={20} y={540} columnCount={3} color="#FF9A2E" />
      <Blocks x={930} y={530} columnCount={3} color="#FF9A2E" />
      <GridRepeat x={270} y={790} columnCount={4} step={[210, 0]}>
        {(index) => (
          <PixelSprite
            bitmap={BUG_BITMAP}
            scale={12}
            color={['#7BDB3A', '#FF6FB5', '#FFD633', '#7BDB3A'][index]}
          />
        )}
      </GridRepeat>
      <GridRepeat x={1010} y={500} columnCount={2} step={[90, 0]}>
        <PixelSprite bitmap={COIN_BITMAP} scale={10} />
      </GridRepeat>
      <StrokedPath
        d="M150 510Q190 420 300 410"
        color="white"
        width={16}
        strokeDasharray="0.1 38"
        strokeLinecap="square"
      />
      <Glow x={560} y={350} radius={340} color="#B8FFF0" />
      <PlayerMilo
        x={520}
        y={645}
        scale={1.3}
        expression={{ base: 'happy', brows: ['firm', 'raised'] }}
        gaze={[1, 0]}
        pose={{
          base: 'run',
          leftHand: { x: -120, y: -160 },
          rightHand: { x: 196, y: -176, layer: 'front' },
          leftFoot: { x: -116, y: -66 },
          rightFoot: { x: 116, y: -44 },
        }}
        heldRight={<PowerBrush rotation={26} />}
      />
    </>
  );
}
