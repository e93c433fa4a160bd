import { Gloss } from '../../../shared/Gloss.jsx';
import { PolkaDots } from '../../../shared/PolkaDots.jsx';
import { COLORS } from '../../../shared/propColors.js';
import { ShadedPath } from '../../../shared/ShadedPath.jsx';
import { StrokedPath } from '../../../shared/StrokedPath.jsx';
import { Transform } from '../../../shared/Transform.jsx';
import { Twinkles } from '../../../shared/Twinkles.jsx';

const SKIN_COLOR = '#6FB4F0';
const MOUTH = 'M-214-276Q-50-220 110-296C110-110-170-80-214-276Z';

/** Rises from the water at the origin and faces left; 520 units high. */
export function Shark(transform) {
  return (
    <Transform {...transform}>
      <ShadedPath
        d="M20-460Q110-560 200-548Q160-450 170-330ZM200 0Q262-40 264-110Q236-150 244-220Q290-190 296-150Q316-180 346-184Q346-116 312-94Q310-30 280 4Z"
        fill="#5596DE"
      />
      <ShadedPath d="M-150-130Q-250-120-300-190Q-310-60-130-40Z" fill="#5596DE" />
      <ShadedPath
        d="M-130 0C-170-100-240-180-256-290Q-320-340-310-384C-270-470-120-510-10-488C170-450 240-240 200 0Q30 40-130 0Z"
        fill={SKIN_COLOR}
        lightOffset={[-24, -6]}
      >
        <path d="M-330-350Q-60-260 110-326Q180-200 100 40H-330Z" fill="#E3F3FF" />
        <Gloss d="M-278-388Q-256-420-220-438" width={14} opacity={0.4} />
      </ShadedPath>
      <ShadedPath d={MOUTH} fill="#FFFFFF" shadeOpacity={0.06}>
        <StrokedPath
          d="M-210-226L-176-186L-148-214L-118-168L-86-204L-52-162L-18-204L14-170L40-218L72-194L100-246"
          color="#8FA6D9"
          width={6}
        />
      </ShadedPath>
      <StrokedPath d={`${MOUTH}M94-310Q118-308 128-288`} color={COLORS.ink} width={8} />
      {[-160, 10].map((x) => (
        <Transform key={x} x={x} y={-368}>
          <ellipse rx={35} ry={40} fill="white" />
          <ellipse cx={-4} cy={2} rx={29} ry={35} fill={COLORS.ink} />
          <circle cx={-14} cy={-12} r={12} fill="white" />
          <circle cx={6} cy={16} r={5} fill="white" />
          <StrokedPath d="M-24-56Q0-72 24-58" color="#3566B0" width={8} />
        </Transform>
      ))}
      <ellipse cx={76} cy={-336} rx={28} ry={16} fill="#FF9CC4" />
      <PolkaDots points="-272,-360 -246,-350" radius={5} color="#3566B0" />
      <StrokedPath d="M164-250Q176-220 168-190M190-236Q200-210 194-186" color="#3F7FCF" width={7} />
      <ShadedPath d="M170-130Q110-110 30-50Q130-20 206-70Z" fill="#5596DE" />
      <Twinkles points="-206,-236 84,-176 -40,-130" color={COLORS.lemon} scale={2} />
    </Transform>
  );
}
