import { EmbossedPath } from '../shared/EmbossedPath.jsx';
import { PolkaDots } from '../shared/PolkaDots.jsx';
import { COLORS } from '../shared/propColors.js';
import { Transform } from '../shared/Transform.jsx';
import { Gem } from './Gem.jsx';

/** 110 units wide and 76 tall. */
export function JeweledCrown(transform) {
  return (
    <Transform {...transform}>
      <EmbossedPath d="M-40-6L-50-54L-22-34L0-68L22-34L50-54L40-6Q0 2-40-6Z" depth={6} />
      <PolkaDots points="-50,-55 0,-69 50,-55" radius={7} color={COLORS.gold} />
      <PolkaDots points="-28,-18 28,-18" radius={5} color={COLORS.blue} />
      <Gem y={-22} scale={0.62} />
    </Transform>
  );
}
