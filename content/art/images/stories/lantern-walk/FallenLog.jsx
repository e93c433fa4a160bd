import { Glow } from '../../../shared/Glow.jsx';
import { ShadedOval } from '../../../shared/ShadedOval.jsx';
import { ShadedPath } from '../../../shared/ShadedPath.jsx';
import { StrokedPath } from '../../../shared/StrokedPath.jsx';
import { Transform } from '../../../shared/Transform.jsx';
import { PALETTE } from './palette.js';

const OUTLINE = 'M-420-200Q-200-188 0-200T430-196C490-170 490-20 430 2Q0 16-420 2Z';

/** Origin at bottom center; 960 units wide and 200 high. The lantern shines on `lightX`. */
export function FallenLog({ lightX = 0, ...transform }) {
  return (
    <Transform {...transform}>
      <ellipse cy={6} rx={520} ry={30} fill={PALETTE.night} opacity={0.35} />
      <StrokedPath d="M330-180L372-256" color={PALETTE.bark} width={52} />
      <ShadedOval x={376} y={-264} rx={24} ry={15} rotation={28} fill="#D9A07A" />
      <ShadedPath d={OUTLINE} fill={PALETTE.bark} lightOffset={[0, -40]} shadeOpacity={0.35}>
        <Glow x={lightX} y={-170} radius={420} radiusY={230} color="#FFA04D" opacity={0.9} />
        <StrokedPath
          d="M-330-130Q-220-146-120-128T90-134M170-146Q280-156 420-136M-300-78Q-200-64-80-80M-20-66Q60-80 130-62M330-84H440M-340-34H-220M210-96a36 20 0 1 0 1 0"
          color="#4A2848"
          width={7}
          opacity={0.45}
        />
        <path
          d="M-400-210Q-390-150-340-166Q-310-128-270-164Q-226-146-206-176Q-160-166-150-210ZM120-214Q130-164 176-178Q206-140 246-174Q300-160 310-214Z"
          fill={PALETTE.moss}
        />
      </ShadedPath>
      <ShadedOval x={-420} y={-99} rx={62} ry={103} fill="#C98D72">
        <ellipse rx={47} ry={84} fill="none" stroke={PALETTE.bark} strokeWidth={4} opacity={0.5} />
        <ellipse rx={34} ry={66} fill="#35204F" />
      </ShadedOval>
    </Transform>
  );
}
