import { Gloss } from '../shared/Gloss.jsx';
import { ShadedPath } from '../shared/ShadedPath.jsx';
import { Transform } from '../shared/Transform.jsx';

/** A wing that points up from its root, 90 units long. */
export function InsectWing({ color = '#BCE7FF', ...transform }) {
  return (
    <Transform {...transform}>
      <ShadedPath
        d="M0 0C-34-36-34-90 0-90C34-90 34-36 0 0Z"
        fill={color}
        lightOffset={[-6, -3]}
        shadeOpacity={0.09}
      />
      <Gloss d="M0-14V-72M0-34L-12-52M0-44L11-60" width={3.5} opacity={0.85} />
    </Transform>
  );
}
