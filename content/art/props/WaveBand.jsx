import { Gloss } from '../shared/Gloss.jsx';
import { GradientPath } from '../shared/GradientPath.jsx';
import { Transform } from '../shared/Transform.jsx';

/** A patch of water for a vignette, 220 units wide, with its origin on the surface. */
export function WaveBand({ colors = ['#66CCFF', '#2E96EA'], ...transform }) {
  return (
    <Transform {...transform}>
      <GradientPath
        d="M-110 4Q-110-12-96-8Q-78 4-62-10Q-58-13-54-10Q-38 4-23-10Q-19-13-15-10Q0 4 15-10Q19-13 23-10Q38 4 54-10Q58-13 62-10Q78 4 96-8Q110-12 110 4Q106 36 60 36H-60Q-106 36-110 4Z"
        colors={colors}
      />
      <Gloss
        d="M-84 14Q-72 22-60 14M-30 19Q-18 27-6 19M20 12Q32 20 44 12M64 17Q74 23 84 15"
        width={4}
      />
    </Transform>
  );
}
