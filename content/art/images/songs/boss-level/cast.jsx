import { Character } from '../../../characters/Character.jsx';
import { dressSpecies } from '../../../characters/dressSpecies.jsx';
import { GrippedToothbrush } from '../../../props/GrippedToothbrush.jsx';
import { StrokedPath } from '../../../shared/StrokedPath.jsx';
import { COIN_BITMAP } from './bitmaps.js';
import { PixelSprite } from './PixelSprite.jsx';

const HOODIE = dressSpecies('mouse', {
  color: '#FF5A3C',
  sleeveColor: '#FF7A4D',
  trouserColor: '#2F6FE0',
  markings: (
    <>
      <StrokedPath d="M-20-164V-132M20-164V-132" color="white" width={5} />
      <PixelSprite bitmap={COIN_BITMAP} y={-76} scale={7} />
    </>
  ),
});
const HEADBAND = (
  <path d="M-92 8Q0-16 92 8L104 32Q0 6-104 32L-150 52V30L-170 4L-104 20Z" fill="#2FF0C8" />
);

export function PlayerMilo(character) {
  return <Character species={HOODIE} hat={HEADBAND} hasShadow={false} {...character} />;
}

export function PowerBrush(transform) {
  return <GrippedToothbrush scale={1.35} color="#2FF0C8" glowColor="#B8FFF0" {...transform} />;
}
