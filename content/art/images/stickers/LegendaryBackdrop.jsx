import { BackdropDisk } from '../../shared/BackdropDisk.jsx';
import { COLORS } from '../../shared/propColors.js';
import { RadialRepeat } from '../../shared/RadialRepeat.jsx';
import { Transform } from '../../shared/Transform.jsx';

/** The gold-rimmed disk that only legendary stickers have. Centered on the origin; radius 109. */
export function LegendaryBackdrop({ colors, ...transform }) {
  return (
    <Transform {...transform}>
      <RadialRepeat count={30}>
        <circle cy="-98" r="11" fill={COLORS.gold} />
        <circle cy="-102" r="2.4" fill="#FFF8D6" />
      </RadialRepeat>
      <circle r="97" fill={COLORS.amber} />
      <BackdropDisk colors={colors} scale={0.945} hasRays />
    </Transform>
  );
}
