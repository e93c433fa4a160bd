import { GoldStar } from '../../../props/GoldStar.jsx';
import { JeweledCrown } from '../../../props/JeweledCrown.jsx';
import { WishingStar } from '../../../props/WishingStar.jsx';
import { Cloud } from '../../../scenery/Cloud.jsx';
import { Twinkles } from '../../../shared/Twinkles.jsx';
import { LegendaryBackdrop } from '../LegendaryBackdrop.jsx';

export function CrownedWishingStar() {
  return (
    <g>
      <LegendaryBackdrop x={-66} y={44} scale={1.46} colors={['#2E1A75', '#9A4DE8']} />
      <Twinkles points="-126,-50 30,122 -172,-4 -14,150 -82,-72" color="white" scale={0.8} />
      <WishingStar expression="wink" scale={1.08} />
      <JeweledCrown x={22} y={-84} rotation={16} scale={0.72} />
      <Cloud x={-160} y={172} scale={0.66} color="#FFDDF0" />
      <GoldStar x={76} y={140} scale={0.32} rotation={-14} expression="joy" />
      <GoldStar x={-186} y={-70} scale={0.27} rotation={-14} expression="happy" />
      <Twinkles points="104,-78 -62,-124 110,76" scale={1.4} />
    </g>
  );
}
