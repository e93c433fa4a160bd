import { Droplet } from '../../../props/Droplet.jsx';
import { Seashell } from '../../../props/Seashell.jsx';
import { Starfish } from '../../../props/Starfish.jsx';
import { WaveBand } from '../../../props/WaveBand.jsx';
import { Gloss } from '../../../shared/Gloss.jsx';
import { GradientPath } from '../../../shared/GradientPath.jsx';
import { PolkaDots } from '../../../shared/PolkaDots.jsx';
import { COLORS } from '../../../shared/propColors.js';
import { PropFace } from '../../../shared/PropFace.jsx';
import { RadialRepeat } from '../../../shared/RadialRepeat.jsx';
import { ShadedPath } from '../../../shared/ShadedPath.jsx';
import { StrokedPath } from '../../../shared/StrokedPath.jsx';
import { Symmetric } from '../../../shared/Symmetric.jsx';
import { Transform } from '../../../shared/Transform.jsx';
import { Twinkles } from '../../../shared/Twinkles.jsx';
import { LegendaryBackdrop } from '../LegendaryBackdrop.jsx';

function Pearl(transform) {
  return (
    <Transform {...transform}>
      <GradientPath
        d="M-30 0A30 30 0 1 0 30 0A30 30 0 1 0-30 0Z"
        colors={['#FFF5FB', '#FFD0EA', '#C5A8FF']}
      />
      <ellipse cx="-10" cy="-12" rx="9" ry="7" fill="white" />
    </Transform>
  );
}

function Spout() {
  return (
    <Transform x={30} y={-136}>
      <RadialRepeat count={12} y={-76}>
        <path d="M-9-28L0-50L9-28Z" fill={COLORS.gold} stroke={COLORS.gold} strokeWidth="6" />
      </RadialRepeat>
      <Symmetric>
        <path d="M-1 4V-46C20-66 62-60 60-34Q54-20 42-30C28-42 10-30 8 4Z" fill={COLORS.aqua} />
        <Droplet x={76} y={-10} scale={0.5} rotation={-24} color={COLORS.aqua} />
      </Symmetric>
      <Pearl y={-76} scale={1.1} />
    </Transform>
  );
}

const NECKLACE_POSITIONS = [
  [-14, -126],
  [-24, -110],
  [-30, -92],
  [-32, -73],
  [-30, -54],
  [-24, -36],
  [-14, -20],
];

function Whale() {
  return (
    <g>
      <path
        d="M-104-108C-136-106-152-128-150-152Q-120-154-106-134Q-96-158-66-158C-62-132-76-110-104-108Z"
        fill="#4A9DF5"
      />
      <ShadedPath
        d="M30-142C92-142 124-102 124-60C124-10 80 8 20 8C-70 8-120-40-116-118H-94C-90-84-70-76-56-92C-36-120-16-142 30-142Z"
        fill="#62B8FF"
      >
        <path d="M-50 10Q-10-50 130-50V10Z" fill="#E6EEFF" />
        <StrokedPath d="M20-26Q24-8 36 6M52-34Q54-14 62 2M84-38Q86-22 88-8" color="#BCCBFA" />
        <PolkaDots points="-84,-62 -66,-50 -68,-68 -98,-80" radius={4} color={COLORS.lemon} />
      </ShadedPath>
      <Gloss d="M70-124Q90-118 100-102" />
      {NECKLACE_POSITIONS.map(([x, y]) => (
        <Pearl key={y} x={x} y={y} scale={0.35} />
      ))}
      <PropFace expression="joy" x={54} y={-84} scale={1.45} />
    </g>
  );
}

export function PearlWhale() {
  return (
    <g>
      <LegendaryBackdrop x={10} y={-94} scale={1.24} colors={['#8A3FE0', '#FF8FB6', COLORS.gold]} />
      <Spout />
      <Whale />
      <WaveBand y={2} x={8} scale={1.26} colors={[COLORS.aqua, COLORS.mint]} />
      <Seashell x={-104} y={42} scale={0.3} rotation={-14} />
      <Starfish x={116} y={44} scale={0.3} rotation={10} color={COLORS.gold} />
      <Twinkles points="-64,-220 104,-224 140,-150 -104,-184" scale={1.2} />
    </g>
  );
}
