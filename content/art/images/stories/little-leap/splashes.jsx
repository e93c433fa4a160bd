import { Droplet } from '../../../props/Droplet.jsx';
import { Ripples } from '../../../scenery/Ripples.jsx';
import { Gloss } from '../../../shared/Gloss.jsx';
import { GradientPath } from '../../../shared/GradientPath.jsx';
import { ShadedPath } from '../../../shared/ShadedPath.jsx';
import { StrokedPath } from '../../../shared/StrokedPath.jsx';
import { Transform } from '../../../shared/Transform.jsx';
import { PALETTE } from './palette.js';

const JET = 'M-56 0C-30-100-44-220 16-284C60-328 126-280 92-236C44-184 24-110 56 0Z';
const JETS = [
  { x: 30, rotation: -2, scale: 1.12 },
  { x: 70, rotation: 18, scale: 0.98 },
  { x: 104, rotation: 36, scale: 0.76 },
  { x: 140, rotation: 52, scale: 0.5 },
  { x: -20, rotation: 8, scale: 0.98 },
  { x: -70, rotation: -12, scale: 1.02 },
  { x: -110, rotation: -30, scale: 0.7 },
  { x: -140, rotation: -56, scale: 0.46 },
];

/** A curl of water that rises from the origin and bends right; 310 units high. */
export function WaterJet(transform) {
  return (
    <Transform {...transform}>
      <GradientPath
        d={JET}
        colors={['#7FDCFA', '#38B2F0', '#1C8FDD']}
        stroke={PALETTE.spray}
        strokeWidth={3}
      />
      <path
        d="M2-268C48-338 134-282 92-234Q76-230 78-250Q58-246 56-268Q38-256 30-272Q14-254 2-268Z"
        fill={PALETTE.foam}
      />
      <Droplet x={122} y={-296} rotation={235} scale={0.75} color="#4FC2F5" />
      <Gloss d="M-8-130Q-2-214 36-262" opacity={0.9} />
    </Transform>
  );
}

/** Drops that fly outward from the origin, between the two `angles` (degrees from straight up). */
export function Spray({ radius, angles: [startAngle, endAngle], count = 11, ...transform }) {
  return (
    <Transform {...transform}>
      {Array.from({ length: count }, (_, index) => (
        <Transform
          key={index}
          rotation={startAngle + ((endAngle - startAngle) * index) / (count - 1)}
        >
          <Droplet
            y={-radius * (1 + ((index * 2) % 3) * 0.09)}
            rotation={180}
            scale={index % 2 ? 0.65 : 1}
            color={index % 3 ? PALETTE.foam : PALETTE.shallows}
          />
        </Transform>
      ))}
    </Transform>
  );
}

/** A crown of water. Origin on the waterline; 620 units wide and 360 high. */
export function SplashCrown(transform) {
  return (
    <Transform {...transform}>
      <Ripples scale={2.9} />
      <Transform y={-10}>
        {JETS.map((jet) => (
          <WaterJet key={jet.x} {...jet} isMirrored={jet.x < 0} />
        ))}
      </Transform>
      <Foam />
      <Spray radius={390} angles={[-46, 36]} count={9} />
    </Transform>
  );
}

/** Hides where a body enters the pond. Centered on the origin; 420 units wide. */
export function Foam(transform) {
  return (
    <Transform {...transform}>
      <ShadedPath
        d="M-200 10C-236-10-206-52-176-32C-170-66-116-62-110-26C-90-48-50-40-44-14C-26-40 20-38 30-12C46-44 94-44 104-22C116-64 170-62 174-30C212-52 236-6 200 12Q0 74-200 10Z"
        fill={PALETTE.foam}
        shadeOpacity={0}
      >
        <path
          d="M-220 4Q-170-14-140 12Q-100-2-70 22Q-20 4 10 26Q60 2 96 18Q140-10 220 6V70H-220Z"
          fill={PALETTE.spray}
        />
      </ShadedPath>
    </Transform>
  );
}

/** The dotted path of a jump. */
export function LeapTrail({ d, color = PALETTE.foam, width = 12 }) {
  return (
    <StrokedPath
      d={d}
      color={color}
      width={width}
      strokeDasharray={`${width * 1.2} ${width * 2.2}`}
    />
  );
}
