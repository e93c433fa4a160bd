import { GridRepeat } from '../../../shared/GridRepeat.jsx';
import { Transform } from '../../../shared/Transform.jsx';
import { TOOTH_BITMAP } from './bitmaps.js';
import { Blocks } from './GameWorld.jsx';
import { PixelSprite } from './PixelSprite.jsx';

const STONE_COLOR = '#9C8FE8';

/** Origin at the center of the keep's roof. */
export function Castle(transform) {
  return (
    <Transform {...transform}>
      <Blocks x={-400} y={130} columnCount={10} rowCount={2} color="#6F5FC9" />
      {[-520, 320].map((x) => (
        <Transform key={x} x={x} y={30}>
          <path d="M96-180H106V0H96Z" fill="white" />
          <path d="M106-180H146V-168H186V-144H146V-130H106Z" fill="#FF4F6E" />
          <Blocks columnCount={5} rowCount={7} scale={0.5} color={STONE_COLOR} />
          <GridRepeat y={-40} columnCount={3} step={[80, 0]}>
            <Blocks scale={0.5} color={STONE_COLOR} />
          </GridRepeat>
          <path d="M70 140V80H85V60H115V80H130V140Z" fill="#FFD633" />
        </Transform>
      ))}
      <Blocks x={-200} columnCount={10} rowCount={7} scale={0.5} color={STONE_COLOR} />
      <GridRepeat x={-200} y={-40} columnCount={2} step={[360, 0]}>
        <Blocks scale={0.5} color={STONE_COLOR} />
      </GridRepeat>
      <path d="M-80 280V120H-60V100H-30V80H30V100H60V120H80V280Z" fill="#1B1040" />
      <PixelSprite bitmap={TOOTH_BITMAP} y={240} scale={7} color="#FF9CC4" />
    </Transform>
  );
}
