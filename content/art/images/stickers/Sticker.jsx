import { useId } from 'react';

import { Canvas } from '../../shared/Canvas.jsx';
import { FittedArt } from '../../shared/FittedArt.jsx';

const SIZE = 384;
const ART_MARGIN = 29;
const THRESHOLD_SLOPE = 16;
// Keeps the white edge visible on a white card.
const EDGE_SHADOW = 'drop-shadow(0 3px 3px rgba(43, 22, 80, 0.3))';

function AlphaThreshold({ threshold, ...attributes }) {
  return (
    <feComponentTransfer {...attributes}>
      <feFuncA
        type="linear"
        slope={THRESHOLD_SLOPE}
        intercept={0.5 - THRESHOLD_SLOPE * threshold}
      />
    </feComponentTransfer>
  );
}

// Three blur-and-threshold passes dilate the silhouette, fill its small holes and round its corners.
// feMorphology has a square kernel and would leave sharp corners.
function DieCutFilter({ id }) {
  return (
    <filter
      id={id}
      filterUnits="userSpaceOnUse"
      x="0"
      y="0"
      width={SIZE}
      height={SIZE}
      colorInterpolationFilters="sRGB"
    >
      <AlphaThreshold in="SourceAlpha" threshold={0.8} />
      <feGaussianBlur stdDeviation="10" />
      <AlphaThreshold threshold={0.05} result="dilated" />
      <feGaussianBlur stdDeviation="18" />
      <AlphaThreshold threshold={0.68} />
      <feComposite in2="dilated" />
      <feGaussianBlur stdDeviation="7" />
      <AlphaThreshold threshold={0.68} result="silhouette" />
      <feFlood floodColor="white" result="paper" />
      <feComposite in="SourceGraphic" in2="paper" />
      <feComposite in2="silhouette" operator="in" />
    </filter>
  );
}

/** Art with a white die-cut edge. `bounds` is the art's bounding box: "x y width height". */
export function Sticker({ bounds, children }) {
  const filterId = useId();
  return (
    <Canvas width={SIZE} height={SIZE}>
      <DieCutFilter id={filterId} />
      <g filter={`url(#${filterId}) ${EDGE_SHADOW}`}>
        <FittedArt bounds={bounds} size={SIZE} margin={ART_MARGIN}>
          {children}
        </FittedArt>
      </g>
    </Canvas>
  );
}
