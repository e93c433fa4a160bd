import { Cloud } from '../../../scenery/Cloud.jsx';
import { PalmTree } from '../../../scenery/PalmTree.jsx';
import { Sky } from '../../../scenery/Sky.jsx';
import { Water } from '../../../scenery/Water.jsx';
import { Gloss } from '../../../shared/Gloss.jsx';
import { darkenColor } from '../../../shared/mixColors.js';
import { COLORS } from '../../../shared/propColors.js';
import { Scatter } from '../../../shared/Scatter.jsx';
import { ShadedPath } from '../../../shared/ShadedPath.jsx';
import { StrokedPath } from '../../../shared/StrokedPath.jsx';
import { Tint } from '../../../shared/Tint.jsx';
import { Transform } from '../../../shared/Transform.jsx';

const LIGHTING = {
  day: {
    skyColors: ['#19B5F0', '#8FE8FA', '#FFF8D0'],
    waterColors: ['#5FF0DC', '#0FA8D6'],
    isleColor: '#5CCFC0',
    cloudColor: '#FFFFFF',
  },
  sunset: {
    skyColors: ['#7A3FC4', '#FF7A9C', '#FFD36B'],
    waterColors: ['#FFAE7A', '#7A4FC9'],
    isleColor: '#B8549C',
    cloudColor: '#FFB8C2',
  },
  night: {
    skyColors: ['#141252', '#27409C', '#4F8FD6'],
    waterColors: ['#2F8FCF', '#12307A'],
    isleColor: '#1F3585',
    cloudColor: '#4A62B8',
  },
};

function DistantIsle({ color, ...transform }) {
  return (
    <Transform {...transform}>
      <Tint color={color} amount={1}>
        <PalmTree x={10} y={-20} scale={0.24} />
        <PalmTree x={-20} y={-20} scale={0.18} isMirrored />
        <path d="M-150 0Q0-76 150 0Z" />
      </Tint>
    </Transform>
  );
}

/** Sky and sea. `time` is a key of LIGHTING; `children` are in the sky. */
export function Bay({ time = 'day', horizonY = 500, children }) {
  const { skyColors, waterColors, isleColor, cloudColor } = LIGHTING[time];
  return (
    <>
      <Sky colors={skyColors} horizonY={horizonY} />
      {children}
      <Cloud x={1060} y={130} variant={1} scale={0.8} color={cloudColor} />
      <Cloud x={80} y={horizonY - 110} scale={0.7} color={cloudColor} />
      <DistantIsle x={1110} y={horizonY + 2} color={isleColor} />
      <Water area={[0, horizonY, 1200, 900 - horizonY]} colors={waterColors} />
    </>
  );
}

/** A mound of sand in a ring of surf, centered on the origin; 1040 units wide. */
export function Sandbank({ color = '#FFE3A0', ...transform }) {
  return (
    <Transform {...transform}>
      <ellipse cy={26} rx={560} ry={100} fill="white" fillOpacity={0.3} />
      <ellipse cy={22} rx={520} ry={80} fill="white" fillOpacity={0.85} />
      <ShadedPath
        d="M-490 20C-420-130 420-130 490 20C400 106-400 106-490 20Z"
        fill={color}
        lightOffset={[-14, -16]}
        shadeOpacity={0.1}
      >
        <Scatter area={[-460, -70, 920, 150]} count={40}>
          <ellipse rx={5} ry={3} fill={darkenColor(color, 0.15)} />
        </Scatter>
      </ShadedPath>
    </Transform>
  );
}

export function RainbowBubbles(scatter) {
  return (
    <Scatter scaleRange={[0.4, 1.15]} maxRotation={30} {...scatter}>
      <>
        <circle r={50} fill="#FFE0FA" fillOpacity={0.42} stroke="white" strokeWidth={4} />
        {[COLORS.pink, COLORS.lemon, COLORS.aqua].map((color, bandIndex) => (
          <StrokedPath
            key={color}
            d="M43-6A43 43 0 0 1-10 42"
            transform={`scale(${1 - bandIndex * 0.14})`}
            color={color}
            width={7}
          />
        ))}
        <Gloss d="M-34-10Q-30-30-10-35" opacity={0.95} width={8} />
      </>
    </Scatter>
  );
}

/** The reflection of the sun or moon, from the horizon at the origin downward. */
export function Glitter({ color, ...transform }) {
  return (
    <Transform {...transform}>
      <StrokedPath
        d="M-110 10H110M-70 36H90M-100 64H40M70 64H110M-50 96H70M-90 132H-30M10 132H60M-30 172H40"
        color={color}
        width={10}
        opacity={0.8}
      />
    </Transform>
  );
}
