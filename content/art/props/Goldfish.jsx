import { Gloss } from '../shared/Gloss.jsx';
import { COLORS } from '../shared/propColors.js';
import { PropFace } from '../shared/PropFace.jsx';
import { ShadedOval } from '../shared/ShadedOval.jsx';
import { ShadedPath } from '../shared/ShadedPath.jsx';
import { Transform } from '../shared/Transform.jsx';

/** Faces right; 210 units wide and 160 tall. */
export function Goldfish({
  expression = 'happy',
  color = COLORS.orange,
  finColor = '#FFB84D',
  ...transform
}) {
  return (
    <Transform {...transform}>
      <ShadedPath
        d="M-30-76C-48-126-92-146-108-128C-114-110-100-90-84-76C-102-60-112-40-104-24C-84-10-46-30-30-76Z"
        fill={finColor}
        lightOffset={[0, -7]}
      >
        <Gloss d="M-46-84Q-66-112-92-118M-50-76H-72M-46-68Q-64-42-88-36" width={4.5} />
      </ShadedPath>
      <ShadedPath d="M-8-112Q-16-140-6-156Q36-166 62-122Z" fill={finColor}>
        <Gloss d="M8-144L16-128M26-144L34-130" width={4} />
      </ShadedPath>
      <path d="M14-32Q2-14 8 0Q36 0 48-28Z" fill={finColor} />
      <ShadedOval x={30} y={-76} rx={72} ry={56} fill={color}>
        <ellipse cx="14" cy="58" rx="64" ry="30" fill={COLORS.cream} />
        <Gloss
          d="M-36-30Q-48-21-36-12M-50-12Q-62-3-50 6M-20-42Q-32-33-22-25"
          width={4}
          opacity={0.5}
        />
      </ShadedOval>
      <path d="M12-66Q-10-76-18-62Q-18-42-2-40Q12-48 12-66Z" fill={finColor} />
      <PropFace expression={expression} x={58} y={-84} cheekColor="#FF5C85" />
    </Transform>
  );
}
