import { Transform } from '../shared/Transform.jsx';

function Lather({ d, width, color }) {
  return (
    <g fill="none" stroke={color}>
      <path d={d} strokeWidth={width * 0.56} strokeDasharray={`0.1 ${width * 0.45}`} />
      <path
        d={d}
        strokeWidth={width * 0.85}
        strokeDasharray={`0.1 ${width * 1.35}`}
        transform={`translate(0 ${width * 0.1})`}
      />
      <path
        d={d}
        strokeWidth={width}
        strokeDasharray={`0.1 ${width * 1.35} 0.1 ${width * 2.7}`}
        strokeDashoffset={width * 0.68}
        transform={`translate(0 ${width * -0.12})`}
      />
    </g>
  );
}

/** Overlapping bubbles of up to `width` units along the path `d`. */
export function FoamTrail({ d, width = 60, shadeColor = '#C4EEF7' }) {
  return (
    <g>
      <Transform x={width * 0.1} y={width * 0.16}>
        <Lather d={d} width={width} color={shadeColor} />
      </Transform>
      <Lather d={d} width={width} color="#FFFFFF" />
    </g>
  );
}
