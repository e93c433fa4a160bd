import { Character } from '../../../characters/Character.jsx';
import { Ladybug } from '../../../props/Ladybug.jsx';
import { Ripples } from '../../../scenery/Ripples.jsx';
import { ShadedPath } from '../../../shared/ShadedPath.jsx';
import { StrokedPath } from '../../../shared/StrokedPath.jsx';
import { Symmetric } from '../../../shared/Symmetric.jsx';
import { Transform } from '../../../shared/Transform.jsx';
import { PALETTE } from './palette.js';

export function Pip(props) {
  return <Character species="frog" neck="bow-tie" hasShadow={false} {...props} />;
}

/** The detail to find on every page. The origin is on the waterline. */
export function SailingLadybug({ expression, ...transform }) {
  return (
    <Transform scale={0.55} {...transform}>
      <Ripples y={-4} />
      <Ladybug y={-26} scale={0.55} expression={expression} />
      <ShadedPath
        d="M-96-52Q0-14 104-60Q80 6 0 4Q-74 4-96-52Z"
        fill="#FFC23D"
        lightOffset={[0, -9]}
      />
      <StrokedPath d="M-90-46Q-112-56-106-78" color="#D98A2B" width={7} />
    </Transform>
  );
}

/** Points up from the end of its stalk; 250 units long. */
export function LeafWing(transform) {
  return (
    <Transform {...transform}>
      <ShadedPath d="M0 0C-84-20-88-150 0-230C88-150 84-20 0 0Z" fill={PALETTE.leaf}>
        <path d="M0 0H-90V-240H0Z" fill="#3DBD68" />
        <Symmetric>
          <StrokedPath d="M0-40L44-76M0-84L42-122M0-130L26-160" color="#A8EB85" width={5} />
        </Symmetric>
      </ShadedPath>
      <StrokedPath d="M0 30V-190" color="#A8EB85" width={8} />
    </Transform>
  );
}
