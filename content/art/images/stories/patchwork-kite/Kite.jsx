import { useId } from 'react';

import { formatPoint, sampleCurve } from '../../../characters/geometry.js';
import { Clip } from '../../../characters/parts/Clip.jsx';
import { Scatter } from '../../../shared/Scatter.jsx';
import { StrokedPath } from '../../../shared/StrokedPath.jsx';
import { Transform } from '../../../shared/Transform.jsx';
import { PALETTE } from './palette.js';
import { CheckedCloth } from './picnic.jsx';

const SAIL = 'M0-180Q76-96 170-24Q76 96 0 230Q-76 96-170-24Q-76-96 0-180Z';
const HOLE =
  'M-24-78L36-108L30-76L74-62L80-24L108-6L80 12L60 62L22 64L-10 108L-16 66L-58 58L-72 24L-102 16L-84-12L-92-60L-56-62L-52-88Z';
const TORN_FLAPS = 'M60 62L22 64L48 108ZM-84-12L-92-60L-126-24ZM74-62L80-24L114-52Z';
const WINDOW = 'M-28-28v56h56v-56Z';
const OPENINGS = { new: '', torn: HOLE, mending: HOLE, patched: WINDOW };
const PATCHES = {
  mending: 'M-22-110H66V-66H110V22H66V110H-22V22H22V-22H-22Z',
  patched: `M-66-110H66V-66H110V22H66V110H-66V22H-110V-66H-66Z${WINDOW}`,
};
const BOW_POSITIONS = [0.25, 0.55, 0.9];

function KiteTail({ points }) {
  const cord = Array.from({ length: 21 }, (_, index) =>
    formatPoint(sampleCurve(points, index / 20).point),
  );
  return (
    <g>
      <StrokedPath d={`M${cord.join('L')}`} color={PALETTE.string} width={5} />
      {BOW_POSITIONS.map((position) => {
        const { point, heading } = sampleCurve(points, position);
        return (
          <path
            key={position}
            d="M-13-24L13 24H-13L13-24Z"
            transform={`translate(${formatPoint(point)}) rotate(${heading})`}
            fill={PALETTE.red}
            stroke={PALETTE.red}
            strokeWidth={8}
          />
        );
      })}
    </g>
  );
}

/**
 * Centered on its hole; 340 by 410 units. `state` is a key of OPENINGS, and `tail` lists the points
 * that the tail passes after the bottom tip.
 */
export function Kite({ state, tail, ...transform }) {
  const id = useId();
  const patch = PATCHES[state];
  return (
    <Transform {...transform}>
      <KiteTail points={[[0, 228], ...tail]} />
      <clipPath id={id}>
        <path d={SAIL + OPENINGS[state]} clipRule="evenodd" />
      </clipPath>
      <g clipPath={`url(#${id})`}>
        <path d={SAIL} fill={PALETTE.kite} />
        <path d="M0-190V-24H-180V-190ZM0-24H180V240H0Z" fill={PALETTE.kiteLight} />
        <StrokedPath d="M0-180V230M-170-24H170" color={PALETTE.kiteEdge} width={6} />
      </g>
      <StrokedPath d={SAIL + OPENINGS[state]} color={PALETTE.kiteEdge} width={6} />
      {state === 'torn' && (
        <path d={TORN_FLAPS} fill="#FFF8CF" stroke={PALETTE.kiteEdge} strokeWidth={4} />
      )}
      {patch && (
        <Clip d={SAIL}>
          <CheckedCloth d={patch} shadeOpacity={0} />
        </Clip>
      )}
    </Transform>
  );
}

export function KiteScraps(scatter) {
  return (
    <Scatter count={6} maxRotation={180} {...scatter}>
      <path
        d="M-18-10L4-16L20 2L2 6L-6 18Z"
        fill={PALETTE.kite}
        stroke={PALETTE.kiteEdge}
        strokeWidth={3}
      />
    </Scatter>
  );
}
