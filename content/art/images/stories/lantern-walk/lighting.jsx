import { useId } from 'react';

import { Firefly } from '../../../props/Firefly.jsx';
import { Lantern } from '../../../props/Lantern.jsx';
import { Glow } from '../../../shared/Glow.jsx';
import { Tint } from '../../../shared/Tint.jsx';
import { Transform } from '../../../shared/Transform.jsx';
import { PALETTE } from './palette.js';

function InnerEdge({ input, offset: [dx, dy], blur, color, opacity, result }) {
  return (
    <>
      <feOffset in="SourceAlpha" dx={dx} dy={dy} />
      <feGaussianBlur stdDeviation={blur} result="shifted" />
      <feFlood floodColor={color} floodOpacity={opacity} />
      <feComposite in2="shifted" operator="out" />
      <feComposite in2={input} operator="atop" result={result} />
    </>
  );
}

/** Warms the edges of `children` that face `direction` ([x, y]) and cools the opposite edges. */
export function RimLight({ direction: [x, y], children }) {
  const id = useId();
  return (
    <g>
      <filter id={id} colorInterpolationFilters="sRGB">
        <InnerEdge
          input="SourceGraphic"
          offset={[x * 30, y * 30]}
          blur={12}
          color="#3A3FB0"
          opacity={0.36}
          result="shaded"
        />
        <InnerEdge
          input="shaded"
          offset={[x * -16, y * -16]}
          blur={8}
          color="#FFDFA0"
          opacity={0.7}
        />
      </filter>
      <g filter={`url(#${id})`}>{children}</g>
    </g>
  );
}

/** Concentric bands of lantern light. A `flattening` below 1 lays them on the ground. */
export function Halo({ x = 0, y = 0, radius, flattening = 1, opacity = 0.7 }) {
  return (
    <g transform={`translate(${x} ${y}) scale(1 ${flattening})`} opacity={opacity}>
      <Glow radius={radius * 1.4} color="#FF7E79" opacity={0.8} />
      {[1, 0.72, 0.46].map((fraction) => (
        <circle key={fraction} r={radius * fraction} fill="#FFAE62" opacity={0.2} />
      ))}
      <Glow radius={radius} color="#FFE07A" opacity={1} />
    </g>
  );
}

/** The origin is the top of the handle, so that it hangs from a paw; 200 units tall. */
export function GlowingLantern(transform) {
  return (
    <Transform {...transform}>
      <Glow y={125} radius={190} color={PALETTE.highlight} opacity={0.85} />
      <Lantern y={200} />
      <Glow y={130} radius={70} color="#FFFFFF" opacity={0.7} />
    </Transform>
  );
}

/** Flattens `children` into the shadow that they cast on a wall. */
export function WallShadow({ color = PALETTE.shadow, opacity = 0.92, ...transform }) {
  return (
    <g opacity={opacity}>
      <Tint color={color} amount={1}>
        <Transform {...transform} />
      </Tint>
    </g>
  );
}

export function GlowingFirefly(transform) {
  return (
    <Transform scale={0.36} {...transform}>
      <Glow x={-42} y={-48} radius={190} color="#FFF08A" opacity={0.9} />
      <Firefly />
    </Transform>
  );
}
