import { Cloud } from '../../../../scenery/Cloud.jsx';
import { Leaf } from '../../../../scenery/Leaf.jsx';
import { Glow } from '../../../../shared/Glow.jsx';
import { Transform } from '../../../../shared/Transform.jsx';
import { Vignette } from '../../../../shared/Vignette.jsx';
import { LittleAcorn } from '../cast.jsx';
import { LonelyClub } from '../LonelyClub.jsx';
import { WOODS_COLORS } from '../palette.js';
import { Bracken, Woods } from '../Woods.jsx';

function BareBranch(transform) {
  return (
    <Transform {...transform}>
      <path
        d="M0 0Q160 70 300 60L400 20L320 72Q400 90 470 140Q370 100 270 92L310 180L236 96Q110 100 0 60Z"
        fill="#3B3169"
        stroke="#3B3169"
        strokeWidth={8}
      />
      <Leaf x={310} y={176} rotation={170} scale={0.8} color="#B9647A" />
    </Transform>
  );
}

export function SeesawPage() {
  return (
    <>
      <Woods colors={WOODS_COLORS.lonely} horizonY={590}>
        <Cloud x={330} y={140} scale={1.4} variant={1} color="#7775B8" />
        <Cloud x={850} y={270} scale={0.8} color="#A89BD0" />
      </Woods>
      <Glow x={600} y={620} radius={900} radiusY={90} color="#F0D9EA" opacity={0.7} />
      <Vignette opacity={0.5} />
      <LonelyClub x={690} y={770} scale={0.98} />
      <LittleAcorn x={970} y={766} expression="sad" />
      <BareBranch x={1240} y={0} isMirrored />
      <BareBranch x={-20} y={20} scale={0.6} rotation={-8} />
      <Bracken color="#3B3169" />
    </>
  );
}
