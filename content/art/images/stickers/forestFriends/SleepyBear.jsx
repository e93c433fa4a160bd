import { Character } from '../../../characters/Character.jsx';
import { GoldStar } from '../../../props/GoldStar.jsx';
import { Nightcap } from '../../../props/Nightcap.jsx';
import { SleepLetters } from '../../../props/SleepLetters.jsx';
import { Cloud } from '../../../scenery/Cloud.jsx';
import { EmbossedPath } from '../../../shared/EmbossedPath.jsx';
import { Twinkles } from '../../../shared/Twinkles.jsx';
import { LegendaryBackdrop } from '../LegendaryBackdrop.jsx';

const CRADLE_OUTLINE =
  'M-250-226Q-240-250-232-222C-200-30 130 20 240-150Q256-170 254-140C200 160-330 120-250-226Z';
const HUGGING_POSE = {
  base: 'sit',
  leftHand: { x: -56, y: -78, layer: 'front' },
  rightHand: { x: 56, y: -78, layer: 'front' },
};

export function SleepyBear() {
  return (
    <g>
      <LegendaryBackdrop y={-186} scale={2.3} colors={['#2E1A75', '#9A4DE8']} />
      <Twinkles points="-172,-170 180,-180 -150,-110" color="white" scale={1.3} />
      <EmbossedPath d={CRADLE_OUTLINE} depth={14} />
      <Character
        species="bear"
        pose={HUGGING_POSE}
        expression="asleep"
        headTilt={-10}
        y={-14}
        hasShadow={false}
        heldLeft={<GoldStar x={56} y={12} scale={0.62} expression="asleep" />}
      />
      <Nightcap x={-22} y={-318} rotation={-12} scale={1.9} />
      <SleepLetters x={192} y={-352} scale={0.78} />
      <Cloud x={-156} y={58} scale={0.8} color="#FFD3EA" />
      <Cloud x={166} y={48} scale={0.9} variant={2} color="#DCCBFF" />
      <Twinkles points="-222,-340 76,-448 266,-50" scale={2} />
    </g>
  );
}
