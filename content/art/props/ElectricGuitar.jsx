import { Gloss } from '../shared/Gloss.jsx';
import { GridRepeat } from '../shared/GridRepeat.jsx';
import { PolkaDots } from '../shared/PolkaDots.jsx';
import { COLORS } from '../shared/propColors.js';
import { ShadedPath } from '../shared/ShadedPath.jsx';
import { StrokedPath } from '../shared/StrokedPath.jsx';
import { Transform } from '../shared/Transform.jsx';

const CUTAWAY_BODY =
  'M-84 0C-84-66-30-66-4-46C20-34 40-62 74-52Q78-44 52-22V20Q74 36 62 44C36 54 20 34-4 48C-34 68-84 62-84 0Z';
const STAR_BODY = 'M100 0L32 30L26 94L-20 46L-84 58L-50 0L-84-58L-20-46L26-94L32-30Z';

/** Origin at the center of the body; the neck points right and ends at x = 280. */
export function ElectricGuitar({ color = '#F5283F', isStar, ...transform }) {
  const body = isStar ? STAR_BODY : CUTAWAY_BODY;
  return (
    <Transform {...transform}>
      <StrokedPath d={body} color={COLORS.cream} width={9} />
      <ShadedPath d={body} fill={color} shadeOpacity={0.22}>
        <path d="M-24-22Q20-30 50-16V20Q10 24-8 36Q-34 20-24-22Z" fill="white" />
        <Gloss d="M-68-20Q-62-42-42-44" />
      </ShadedPath>
      <rect x={36} y={-12} width={196} height={24} fill={COLORS.bark} />
      <GridRepeat x={62} columnCount={8} step={[21, 0]}>
        <StrokedPath d="M0-11V11" color={COLORS.sand} width={2} />
      </GridRepeat>
      <PolkaDots points="238,-22 254,-26 270,-29" radius={6} color={COLORS.ice} />
      <ShadedPath d="M224-13L276-24Q292-6 274 16L224 13Z" fill={color} lightOffset={[-4, -4]} />
      <StrokedPath d="M-40-14V14M0-13V13M22-13V13" color={COLORS.ink} width={9} />
      <StrokedPath d="M-40-7H250M-40 0H264M-40 7H250" color="white" width={1.4} />
      <PolkaDots points="-50,32 -32,36" radius={5} color={COLORS.gold} />
    </Transform>
  );
}
