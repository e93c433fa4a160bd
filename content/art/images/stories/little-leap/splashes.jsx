import { Droplet } from '../../../props/Droplet.jsx';
import { Ripples } from '../../../scenery/Ripples.jsx';
import { Gloss } from '../../../shared/Gloss.jsx';
import { GradientPath } from '../../../shared/GradientPath.jsx';
import { PolkaDots } from '../../../shared/PolkaDots.jsx';
import { ShadedPath } from '../../../shared/ShadedPath.jsx';
import { StrokedPath } from '../../../shared/StrokedPath.jsx';
import { Transform } from '../../../shared/Transform.jsx';
import { PALETTE } from './palette.js';

const JET = 'M-56 0C-36-110-40-240 44-296L96-240C40-200 24-110 56 0Z';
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
      <GradientPath d={JET} colors={['#8AE3FA', '#38B6F0', '#1F97E0']} />
      <Gloss d="M-12-90Q-6-170 18-216M18-60Q16-90 18-116" />
      <PolkaDots points="32,-268 62,-276 88,-238" radius={25} color={PALETTE.spray} />
      <PolkaDots points="34,-284 66,-296 92,-274 102,-246" radius={22} />
      <PolkaDots points="8,-258 128,-216 124,-306" radius={9} />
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
