import { PolkaDots } from '../shared/PolkaDots.jsx';
import { COLORS } from '../shared/propColors.js';
import { PropFace } from '../shared/PropFace.jsx';
import { ShadedPath } from '../shared/ShadedPath.jsx';
import { Transform } from '../shared/Transform.jsx';

/** 200 units wide and 195 tall. */
export function Starfish({ color = '#FF8566', expression, ...transform }) {
  return (
    <Transform {...transform}>
      <ShadedPath
        d="M-6-184C4-202 26-196 26-178Q24-146 38-132Q58-128 82-138C104-144 110-120 94-108Q66-90 54-72Q56-50 70-28C80-8 60 6 42-6Q20-24 0-32Q-24-24-44-4C-60 8-78-4-70-24Q-54-52-54-72Q-70-88-94-98C-110-108-104-130-84-128Q-54-124-36-132Q-20-154-6-184Z"
        fill={color}
        lightOffset={[-6, -8]}
      />
      <PolkaDots points="5,-152 60,-110 38,-42 -38,-42 -60,-106" radius={6} color={COLORS.cream} />
      <PolkaDots points="10,-175 83,-122 53,-22 -54,-21 -84,-113" radius={4} color={COLORS.cream} />
      <PropFace expression={expression} y={-96} scale={1.15} cheekColor="#FF4F7E" />
    </Transform>
  );
}
