import { Gloss } from '../shared/Gloss.jsx';
import { PolkaDots } from '../shared/PolkaDots.jsx';
import { PropFace } from '../shared/PropFace.jsx';
import { ShadedPath } from '../shared/ShadedPath.jsx';
import { Symmetric } from '../shared/Symmetric.jsx';
import { Transform } from '../shared/Transform.jsx';

/** A scallop, 200 units wide and 180 tall. */
export function Seashell({ color = '#FFA3C2', expression, ...transform }) {
  return (
    <Transform {...transform}>
      <ShadedPath
        d="M-34-40H34L46-12Q49 0 36 0H-36Q-49 0-46-12Z"
        fill={color}
        lightOffset={[0, -40]}
      />
      <ShadedPath
        d="M-16-16L-84-66C-110-84-102-118-80-122C-84-152-54-170-32-160C-22-186 22-186 32-160C54-170 84-152 80-122C102-118 110-84 84-66L16-16Q0-6-16-16Z"
        fill={color}
      >
        <Symmetric>
          <Gloss d="M31-154L21-108M76-118L50-86" width={6} />
        </Symmetric>
        <PolkaDots points="0,-158 -54,-142 54,-142 -84,-96 84,-96" radius={5} opacity={0.6} />
      </ShadedPath>
      <PropFace expression={expression} y={-76} scale={1.15} cheekColor="#FF548D" />
    </Transform>
  );
}
