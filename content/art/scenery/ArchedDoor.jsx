import { GradientPath } from '../shared/GradientPath.jsx';
import { darkenColor } from '../shared/mixColors.js';
import { ShadedPath } from '../shared/ShadedPath.jsx';
import { StrokedPath } from '../shared/StrokedPath.jsx';
import { Transform } from '../shared/Transform.jsx';

const OUTLINE = 'M-42 0V-72C-42-130 42-130 42-72V0Z';

/** Origin at the threshold; 100 units wide and 125 high. An open door shows a lit interior. */
export function ArchedDoor({ color = '#8438E0', frameColor = '#F6D9A8', isOpen, ...transform }) {
  return (
    <Transform {...transform}>
      <StrokedPath d={OUTLINE} color={frameColor} width={16} />
      {isOpen ? (
        <>
          <GradientPath d={OUTLINE} colors={['#FFB84D', '#FFF0B3']} />
          <path d="M42 0V-78Q50-118 78-112V10Z" fill={color} />
        </>
      ) : (
        <ShadedPath d={OUTLINE} fill={color} lightOffset={[7, 8]} shadeOpacity={0.25}>
          <StrokedPath d="M-20 0V-120M2 0V-120M23 0V-120" color={darkenColor(color)} width={3} />
          <circle cy={-80} r={13} fill="#FFE58A" stroke={frameColor} strokeWidth={4} />
          <circle cx={27} cy={-44} r={6} fill="#FFC933" />
        </ShadedPath>
      )}
      <rect x={-58} y={-2} width={116} height={15} rx={7} fill="#D9D0E6" />
    </Transform>
  );
}
