import { Bush } from '../../../scenery/Bush.jsx';
import { FernPlant } from '../../../scenery/FernPlant.jsx';
import { Hill } from '../../../scenery/Hill.jsx';
import { LeafSprig } from '../../../scenery/LeafSprig.jsx';
import { PalmTree } from '../../../scenery/PalmTree.jsx';
import { Sky } from '../../../scenery/Sky.jsx';
import { Water } from '../../../scenery/Water.jsx';
import { Glow } from '../../../shared/Glow.jsx';
import { GradientPath } from '../../../shared/GradientPath.jsx';
import { GridRepeat } from '../../../shared/GridRepeat.jsx';
import { darkenColor, lightenColor, mixColors } from '../../../shared/mixColors.js';
import { MotionLines } from '../../../shared/MotionLines.jsx';
import { PolkaDots } from '../../../shared/PolkaDots.jsx';
import { COLORS } from '../../../shared/propColors.js';
import { RadialRepeat } from '../../../shared/RadialRepeat.jsx';
import { ShadedBox } from '../../../shared/ShadedBox.jsx';
import { ShadedPath } from '../../../shared/ShadedPath.jsx';
import { StrokedPath } from '../../../shared/StrokedPath.jsx';
import { Symmetric } from '../../../shared/Symmetric.jsx';
import { Tint } from '../../../shared/Tint.jsx';
import { Transform } from '../../../shared/Transform.jsx';

const HALF_LEAF =
  'M0-20C40 24 104 0 122-50Q80-52 54-66Q96-70 130-80Q138-110 132-140Q86-122 48-128Q92-144 126-170Q118-200 102-222Q70-194 38-190Q68-212 84-246Q50-286 0-330Z';

/** A split leaf that points up from its base; 270 units wide and 330 long. */
export function JungleLeaf({ color = '#14976E', ...transform }) {
  return (
    <Transform {...transform}>
      <path
        d={HALF_LEAF}
        fill={darkenColor(color, 0.12)}
        stroke={darkenColor(color, 0.12)}
        strokeWidth={8}
      />
      <path d={HALF_LEAF} fill={color} stroke={color} strokeWidth={8} transform="scale(-1 1)" />
      <Symmetric>
        <StrokedPath
          d="M0 0V-296M0-40Q40-40 84-24M0-80Q50-102 106-106M0-136Q50-164 94-182M0-200Q24-226 44-250"
          color={lightenColor(color, 0.25)}
          width={6}
        />
      </Symmetric>
    </Transform>
  );
}

export function Hibiscus({ color = COLORS.pink, ...transform }) {
  return (
    <Transform {...transform}>
      <RadialRepeat count={5}>
        <path d="M0 0C-64-40-36-84-6-72C30-92 62-40 0 0Z" fill={color} />
        <path d="M0 0Q-18-24 0-44Q18-24 0 0Z" fill={darkenColor(color, 0.28)} />
      </RadialRepeat>
      <StrokedPath d="M0 0Q8-26 32-38" color={COLORS.cream} width={7} />
      <PolkaDots points="32,-46 42,-36 42,-50" radius={6} color={COLORS.lemon} />
    </Transform>
  );
}

/** A fan of leaves with two flowers, 600 units wide, that grows up from the origin. */
export function Thicket({ flowerColor, ...transform }) {
  return (
    <Transform {...transform}>
      <JungleLeaf rotation={-8} color="#0E7F6B" scale={1.1} />
      <JungleLeaf rotation={-58} color="#27B074" scale={0.9} />
      <JungleLeaf rotation={52} scale={0.95} />
      <Hibiscus x={50} y={-130} color={flowerColor} />
      <Hibiscus x={-70} y={-90} color={COLORS.orange} scale={0.7} rotation={-50} />
    </Transform>
  );
}

/** Hazy palms behind a river whose far bank is at `bankY`. `children` are drawn in the sky. */
export function JungleRiver({
  skyColors = ['#FFB85C', '#FFE58A', '#FFF8D0'],
  bankY = 520,
  children,
}) {
  return (
    <>
      <Sky colors={skyColors} horizonY={bankY} />
      {children}
      <Transform y={bankY}>
        <Hill
          ridge={[-250, -170, -210, -110, -130, -240, -200]}
          color={mixColors(skyColors[0], '#E88FB8', 0.3)}
          bottomColor={skyColors.at(-1)}
        />
        <Tint color={skyColors.at(-1)} amount={0.22}>
          <PalmTree scale={0.55} />
          <PalmTree x={1190} scale={0.62} isMirrored />
          <GridRepeat columnCount={7} y={16} step={[200, 0]}>
            {(index) => <Bush seed={index} scale={0.9} color="#0E8F78" />}
          </GridRepeat>
        </Tint>
        <FernPlant x={90} y={20} scale={0.8} />
        <FernPlant x={1110} y={20} scale={0.8} />
      </Transform>
      <Water area={[0, bankY, 1200, 900 - bankY]} colors={['#8FEFDC', '#12A5C4']} />
    </>
  );
}

/** Centered on its deck; 780 units wide. */
export function BambooRaft(transform) {
  return (
    <Transform {...transform}>
      <ellipse cy={56} rx={430} ry={46} fill="#0B7FA0" opacity={0.35} />
      <MotionLines d="M-450 50Q-470 96-250 108M120 112Q450 104 456 56" width={6} />
      {[0, 1, 2, 3].map((index) => (
        <Transform key={index} y={-42 + index * 31} scale={0.88 + index * 0.04}>
          <ShadedBox width={780} height={38} radius={19} fill={index % 2 ? '#F2C261' : '#E5AB4B'}>
            <StrokedPath
              d="M-190-20Q-182 0-190 20M-30-20Q-22 0-30 20M150-20Q158 0 150 20"
              color="#B97E35"
              width={5}
            />
          </ShadedBox>
          <ellipse cx={374} rx={9} ry={12} fill={COLORS.brown} />
          <Symmetric>
            <StrokedPath d="M300-16L306 16M314-16L320 16" color={COLORS.crimson} width={9} />
          </Symmetric>
        </Transform>
      ))}
    </Transform>
  );
}

/** Falls between two cliffs, from the top of the picture to y = 590. */
export function GoldenWaterfall() {
  return (
    <Transform x={600}>
      <GradientPath
        d="M-260 110Q0 70 260 110V600H-260Z"
        colors={['#FFFBE0', '#FFD45C', '#FFE58A', '#A5F0E0']}
      />
      <Symmetric>
        <MotionLines
          d="M30 120V560M96 190V560M160 130V560"
          strokeDasharray="110 60 30 70"
          width={11}
          opacity={0.6}
        />
        <ShadedPath
          d="M620 40L290 60Q206 70 214 170L240 260Q210 330 246 420L230 610H620Z"
          fill="#9A5A8F"
          lightOffset={[26, 0]}
        >
          <path
            d="M280 150H470L500 230L300 250ZM350 290L620 270V380L330 370ZM270 410L460 420L440 520H280Z"
            fill="#B06E9A"
            stroke="#B06E9A"
            strokeWidth={20}
          />
        </ShadedPath>
        <LeafSprig x={320} y={70} rotation={180} scale={0.7} color="#3FB574" />
        <LeafSprig x={440} y={70} rotation={176} />
        <Bush x={350} y={110} color="#3FA56E" />
        <FernPlant x={440} y={610} color="#2F8F70" />
      </Symmetric>
      <Glow y={420} radius={520} color="#FFE9A0" opacity={0.55} />
    </Transform>
  );
}
