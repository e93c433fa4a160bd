import { Gloss } from '../shared/Gloss.jsx';
import { PropFace } from '../shared/PropFace.jsx';
import { ShadedPath } from '../shared/ShadedPath.jsx';
import { Transform } from '../shared/Transform.jsx';

/** 220 units wide and 140 tall. A lighter `color` and another `expression` make it friendly. */
export function GrumbleCloud({ color = '#9C9BD6', expression = 'grumpy', ...transform }) {
  return (
    <Transform {...transform}>
      <ShadedPath
        d="M-66-6C-120-2-126-76-78-82C-84-120-44-134-24-118C-4-156 66-144 68-92C122-94 128-6 68-6Q50 6 30-3Q0 8-24-3Q-46 6-66-6Z"
        fill={color}
        lightOffset={[-8, -12]}
      />
      <Gloss d="M-64-92Q-62-108-46-111M-6-118Q4-128 20-128" opacity={0.4} />
      <PropFace expression={expression} y={-62} scale={1.4} />
    </Transform>
  );
}
