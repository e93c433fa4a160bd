import { Cloud } from '../scenery/Cloud.jsx';
import { PolkaDots } from '../shared/PolkaDots.jsx';
import { PropFace } from '../shared/PropFace.jsx';
import { ShadedOval } from '../shared/ShadedOval.jsx';
import { StrokedPath } from '../shared/StrokedPath.jsx';
import { Transform } from '../shared/Transform.jsx';

const CONTINENTS = [
  'M-98-46Q-70-92-24-88Q-6-74-26-62Q-18-44-42-38Q-62-36-60-20Q-52-6-66-6Q-90-14-98-46Z',
  'M-78 12Q-58 4-50 26Q-22 36-34 58Q-46 70-44 90Q-66 80-64 54Q-86 40-78 12Z',
  'M20-84Q60-100 100-40Q104-6 84-14Q72-36 54-30Q28-30 34-50Q6-58 20-84Z',
  'M62 10Q86-4 100 16Q92 60 56 80Q36 76 46 54Q52 44 50 32Q50 16 62 10Z',
].join('');

/** Planet Earth, radius 100, centered on the origin. */
export function Globe({ expression, ...transform }) {
  return (
    <Transform {...transform}>
      <ShadedOval rx={100} fill="#4DB9F7" shadeOpacity={0.18}>
        <path d={CONTINENTS} fill="#6FDB72" />
        <PolkaDots points="-70,-44 -52,-66 52,-64 74,-44 -54,48 72,36" radius={5} color="#45BA72" />
        <Cloud x={-4} y={-44} scale={0.14} />
        <StrokedPath
          d="M-20 58q6 6 12 0q6 6 12 0M6 72q6 6 12 0q6 6 12 0"
          color="#FFFFFF"
          width={2.5}
          opacity={0.7}
        />
      </ShadedOval>
      <PropFace expression={expression} y={4} scale={1.25} />
    </Transform>
  );
}
