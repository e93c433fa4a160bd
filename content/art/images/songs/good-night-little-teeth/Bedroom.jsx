import { BrushCup } from '../../../props/BrushCup.jsx';
import { Canopy } from '../../../scenery/Canopy.jsx';
import { InteriorWindow } from '../../../scenery/InteriorWindow.jsx';
import { Moon } from '../../../scenery/Moon.jsx';
import { StarField } from '../../../scenery/StarField.jsx';
import { WoodFloor } from '../../../scenery/WoodFloor.jsx';
import { Glow } from '../../../shared/Glow.jsx';
import { GridRepeat } from '../../../shared/GridRepeat.jsx';
import { ShadedBox } from '../../../shared/ShadedBox.jsx';
import { ShadedOval } from '../../../shared/ShadedOval.jsx';
import { StrokedPath } from '../../../shared/StrokedPath.jsx';
import { Twinkles } from '../../../shared/Twinkles.jsx';

/** A plank wall that a bough grows through. */
export function Bedroom() {
  return (
    <>
      <GridRepeat columnCount={10} step={[120, 0]}>
        {(index) => (
          <>
            <rect
              width={120}
              height={900}
              fill={index % 2 ? '#54397F' : '#5C3F85'}
              stroke="#3F2A6B"
              strokeWidth={5}
            />
            <ellipse
              cx={60}
              cy={140 + ((index * 230) % 520)}
              rx={10}
              ry={22}
              fill="none"
              stroke="#3F2A6B"
              strokeWidth={4}
            />
          </>
        )}
      </GridRepeat>
      <WoodFloor y={780} color="#6B4566" />
      <StrokedPath d="M1240 190Q900 110 600-40" color="#7A4F5C" width={60} />
      <Canopy x={1200} isMirrored color="#2F6B8F" scale={0.75} />
      <Glow x={270} y={330} radius={420} color="#B8C9FF" />
      <InteriorWindow
        x={270}
        y={340}
        scale={1.3}
        skyColors={['#161056', '#4A3FB8']}
        frameColor="#E3D0F0"
        curtainColor="#8F7FE8"
      >
        <StarField area={[-110, -140, 220, 270]} count={40} />
        <Twinkles points="-50,50 56,84 40,-50 70,26 -30,100" scale={0.8} />
        <Moon x={-36} y={-60} scale={0.4} isCrescent />
      </InteriorWindow>
      <ShadedBox x={220} y={770} width={190} height={170} radius={22} fill="#9C6667">
        <StrokedPath d="M-60-40V30M-16-10V64M30-44V10M62 0V56" color="#7A4F5C" width={7} />
      </ShadedBox>
      <ShadedOval x={220} y={690} rx={106} ry={24} fill="#D9A585" />
      <BrushCup x={220} y={696} scale={0.62} />
    </>
  );
}
