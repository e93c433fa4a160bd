import { Gloss } from '../shared/Gloss.jsx';
import { COLORS } from '../shared/propColors.js';
import { PropFace } from '../shared/PropFace.jsx';
import { ShadedBox } from '../shared/ShadedBox.jsx';
import { ShadedPath } from '../shared/ShadedPath.jsx';
import { Symmetric } from '../shared/Symmetric.jsx';
import { Transform } from '../shared/Transform.jsx';
import { PlumpLeaf } from './PlumpLeaf.jsx';

/** A toothpaste tube, nozzle up; 120 units wide and 240 tall. */
export function MintyTube({ expression, ...transform }) {
  return (
    <Transform {...transform}>
      <ShadedPath
        d="M-16-184C-42-190-32-216-12-220Q6-224 8-240C36-228 46-190 16-184Z"
        fill={COLORS.sky}
        lightOffset={[-4, -4]}
      >
        <Gloss d="M-16-194Q20-198 18-224" width={7} opacity={0.95} />
      </ShadedPath>
      <ShadedBox y={-174} width={40} height={26} fill={COLORS.pink} />
      <ShadedPath d="M-24-166H24Q44-160 46-140L58-14H-58L-46-140Q-44-160-24-166Z" fill="#3FDDC4">
        <path d="M-60-130Q0-150 60-134V-74Q0-56-60-72Z" fill="#E3FFF8" />
      </ShadedPath>
      <Symmetric>
        <PlumpLeaf y={-26} rotation={48} scale={0.46} color={COLORS.pine} />
      </Symmetric>
      <ShadedBox y={-9} width={124} height={18} fill={COLORS.mint}>
        <Gloss d="M-45-4V3M-27-4V3M-9-4V3M9-4V3M27-4V3M45-4V3" width={3} />
      </ShadedBox>
      <PropFace expression={expression} y={-108} scale={1.05} />
    </Transform>
  );
}
