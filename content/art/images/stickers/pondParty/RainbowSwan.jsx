import { JeweledCrown } from '../../../props/JeweledCrown.jsx';
import { WaterLily } from '../../../props/WaterLily.jsx';
import { WaveBand } from '../../../props/WaveBand.jsx';
import { Gloss } from '../../../shared/Gloss.jsx';
import { GradientPath } from '../../../shared/GradientPath.jsx';
import { COLORS, RAINBOW_COLORS } from '../../../shared/propColors.js';
import { ShadedPath } from '../../../shared/ShadedPath.jsx';
import { StrokedPath } from '../../../shared/StrokedPath.jsx';
import { Transform } from '../../../shared/Transform.jsx';
import { Twinkles } from '../../../shared/Twinkles.jsx';
import { LegendaryBackdrop } from '../LegendaryBackdrop.jsx';

function Wing() {
  return (
    <Transform x={14} y={-34}>
      {RAINBOW_COLORS.map((color, index) => (
        <Transform key={color} rotation={-22 - index * 14} scale={1.24 - index * 0.05}>
          <GradientPath
            d="M0 0C-22-30-24-80 0-106C24-80 22-30 0 0Z"
            colors={[color, color, 'white']}
          />
          <Gloss d="M0-60V-88" width={3} />
        </Transform>
      ))}
      <path
        d="M14 8C24-26-4-48-22-44Q-22-34-18-30Q-34-36-46-28Q-42-18-34-14Q-48-14-54-4C-36 20 0 22 14 8Z"
        fill="white"
      />
    </Transform>
  );
}

function Swan() {
  return (
    <g>
      <path
        d="M88-166L122-146Q106-138 84-142Z"
        fill={COLORS.orange}
        stroke={COLORS.orange}
        strokeWidth="5"
      />
      <ShadedPath
        d="M-104-64Q-60-44 20-60C60-70 26-110 26-150C26-200 96-198 96-156Q94-132 68-132C70-110 98-88 96-48Q92 8 20 8H-30Q-94 0-104-64Z"
        fill="white"
        lightOffset={[-7, -7]}
        shadeOpacity={0.1}
      />
      <StrokedPath d="M60-162Q68-152 78-161M61-160L55-157" color={COLORS.ink} width={3.5} />
      <ellipse cx="60" cy="-145" rx="9" ry="6" fill={COLORS.blush} />
      <JeweledCrown x={56} y={-182} scale={0.52} rotation={-12} />
      <Wing />
    </g>
  );
}

export function RainbowSwan() {
  return (
    <g>
      <LegendaryBackdrop x={18} y={-96} scale={1.16} colors={['#8A5CF0', '#FF9BC8']} />
      <Twinkles points="-14,-182 114,-100 10,-150" color="white" scale={0.6} />
      <Swan />
      <WaveBand x={4} y={2} scale={1.2} />
      <WaterLily x={-96} y={28} scale={0.6} />
      <WaterLily x={108} y={26} scale={0.46} />
      <Twinkles points="-96,-176 136,-190 -122,-112 146,-40 -50,-214" />
    </g>
  );
}
