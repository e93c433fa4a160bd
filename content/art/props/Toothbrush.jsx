import { ShadedPath } from '../shared/ShadedPath.jsx';
import { Transform } from '../shared/Transform.jsx';

const HANDLE_PATH =
  'M0 0C-10 0-12-10-12-24C-12-60-11-80-6-104V-116Q-9-120-9-126V-161Q-9-170 0-170Q9-170 9-161V-126Q9-120 6-116V-104C11-80 12-60 12-24C12-10 10 0 0 0Z';
const BUBBLES = [
  [22, -176, 11],
  [8, -180, 9],
  [33, -186, 6],
  [24, -114, 11],
  [11, -108, 8],
  [36, -104, 6],
  [22, -200, 4],
  [50, -92, 4],
];

function Bristles() {
  return (
    <g>
      <rect x="2" y="-165" width="30" height="43" rx="7" fill="#BFE6FA" />
      <path d="M8-158H26M8-148H26M8-139H26M8-129H26" stroke="#FFFFFF" strokeWidth="7.5" />
    </g>
  );
}

// A pea-sized amount: children copy what the picture shows.
function Paste() {
  return (
    <ShadedPath
      d="M29-138C31-128 47-130 48-142Q48-149 52-156C42-153 30-160 29-148Z"
      fill="#5CCBF5"
      lightOffset={[-3, -3]}
    >
      <path d="M35-141Q35-148 41-149" fill="none" stroke="#FFFFFF" strokeWidth="3.5" />
    </ShadedPath>
  );
}

function Foam() {
  return BUBBLES.map(([x, y, radius]) => (
    <g key={y}>
      <circle cx={x} cy={y} r={radius + 1.5} fill="#BFE6FA" />
      <circle cx={x + 0.5} cy={y - 0.5} r={radius} fill="#FFFFFF" />
    </g>
  ));
}

/** An upright toothbrush, 170 units tall, with its bristles facing right. */
export function Toothbrush({ color = '#00BFA6', hasPaste, hasFoam, ...transform }) {
  return (
    <Transform {...transform}>
      <Bristles />
      <ShadedPath d={HANDLE_PATH} fill={color} lightOffset={[-5, -2]}>
        <path d="M-1-66V-86" stroke="#FFFFFF" strokeOpacity="0.7" strokeWidth="7" />
      </ShadedPath>
      {hasPaste && <Paste />}
      {hasFoam && <Foam />}
    </Transform>
  );
}
