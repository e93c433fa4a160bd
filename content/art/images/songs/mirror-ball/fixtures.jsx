import { BrushCup } from '../../../props/BrushCup.jsx';
import { PedestalSink } from '../../../props/PedestalSink.jsx';
import { SoapBubble } from '../../../props/SoapBubble.jsx';
import { CastShadow } from '../../../scenery/CastShadow.jsx';
import { Sunburst } from '../../../scenery/Sunburst.jsx';
import { Gloss } from '../../../shared/Gloss.jsx';
import { Glow } from '../../../shared/Glow.jsx';
import { GridRepeat } from '../../../shared/GridRepeat.jsx';
import { COLORS } from '../../../shared/propColors.js';
import { RadialRepeat } from '../../../shared/RadialRepeat.jsx';
import { Scatter } from '../../../shared/Scatter.jsx';
import { ShadedBox } from '../../../shared/ShadedBox.jsx';
import { ShadedOval } from '../../../shared/ShadedOval.jsx';
import { ShadedPath } from '../../../shared/ShadedPath.jsx';
import { Sparkle } from '../../../shared/Sparkle.jsx';
import { StrokedPath } from '../../../shared/StrokedPath.jsx';
import { Symmetric } from '../../../shared/Symmetric.jsx';
import { Transform } from '../../../shared/Transform.jsx';

const FACET_COLORS = ['#FFFFFF', '#B9C8FF', '#E6EBFF', '#8FE8FF', '#9C9BEA', '#FFFFFF', '#FFC2F2'];

export function MirrorBall(transform) {
  return (
    <Transform {...transform}>
      <Sunburst opacity={0.1} scale={2} />
      <Glow radius={240} color="#FFFFFF" />
      <StrokedPath d="M0-400V-100" color={COLORS.steel} width={6} />
      <ShadedOval rx={100} fill="#C9D0FF" shadeOpacity={0.28}>
        <GridRepeat x={-100} y={-100} columnCount={9} rowCount={8} step={[25, 25]}>
          {(index) => (
            <rect width={25} height={25} fill={FACET_COLORS[(index * 3) % FACET_COLORS.length]} />
          )}
        </GridRepeat>
        {[26, 54, 80].map((radius) => (
          <ellipse
            key={radius}
            rx={radius}
            ry={104}
            fill="none"
            stroke="#7468C9"
            strokeWidth={2.5}
          />
        ))}
        <StrokedPath
          d="M0-100V100M-100-75H100M-100-50H100M-100-25H100M-100 0H100M-100 25H100M-100 50H100M-100 75H100"
          color="#7468C9"
          width={2.5}
        />
      </ShadedOval>
      <Sparkle x={-58} y={-56} scale={4} />
      <Sparkle x={84} y={44} scale={2.6} />
    </Transform>
  );
}

export function Bathtub(transform) {
  return (
    <Transform {...transform}>
      <CastShadow radius={230} />
      <StrokedPath
        d="M-140-50L-160-8M140-50L160-8M200-190V-320Q200-360 164-360T128-324"
        color={COLORS.gold}
        width={22}
      />
      <Scatter area={[-180, -250, 350, 60]} count={14} scaleRange={[0.7, 1.25]}>
        <ShadedOval rx={44} fill="#FFF2FC" shadeOpacity={0.1} />
      </Scatter>
      <ShadedPath
        d="M-220-180H220C220-60 180-34 100-34H-100C-180-34-220-60-220-180Z"
        fill="#3FDCCB"
        lightOffset={[-20, -16]}
      >
        <Gloss d="M-184-140Q-176-84-136-72" width={12} />
      </ShadedPath>
      <ShadedBox y={-182} width={480} height={36} radius={18} fill="#FFFFFF" />
      <Scatter area={[-170, -450, 290, 150]} count={5} scaleRange={[0.3, 0.7]}>
        <SoapBubble />
      </Scatter>
    </Transform>
  );
}

export function Vanity(transform) {
  return (
    <Transform {...transform}>
      <ShadedOval y={-390} rx={100} fill="#A9E4FF">
        <Gloss d="M-70 10L10-70M-40 40L40-40" width={14} />
      </ShadedOval>
      <circle cy={-390} r={102} fill="none" stroke={COLORS.gold} strokeWidth={16} />
      <RadialRepeat y={-390} count={10}>
        <circle cy={-102} r={12} fill="#FFFBE0" />
      </RadialRepeat>
      <PedestalSink />
      <BrushCup x={-96} y={-180} scale={0.5} rotation={-8} />
    </Transform>
  );
}

export function VelvetRope(transform) {
  return (
    <Transform {...transform}>
      <StrokedPath d="M-250-170Q0 0 250-170" color="#E01F55" width={26} />
      <Gloss d="M-220-157Q0-20 220-157" width={5} opacity={0.3} />
      <Symmetric>
        <ShadedOval x={250} rx={56} ry={17} fill={COLORS.amber} />
        <ShadedBox x={250} y={-96} width={24} height={190} fill={COLORS.gold} />
        <ShadedOval x={250} y={-200} rx={27} fill={COLORS.gold} />
      </Symmetric>
    </Transform>
  );
}
